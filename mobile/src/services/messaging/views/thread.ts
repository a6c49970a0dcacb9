// Builds what the screens draw of one conversation.
import type { OutboxItem } from '../outbox-item';
import { overlay, type Change } from '../pending-change';
import type { CachedConversation } from '../replica';
import type { Draft, Thread, TimelineEntry, Viewer } from '../types';
import { conversationRights } from './rights';
import { rowOf } from './rows';
import { newestPinOf, shelfOf } from './shelf';

interface ThreadSource {
  cached: CachedConversation;
  changes: Change[];
  outbox: OutboxItem[];
  draft: Draft;
  viewer: Viewer;
  now: number;
  clockOffset: number;
}

/** The earlier object if nothing in it changed, so that React can skip what draws it. */
const stable = <Value>(next: Value, earlier: Value | undefined): Value =>
  earlier !== undefined && JSON.stringify(earlier) === JSON.stringify(next) ? earlier : next;

function unsentEntry(
  item: OutboxItem,
  { cached, viewer, clockOffset }: ThreadSource
): TimelineEntry {
  const { id, conversationId, kind, body, tracked } = item;
  const isNotice = kind === 'app';
  return {
    id,
    message: {
      id,
      conversationId,
      kind,
      body,
      tracked,
      seq: 0,
      revision: 0,
      senderId: viewer.id,
      senderName: isNotice ? cached.conversation.title : viewer.displayName,
      senderRole: isNotice ? 'organisation' : viewer.role,
      sentAt: item.queuedAt + clockOffset,
    },
    mine: true,
    delivery: item.failure === undefined ? 'queued' : 'failed',
    failure: item.failure ?? null,
    localImageUri: item.imageUri ?? null,
    pinned: false,
    kept: false,
    unseen: false,
  };
}

export function buildThread(source: ThreadSource, earlier: Thread | undefined): Thread {
  const { viewer, draft, now } = source;
  const { conversation, messages } = overlay(source.cached, source.changes, viewer.id);
  const unsent = source.outbox
    .filter(item => !messages.some(message => message.id === item.id))
    .map(item => unsentEntry(item, source));
  const endings = [
    conversation.mutedUntil ?? 0,
    ...conversation.highlights.map(({ message }) => message.pin?.until ?? 0),
  ].filter(time => time > now);

  return {
    conversation,
    messages,
    ...conversationRights(conversation),
    row: stable(rowOf({ conversation, unsent, draft, viewerId: viewer.id, now }), earlier?.row),
    shelf: shelfOf(conversation, now).map(item =>
      stable(
        item,
        earlier?.shelf.find(({ message }) => message.id === item.message.id)
      )
    ),
    newestPin: newestPinOf(conversation, now),
    unsent: unsent.map(entry =>
      stable(
        entry,
        earlier?.unsent.find(({ id }) => id === entry.id)
      )
    ),
    changesAt: endings.length > 0 ? Math.min(...endings) : null,
  };
}
