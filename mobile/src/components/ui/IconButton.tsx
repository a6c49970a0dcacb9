import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, sizes } from '@/theme';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

const VARIANTS = {
  soft: { fill: colors.page, icon: colors.ink },
  primary: { fill: colors.brand, icon: colors.onBrand },
  tinted: { fill: colors.teal[50], icon: colors.brand },
  plain: { fill: colors.clear, icon: colors.muted },
};

interface Props extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: string;
}

export default function IconButton({
  icon,
  label,
  variant = 'soft',
  color,
  style,
  ...rest
}: Props): ReactNode {
  const look = VARIANTS[variant];
  const off = rest.disabled && variant === 'primary';
  const iconColor = rest.disabled && !off ? colors.lineStrong : (color ?? look.icon);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: off ? colors.lineStrong : look.fill }, style]}
      {...rest}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? sizes.icon.medium : sizes.icon.large}
        color={iconColor}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
