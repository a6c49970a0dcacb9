import { DELETE_WINDOW_MS, messageRoutes, type OwnMessage } from '@campus/contract/messages';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { dateAndTime } from '@/lib/time';
import { summaryOf } from '@/services/messaging/views/text';
import { confirm, toastError } from '@/store/feedback.store';
import { patchQuery } from '@/store/query.store';
import { write } from '@/store/writes.store';
import { colors, space } from '@/theme';

async function askToDelete({ id }: OwnMessage): Promise<void> {
  const agreed = await confirm({
    title: 'Delete this message?',
    message: 'Everyone in the conversation will see "message deleted" in its place.',
    action: 'Delete',
    destructive: true,
  });
  if (!agreed) return;
  await write(
    messageRoutes.remove,
    { params: { id } },
    { label: 'Deleting a message', refresh: [messageRoutes.mine] }
  );
  patchQuery(messageRoutes.mine, page => ({
    ...page,
    items: page.items.filter(item => item.id !== id),
  }));
}

export default function OwnMessageCard({
  message,
  now,
}: {
  message: OwnMessage;
  now: number;
}): ReactNode {
  const router = useRouter();
  const { conversationId, conversationTitle, seq, sentAt, deletedAt } = message;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.push(`/conversation/${conversationId}?seq=${seq}`)}
        style={styles.texts}
      >
        <Text variant="rowTitle" numberOfLines={1}>
          {conversationTitle}
        </Text>
        <Text numberOfLines={3}>{summaryOf(message)}</Text>
        <Text variant="meta">{dateAndTime(sentAt)}</Text>
      </Touchable>
      {!deletedAt && now - sentAt <= DELETE_WINDOW_MS && (
        <IconButton
          icon="trash"
          label="Delete message"
          variant="plain"
          color={colors.red}
          onPress={() => askToDelete(message).catch(toastError)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: space.xs },
});
