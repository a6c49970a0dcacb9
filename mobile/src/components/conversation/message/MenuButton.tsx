import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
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
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const shown = offered || hovered || focused;
  const beside = entry.mine ? styles.before : styles.after;
  return (
    <Touchable
      aria-label="Message options"

      onPress={onPress}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.button,
        entry.message.kind === 'app' ? styles.inside : beside,
        shown && styles.shown,
      ]}
    >
      {shown && <Icon name="ellipsis-horizontal" color={colors.body} />}
    </Touchable>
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
  },
  before: { left: -sizes.touch },
  after: { right: -sizes.touch },
  inside: { top: space.sm, right: space.sm },
  shown: { backgroundColor: colors.sunken },
});
