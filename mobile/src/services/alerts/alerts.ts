// Decides which messages raise an alert, and when one is withdrawn. It compares each conversation
// with how it was before, so a message alerts the same whether an event or a sync brought it.
import type { NotificationSettings } from '@campus/contract/accounts';
import type { Highlight } from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import { SECOND } from '@campus/contract/time';
import type { Engine } from '../messaging/engine';
import type { MessagingState, Thread } from '../messaging/types';
import { summaryOf } from '../messaging/views/text';
import { highlightOf, isCounted } from '../messaging/views/unread';
import type { PushGateway } from './push-gateway';

const BURST_MS = 30 * SECOND;

/** Within a burst, only a weightier cause raises another alert. */
const WEIGHTS = { chat: 1, notice: 1, tracked: 2, reminder: 3 };

interface Alert {
  cause: keyof typeof WEIGHTS;
  message: Message;
}

function newAlert(thread: Thread, before: Thread | undefined): Alert | undefined {
  const { conversation, messages } = thread;
  const earlier = ({ message }: Highlight): Highlight | undefined =>
    before && highlightOf(before.conversation, message.id);
  const awaited = conversation.highlights.filter(highlight => highlight.awaited);

  const reminded = awaited.findLast(it => (it.remindedAt ?? 0) > (earlier(it)?.remindedAt ?? 0));
  if (reminded) return { cause: 'reminder', message: reminded.message };
  const tracked = awaited.findLast(it => !earlier(it));
  if (tracked) return { cause: 'tracked', message: tracked.message };

  const knownSeq = before?.conversation.lastSeq ?? 0;
  if (conversation.lastSeq <= knownSeq) return undefined;
  const message = messages.findLast(({ seq }) => seq > knownSeq && isCounted(conversation, seq));
  return message && { cause: conversation.kind === 'channel' ? 'notice' : 'chat', message };
}

const isStillUnread = ({ conversation }: Thread, { id, seq }: Message): boolean =>
  isCounted(conversation, seq) || highlightOf(conversation, id)?.awaited === true;

/** A mute lets one thing through: a reminder from staff, who chose to insist. */
function isWanted(
  { cause, message }: Alert,
  { row }: Thread,
  settings: NotificationSettings
): boolean {
  if (row.muted && !(cause === 'reminder' && message.senderRole !== 'student')) return false;
  return cause === 'chat' ? settings.chatAlerts : settings.noticeAlerts;
}

function bodyOf({ cause, message }: Alert, { conversation }: Thread): string {
  const text = summaryOf(message);
  if (cause === 'reminder') return `Reminder from ${message.senderName}: ${text}`;
  return conversation.kind === 'group' ? `${message.senderName}: ${text}` : text;
}

/** Raises the engine's alerts until the returned function is called. */
export function raiseAlerts(
  engine: Engine,
  gateway: PushGateway,
  settings: () => NotificationSettings
): () => void {
  const userId = engine.viewer.id;
  const standing = new Map<string, Message>();
  const bursts = new Map<string, { weight: number; until: number }>();
  let before: MessagingState['threads'] | undefined;
  let caughtUp = false;

  function raise(alert: Alert, thread: Thread): void {
    const { id: conversationId, title } = thread.conversation;
    const { cause, message } = alert;
    const now = engine.ports.clock.now();
    const burst = bursts.get(conversationId);
    const inBurst = burst && burst.until > now && burst.weight >= WEIGHTS[cause];
    const watched = [...engine.timelines].some(
      timeline => timeline.conversationId === conversationId && timeline.watched
    );
    if (watched || (inBurst && cause !== 'reminder') || !isWanted(alert, thread, settings()))
      return;
    bursts.set(conversationId, { weight: WEIGHTS[cause], until: now + BURST_MS });
    standing.set(conversationId, message);
    const target = { conversationId, seq: message.seq, important: cause !== 'chat' };
    gateway.send(userId, title, bodyOf(alert, thread), target);
  }

  function compare({ threads }: MessagingState): void {
    for (const [id, message] of standing) {
      const thread = threads.get(id);
      if (thread && isStillUnread(thread, message)) continue;
      standing.delete(id);
      bursts.delete(id);
      gateway.withdraw(id);
    }
    for (const [id, thread] of before ? threads : []) {
      const alert = thread === before?.get(id) ? undefined : newAlert(thread, before?.get(id));
      // What piled up while the app was closed is in the list. Only a reminder waits to alert.
      if (alert && (caughtUp || alert.cause === 'reminder')) raise(alert, thread);
    }
    before = threads;
    caughtUp = engine.synced;
  }

  gateway.register(userId);
  // An alert left from the last run may quote a message that has been deleted since.
  gateway.withdraw();
  const unsubscribe = engine.publisher.subscribe(compare);
  return () => {
    unsubscribe();
    gateway.withdraw();
  };
}
