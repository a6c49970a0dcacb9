import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, opacity, sizes, space, type Tone } from '@/theme';
import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron that a pressable row has. Pass null for neither. */
  trailing?: ReactNode;
  destructive?: boolean;
}

const LARGE_TEXT = 1.5;

export default function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  destructive,
  style,
  ...press
}: RowProps): ReactNode {
  // With very large text, the words need the room that the icon takes.
  const roomy = useWindowDimensions().fontScale < LARGE_TEXT;
  const chevron = press.onPress && !destructive && (
    <Icon name="chevron-forward" color={colors.muted} />
  );
  const content = (
    <>
      {leading}
      {icon && roomy && (
        <IconDisc square icon={icon} tone={destructive ? 'red' : tone} size={sizes.disc.tile} />
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="medium" color={destructive ? colors.red : colors.ink}>
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!press.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, press.disabled && styles.disabled, style]} {...press}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  disabled: { opacity: opacity.disabled },
  texts: { flex: 1, gap: space.xxs },
});
