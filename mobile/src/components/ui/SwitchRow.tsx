import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { colors } from '@/theme';
import Row, { type RowProps } from './Row';

interface Props extends Omit<RowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// The whole row is the control, so the switch in it is only a picture.
const pictureOnly =
  Platform.OS === 'web'
    ? { ref: (node: unknown) => void (node && ((node as HTMLElement).inert = true)) }
    : {};

export default function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      role="switch"
      aria-checked={value}
      aria-label={row.title}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }} {...pictureOnly}>
          <Switch
            value={value}
            trackColor={{ true: colors.brand, false: colors.muted }}
            thumbColor={colors.card}
            {...(Platform.OS === 'web' && { activeThumbColor: colors.card })}
          />
        </View>
      }
      {...row}
    />
  );
}
