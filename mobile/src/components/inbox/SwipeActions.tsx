import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { colors, radius, space } from '@/theme';
import type { RowAction } from './row-actions';
import { ACTION_WIDTH, closeSwipedRow } from './swipe';

interface Props extends ViewProps {
  side: 'left' | 'right';
  actions: RowAction[];
}

const FILLS: Record<RowAction['name'], string> = {
  read: colors.brand,
  pin: colors.amber[700],
  mute: colors.body,
};

/** The buttons that a swipe reveals. */
export default function SwipeActions({ side, actions, style, ...rest }: Props): ReactNode {
  return (
    <View style={[styles.actions, style]} {...rest}>
      {actions.map(({ name, label, icon, onPress }) => (
        <Touchable
          key={name}
          onPress={() => {
            closeSwipedRow();
            onPress();
          }}
          style={[styles.action, styles[side], { backgroundColor: FILLS[name] }]}
        >
          <Icon name={icon} color={colors.onBrand} />
          <Text variant="tab" color={colors.onBrand} centered maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH - space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
  },
  left: { marginRight: space.sm },
  right: { marginLeft: space.sm },
});
