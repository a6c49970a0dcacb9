import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '@/theme';
import Card from './Card';
import Text from './Text';

interface Props {
  title?: string;
  /** A note under the card. */
  footnote?: string;
  children: ReactNode;
}

/** Rows that share one card, with a line between them. */
export default function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="overline" style={styles.aside}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
      </Card>
      {footnote ? (
        <Text variant="meta" style={styles.aside}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  card: { padding: 0, gap: 0 },
  divided: { borderTopWidth: sizes.line, borderTopColor: colors.sunken },
});
