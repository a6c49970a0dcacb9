import type { Message } from '@campus/contract/messages';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { momentOf } from '@/components/receipts/moment';
import ReceiptPill from '@/components/receipts/ReceiptPill';
import Card from '@/components/ui/Card';
import StatusPill from '@/components/ui/StatusPill';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { shortDate } from '@/lib/time';
import type { Thread } from '@/services/messaging/types';
import { summaryOf } from '@/services/messaging/views/text';
import { highlightOf } from '@/services/messaging/views/unread';
import { messaging } from '@/store/messaging.store';
import { sizes, space } from '@/theme';

interface Props {
  message: Message;
  thread: Thread;
}

export default function TrackedCard({ message, thread }: Props): ReactNode {
  const router = useRouter();
  const { id, conversationId, seq, pin, receipts } = message;
  const actions = messaging();
  const oversees = actions.rightsFor(message).readDetail;
  const awaited = highlightOf(thread.conversation, id)?.awaited;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => router.push(`/conversation/${conversationId}?seq=${seq}`)}
        style={styles.message}
      >
        <View style={styles.head}>
          <Text variant="label" weight="semibold" numberOfLines={1} style={styles.sender}>
            {message.senderName}
          </Text>
          <Text variant="meta">{momentOf(message.sentAt)}</Text>
        </View>
        <Text variant="message" numberOfLines={3}>
          {summaryOf(message)}
        </Text>
      </Touchable>
      <View style={styles.tags}>
        {receipts && oversees && <ReceiptPill messageId={id} receipts={receipts} />}
        {message.tracked && !oversees && (
          <StatusPill
            icon="eye"
            tone={awaited ? 'amber' : 'grey'}
            label={awaited ? 'Please read' : 'Tracked'}
          />
        )}
        {pin && pin.until > actions.serverNow() && (
          <StatusPill icon="tack" tone="amber" label={`Pinned until ${shortDate(pin.until)}`} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  message: { gap: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sender: { flex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: sizes.touch,
  },
});
