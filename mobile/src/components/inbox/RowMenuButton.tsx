import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { colors, radius, sizes, space } from '@/theme';

interface Props {
  title: string;
  onPress: () => void;
}

/** A row's menu for a browser's keyboard and screen reader. It shows only while it has the focus. */
export default function RowMenuButton({ title, onPress }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <Touchable
      aria-label={`Options for ${title}`}
      onPress={onPress}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.button, focused ? styles.shown : styles.hidden]}
    >
      {focused && <Icon name="ellipsis-horizontal" size={sizes.icon.large} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    width: sizes.avatar.row,
    height: sizes.avatar.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  shown: { backgroundColor: colors.sunken },
  hidden: { pointerEvents: 'none' },
});
