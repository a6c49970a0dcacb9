import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacity, sizes, space } from '@/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** One of several, of which only one can be chosen. */
  radio?: boolean;
  disabled?: boolean;
  /** Between the mark and the text, such as an avatar. */
  leading?: ReactNode;
}

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

export default function CheckRow({
  title,
  subtitle,
  checked,
  onChange,
  radio,
  disabled,
  leading,
}: Props): ReactNode {
  const role = radio ? 'radio' : 'checkbox';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        size={sizes.icon.large}
        color={checked ? colors.brand : colors.muted}
      />
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" weight="medium">
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingVertical: space.sm,
  },
  disabled: { opacity: opacity.disabled },
  texts: { flex: 1 },
});
