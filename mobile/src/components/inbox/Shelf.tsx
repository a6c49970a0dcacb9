import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '@/components/ui/Icon';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useShelf } from '@/hooks/useInbox';
import type { InboxFilter } from '@/services/messaging/types';
import { colors, radius, sizes, space, tones } from '@/theme';
import ShelfRow from './ShelfRow';
import { useShelfRemoval } from './useShelfRemoval';

/** The "Pinned notices" block at the top of the list. */
function Shelf({ filter }: { filter: InboxFilter }): ReactNode {
  const { shown, all } = useShelf(filter);
  const { remove, question } = useShelfRemoval();
  const lines = Math.max(1, Math.round(useWindowDimensions().fontScale));
  if (all.length === 0) return null;
  return (
    <View role="region" aria-label="Pinned notices" style={styles.shelf}>
      <Text role="heading" aria-level={2} variant="tag" style={styles.heading}>
        Pinned notices
      </Text>
      {shown.map(item => (
        <ShelfRow key={item.message.id} item={item} lines={lines} onRemove={remove} />
      ))}
      {all.length > shown.length && (
        <Touchable onPress={() => router.navigate(`/pinned?filter=${filter}`)} style={styles.more}>
          <Text variant="preview" weight="semibold" color={tones.amber.text}>
            {`Show all (${all.length})`}
          </Text>
          <Icon name="chevron-forward" size={sizes.icon.small} color={tones.amber.icon} />
        </Touchable>
      )}
      {question}
    </View>
  );
}

export default memo(Shelf);

const styles = StyleSheet.create({
  shelf: {
    marginBottom: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.card,
    backgroundColor: tones.amber.fill,
  },
  heading: {
    paddingHorizontal: space.md,
    paddingBottom: space.xxs,
    color: tones.amber.text,
    textTransform: 'uppercase',
  },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: sizes.touch,
    marginTop: space.xs,
    marginBottom: -space.xs,
    borderTopWidth: sizes.line,
    borderTopColor: colors.amber[100],
  },
});
