import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MessagesTabIcon from '@/components/inbox/MessagesTabIcon';
import Icon, { type IconName } from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { colors, shadows, sizes, space } from '@/theme';

const ICONS: Record<string, IconName> = { square: 'planet', services: 'grid', me: 'person' };

/** Unlike the router's own bar, it grows with large text and draws each icon, with its badges, once. */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const look = { color: selected ? colors.brand : colors.muted, size: sizes.icon.large };
        const icon = ICONS[name];
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!selected) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            onPress={open}
            style={styles.tab}
          >
            <Text variant="tab" color={look.color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {descriptors[key]?.options.title}
            </Text>
            {icon ? <Icon name={icon} {...look} /> : <MessagesTabIcon {...look} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
    ...shadows.tabBar,
  },
  // Reversed, so that a screen reader says the name before the badges.
  tab: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: sizes.tabBar,
    paddingVertical: space.sm,
  },
});
