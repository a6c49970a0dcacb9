import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import CountBadge from '@/components/ui/CountBadge';
import Icon from '@/components/ui/Icon';
import { useUnreadTotals } from '@/hooks/useInbox';
import { colors, radius, sizes, space } from '@/theme';
import { spoken, unreadChat, unreadNotices, unseenTracked } from './spoken';

interface Props {
  color: string;
  size: number;
}

/** Two badges, so that 99+ chats cannot hide one notice. */
export default function MessagesTabIcon({ color, size }: Props): ReactNode {
  const { chat, tracked, notices, important } = useUnreadTotals();
  const label = spoken(unreadNotices(notices), unseenTracked(tracked), unreadChat(chat));
  return (
    <View {...(label ? { role: 'img', 'aria-label': label } : null)} style={styles.frame}>
      <Icon name="chatbubbles" color={color} size={size} />
      <CountBadge count={important} tone="amber" style={[styles.badge, styles.before]} />
      <CountBadge count={chat} style={[styles.badge, styles.after]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // As wide as the tab, because a badge cannot grow wider than its parent.
  frame: { alignSelf: 'stretch', alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -space.xs - space.xxs,
    minWidth: sizes.badge + 2 * sizes.outline,
    borderWidth: sizes.outline,
    borderColor: colors.card,
    borderRadius: radius.pill,
    minHeight: sizes.badge + 2 * sizes.outline,
  },
  before: { right: '50%', marginRight: space.sm },
  after: { left: '50%', marginLeft: space.sm },
});
