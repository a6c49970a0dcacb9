import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '@/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: colors.brand, line: colors.clear, text: colors.onBrand },
  secondary: { fill: colors.sunken, line: colors.clear, text: colors.ink },
  tinted: { fill: tones.brand.fill, line: colors.clear, text: tones.brand.text },
  outline: { fill: colors.clear, line: colors.brand, text: colors.brand },
  plain: { fill: colors.clear, line: colors.clear, text: colors.brand },
  danger: { fill: colors.red, line: colors.clear, text: colors.onBrand },
  dangerTinted: { fill: tones.red.fill, line: colors.clear, text: tones.red.text },
};
const DISABLED = { fill: colors.line, line: colors.clear, text: colors.body };

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  loading?: boolean;
  small?: boolean;
}

export default function Button({
  label,
  variant = 'primary',
  icon,
  loading,
  small,
  onPress,
  style,
  ...rest
}: Props): ReactNode {
  const look = rest.disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-busy={loading}
      onPress={loading ? undefined : onPress}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: look.fill, borderColor: look.line },
        style,
      ]}
      {...rest}
    >
      {loading && <ActivityIndicator color={look.text} aria-hidden />}
      {icon && !loading && <Icon name={icon} color={look.text} />}
      <Text
        variant={small ? 'label' : 'button'}
        weight="semibold"
        color={look.text}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.button,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: sizes.outline,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
