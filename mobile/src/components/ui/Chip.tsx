import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Badges, after the label. */
  children?: ReactNode;
}

/** Each role has its own word for being chosen. */
function stateFor(role: Props['role'], selected: boolean | undefined): object {
  if (role === 'button' && Platform.OS === 'web') return { 'aria-pressed': selected };
  return role === 'button' || role === 'tab'
    ? { 'aria-selected': selected }
    : { 'aria-checked': !!selected };
}

export default function Chip({
  label,
  selected,
  icon,
  children,
  role = 'button',
  style,
  ...rest
}: Props): ReactNode {
  const color = selected ? colors.onBrand : colors.body;
  return (
    <Touchable role={role} {...stateFor(role, selected)} style={[styles.target, style]} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={sizes.icon.small} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.chip,
    minWidth: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.brand },
  label: { flexShrink: 1, paddingHorizontal: space.xxs },
});
