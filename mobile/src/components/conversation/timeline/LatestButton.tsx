import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import type { UnreadCounts } from '@/services/messaging/types';
import { colors, radius, shadows, sizes, space } from '@/theme';

interface Props {
  /** Messages that came in below the view since it opened. */
  arrived: number;
  unread: UnreadCounts | undefined;
  onPress: () => unknown;
}

export default function LatestButton({ arrived, unread, onPress }: Props): ReactNode {
  const label = arrived > 0 ? `${arrived.toLocaleString('en')} new` : undefined;
  return (
    <Touchable
      aria-label={label ?? 'Jump to latest'}
      onPress={() => onPress()}
      style={[styles.button, !!label && styles.news]}
    >
      {label && (
        <Text variant="label" weight="semibold" color={colors.onBrand}>
          {label}
        </Text>
      )}
      {!label && unread && (
        <CountBadge count={unread.red + unread.grey} tone={unread.red > 0 ? 'red' : 'grey'} />
      )}
      <Icon name="chevron-down" color={label ? colors.onBrand : colors.brand} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.hero,
  },
  news: { paddingLeft: space.lg, backgroundColor: colors.brand },
});
