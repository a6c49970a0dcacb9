import type { Message } from '@campus/contract/messages';
import { SECOND } from '@campus/contract/time';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import type { TimelineEntry } from '@/services/messaging/types';
import { summaryOf } from '@/services/messaging/views/text';
import { colors } from '@/theme';
import { isDeleted } from '../message/message-host';

interface Props {
  entries: readonly TimelineEntry[];
  /** The conversation's last message, which need not be among the entries. */
  lastSeq: number;
}

interface Told {
  upTo: number;
  count: number;
  latest?: Message;
}

/** A busy chat is summed up this often, so that the speech keeps up. */
const GATHER_MS = SECOND;

function speechOf({ count, latest }: Told): string {
  if (!latest) return '';
  const speech = `${latest.senderName}: ${summaryOf(latest)}`;
  return count > 1 ? `${count} messages arrived. Latest from ${speech}` : speech;
}

/** Tells a screen reader what others send while this is mounted. */
export default function ArrivalAnnouncer({ entries, lastSeq }: Props): ReactNode {
  const [told, setTold] = useState<Told>({ upTo: lastSeq, count: 0 });
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const tell = useEffectEvent(() => {
    timer.current = undefined;
    const arrived = entries.filter(
      entry => entry.message.seq > told.upTo && !entry.mine && !isDeleted(entry)
    );
    const next = { upTo: lastSeq, count: arrived.length, latest: arrived.at(-1)?.message };
    if (next.latest) AccessibilityInfo.announceForAccessibility(speechOf(next));
    setTold(next);
  });
  useEffect(() => {
    if (lastSeq > told.upTo) timer.current ??= setTimeout(() => tell(), GATHER_MS);
  }, [lastSeq, told]);
  useEffect(() => () => clearTimeout(timer.current), []);

  // A browser has no call to speak: it reads what is added to a live region.
  if (Platform.OS !== 'web') return null;
  const stands = entries.some(entry => entry.id === told.latest?.id && !isDeleted(entry));
  return (
    <Text role="log" aria-label="Arriving messages" style={styles.unseen}>
      {stands && <Text key={told.upTo}>{speechOf(told)}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    color: colors.clear,
    userSelect: 'none',
  },
});
