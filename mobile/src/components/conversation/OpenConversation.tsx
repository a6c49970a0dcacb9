import { useIsFocused } from 'expo-router';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import ConnectionBanner from '@/components/inbox/ConnectionBanner';
import ImageViewer from '@/components/ui/ImageViewer';
import Screen from '@/components/ui/Screen';
import { useTimeline } from '@/hooks/useTimeline';
import type { Thread, TimelineEntry } from '@/services/messaging/types';
import Composer from './composer/Composer';
import ConversationHeader, { subtitleOf } from './ConversationHeader';
import { imageOf, type MessageHost } from './message/message-host';
import MessageMenu from './message/MessageMenu';
import PinBar from './PinBar';
import ArrivalAnnouncer from './timeline/ArrivalAnnouncer';
import TimelineView from './timeline/TimelineView';

interface Props {
  thread: Thread;
  openAt: number | undefined;
}

export default function OpenConversation({ thread, openAt }: Props): ReactNode {
  const { conversation, row, newestPin, canSend, canTrack } = thread;
  const { id, kind, title, lastSeq } = conversation;
  const timeline = useTimeline(id, openAt);
  const { entries, jumpTo, jumpToLatest } = timeline;
  const focused = useIsFocused();
  const [away, setAway] = useState(false);
  // Held by id, so that the menu and the viewer close when their message is deleted.
  const [menuFor, setMenuFor] = useState<string>();
  const [viewing, setViewing] = useState<string>();
  const entryOf = (entryId: string | undefined): TimelineEntry | undefined =>
    entryId ? entries.find(entry => entry.id === entryId) : undefined;
  const viewed = entryOf(viewing);

  const host = useMemo<MessageHost>(
    () => ({ kind, seesReceipts: canTrack, openMenu: setMenuFor, viewImage: setViewing }),
    [kind, canTrack]
  );
  const showSent = useCallback(() => void (away && jumpToLatest()), [away, jumpToLatest]);

  return (
    <Screen
      bareFooter
      offlineBanner={false}
      header={<ConversationHeader id={id} title={title} subtitle={subtitleOf(thread)} />}
      footer={
        canSend && (
          <Composer
            conversationId={id}
            notice={kind === 'channel'}
            canTrack={canTrack}
            onSent={showSent}
          />
        )
      }
    >
      {newestPin && <PinBar message={newestPin} onJump={jumpTo} />}
      <ConnectionBanner />
      <TimelineView
        timeline={timeline}
        host={host}
        canSend={canSend}
        away={away}
        unread={away ? row.counts : undefined}
        onAwayChange={setAway}
      />
      {focused && <ArrivalAnnouncer entries={entries} lastSeq={lastSeq} />}
      <MessageMenu
        entry={entryOf(menuFor)}
        onViewImage={setViewing}
        onClose={() => setMenuFor(undefined)}
      />
      {viewed && <ImageViewer url={imageOf(viewed)} onClose={() => setViewing(undefined)} />}
    </Screen>
  );
}
