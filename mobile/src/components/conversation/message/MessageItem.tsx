import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReceiptPill from '@/components/receipts/ReceiptPill';
import Avatar from '@/components/ui/Avatar';
import StatusPill from '@/components/ui/StatusPill';
import type { TimelineEntry } from '@/services/messaging/types';
import { colors, sizes, space } from '@/theme';
import Bubble from './Bubble';
import { isDeleted, type MessageHost } from './message-host';
import NoticeCard from './NoticeCard';
import SendFailure from './SendFailure';

interface Props {
  entry: TimelineEntry;
  startsRun: boolean;
  endsRun: boolean;
  highlighted: boolean;
  host: MessageHost;
}

function trackingOf(entry: TimelineEntry, host: MessageHost): ReactNode {
  const { message, mine } = entry;
  if (!message.tracked || isDeleted(entry)) return null;
  if (message.receipts && (mine || host.seesReceipts)) {
    return <ReceiptPill messageId={entry.id} receipts={message.receipts} />;
  }
  return (
    <View style={styles.tag}>
      <StatusPill small icon="eye" tone={mine ? 'brand' : 'amber'} label="Reading is tracked" />
    </View>
  );
}

function MessageItem({ entry, startsRun, endsRun, highlighted, host }: Props): ReactNode {
  const { message, mine } = entry;
  const isNotice = message.kind === 'app';
  const failure = entry.delivery === 'failed' && <SendFailure entry={entry} />;

  return (
    <View
      testID={highlighted ? 'highlighted-message' : undefined}
      style={[styles.row, (endsRun || isNotice) && styles.apart, highlighted && styles.highlighted]}
    >
      {isNotice ? (
        <NoticeCard entry={entry} host={host} />
      ) : (
        <View style={[styles.line, mine && styles.mine]}>
          {!mine && host.kind === 'group' && (
            <View style={styles.avatar}>
              {startsRun && (
                <Avatar
                  name={message.senderName}
                  url={message.senderAvatarUrl}
                  size={sizes.avatar.small}
                />
              )}
            </View>
          )}
          <View style={[styles.column, mine && styles.myColumn]}>
            <Bubble entry={entry} host={host} />
            {trackingOf(entry, host)}
          </View>
        </View>
      )}
      {failure}
    </View>
  );
}

export default memo(MessageItem);

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.xxs },
  apart: { marginBottom: space.sm },
  highlighted: { backgroundColor: colors.amber[100] },
  line: { flexDirection: 'row', gap: space.sm, width: '86%' },
  mine: { alignSelf: 'flex-end' },
  avatar: { width: sizes.avatar.small, paddingTop: space.xs },
  column: { flex: 1, alignItems: 'flex-start' },
  myColumn: { alignItems: 'flex-end' },
  tag: { maxWidth: '100%', paddingVertical: space.xs },
});
