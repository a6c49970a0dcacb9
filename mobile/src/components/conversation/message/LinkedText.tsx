import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { openWebLink } from '@/components/ui/web-links';
import { partsOf } from './text-links';

interface Props {
  text: string;
  linkColor: string;
  /** A phone gives a press on a link to the link alone, so it has to pass a long one on. */
  onLongPress?: () => void;
}

/** Text with tappable web links. It takes its type from the text around it. */
export default function LinkedText({ text, linkColor, onLongPress }: Props): ReactNode {
  const behaviourOf = (href: string): object =>
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => openWebLink(href), onLongPress };

  return (
    <Text>
      {partsOf(text).map((part, index) =>
        part.href ? (
          <Text
            key={index}
            role="link"
            style={[styles.link, { color: linkColor }]}
            {...behaviourOf(part.href)}
          >
            {part.text}
          </Text>
        ) : (
          part.text
        )
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
