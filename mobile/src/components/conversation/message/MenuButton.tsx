import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import type { TimelineEntry } from '@/services/messaging/types';
import { colors, radius, sizes, space } from '@/theme';

interface Props {
  entry: TimelineEntry;
  /** The pointer is over its message. */
  offered: boolean;
  onPress: () => void;
}

/** A browser's way to a message's menu. It shows only under the pointer or the keyboard's focus. */
export default function MenuButton({ entry, offered, onPress }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const shown = offered || focused;
  const beside = entry.mine ? styles.before : styles.after;
  // Every message has one, so it is the browser's own button, without the cost of a Touchable.
  const browserProps: object = {
    onClick: onPress,
    onFocus: () => setFocused(true),
    onBlur: () => setFocused(false),
  };
  return (
    <View
      role="button"
      aria-label="Message options"
      style={[
        styles.button,
        entry.message.kind === 'app' ? styles.inside : beside,
        shown && styles.shown,
      ]}
      {...browserProps}
    >
      {shown && <Icon name="ellipsis-horizontal" color={colors.body} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    cursor: 'pointer',
  },
  before: { left: -sizes.touch },
  after: { right: -sizes.touch },
  inside: { top: space.sm, right: space.sm },
  shown: { backgroundColor: colors.sunken },
});
