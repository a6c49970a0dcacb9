import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '@/components/ui/IconButton';
import IconDisc from '@/components/ui/IconDisc';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { shortDate } from '@/lib/time';
import type { ShelfItem } from '@/services/messaging/types';
import { colors, radius, sizes, space } from '@/theme';
import { spoken } from './spoken';

interface Props {
  item: ShelfItem;
  lines: number;
  onRemove: (item: ShelfItem) => void;
}

function reasonOf({ reason, remindedAt, pinnedUntil }: ShelfItem): string {
  if (reason === 'tracked') return remindedAt === null ? 'Please read' : 'Reminder: please read';
  return pinnedUntil === null ? 'Pinned by you' : `until ${shortDate(pinnedUntil)}`;
}

function ShelfRow({ item, lines, onRemove }: Props): ReactNode {
  const { message, text, conversationTitle, seen, removable } = item;
  const reason = reasonOf(item);
  return (
    <View style={styles.row}>
      <Touchable
        testID="shelf-item"
        aria-label={spoken(text, conversationTitle, reason, !seen && 'unread')}
        onPress={() =>
          router.navigate(`/conversation/${message.conversationId}?seq=${message.seq}`)
        }
        style={styles.item}
      >
        <IconDisc
          icon={item.reason === 'tracked' ? 'eye' : 'tack'}
          tone="amber"
          fill={colors.amber[100]}
          size={sizes.disc.small}
        />
        <View style={styles.texts}>
          <Text variant="label" weight={seen ? 'medium' : 'bold'} numberOfLines={lines}>
            {text}
          </Text>
          <Text variant="meta" color={colors.body} numberOfLines={lines}>
            {`${conversationTitle} · ${reason}`}
          </Text>
        </View>
        {!seen && <View style={styles.dot} />}
      </Touchable>
      {removable && (
        <IconButton
          icon="close"
          variant="plain"
          label={`${item.reason === 'kept' ? 'Unpin' : 'Dismiss'}: ${text}`}
          onPress={() => onRemove(item)}
        />
      )}
    </View>
  );
}

export default memo(ShelfRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xxs,
    minHeight: sizes.button,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  texts: { flex: 1 },
  // In line with the crosses of the other items.
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    marginRight: (sizes.touch - sizes.dot) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.amber[600],
  },
});
