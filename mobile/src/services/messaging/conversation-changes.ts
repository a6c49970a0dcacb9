// How one change moves a conversation. Each can be applied twice with the same result.
import type { Conversation, Highlight } from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import { highlightOf, isCounted } from './views/unread';

const uncount = (conversation: Conversation, seq: number): Conversation =>
  isCounted(conversation, seq)
    ? { ...conversation, uncounted: [...conversation.uncounted, seq] }
    : conversation;

/** Whether anything but a receipt for this very message shows that I saw it. */
function isKnownSeen(conversation: Conversation, message: Message, viewerId?: string): boolean {
  if (viewerId !== undefined && message.senderId === viewerId) return true;
  if (message.tracked) return false;
  const { joinedSeq, readSeq, kind, uncounted } = conversation;
  if (message.seq > joinedSeq && message.seq <= readSeq) return true;
  return kind === 'channel' && uncounted.includes(message.seq);
}

export function changeHighlight(
  conversation: Conversation,
  messageId: string,
  change: Partial<Highlight>
): Conversation {
  const highlights = conversation.highlights.map(highlight =>
    highlight.message.id === messageId ? { ...highlight, ...change } : highlight
  );
  return { ...conversation, highlights };
}

export function withHighlight(
  conversation: Conversation,
  message: Message,
  viewerId: string,
  initial: Partial<Highlight> = {}
): Conversation {
  if (highlightOf(conversation, message.id)) return conversation;
  const highlight: Highlight = {
    message,
    seen: isKnownSeen(conversation, message, viewerId),
    awaited: false,
    kept: false,
    dismissed: false,
    remindedAt: null,
    ...initial,
  };
  return { ...conversation, highlights: [...conversation.highlights, highlight] };
}

export function withoutMessage(conversation: Conversation, seq: number): Conversation {
  const highlights = conversation.highlights.filter(({ message }) => message.seq !== seq);
  return { ...uncount(conversation, seq), highlights };
}

/** A message that was just sent or just deleted. */
export function withMessage(
  before: Conversation,
  message: Message,
  viewerId: string
): Conversation {
  const { seq, tracked, pin, senderId, deletedAt } = message;
  const mine = senderId === viewerId;
  let conversation =
    seq < before.lastSeq ? before : { ...before, lastSeq: seq, lastMessage: message };
  if (deletedAt !== undefined) return withoutMessage(conversation, seq);
  if (mine || tracked) conversation = uncount(conversation, seq);
  const awaited = tracked && !mine;
  return awaited || pin
    ? withHighlight(conversation, message, viewerId, { awaited })
    : conversation;
}

export function withSeen(conversation: Conversation, messageId: string, seq: number): Conversation {
  return changeHighlight(
    conversation.kind === 'channel' ? uncount(conversation, seq) : conversation,
    messageId,
    { seen: true, awaited: false }
  );
}

export function withPosition(before: Conversation, seq: number): Conversation {
  const readSeq = Math.min(seq, before.lastSeq);
  if (readSeq <= before.readSeq) return before;
  const moved = { ...before, readSeq };
  return {
    ...moved,
    uncounted: before.uncounted.filter(later => later > readSeq),
    highlights: before.highlights.map(highlight =>
      !highlight.seen && isKnownSeen(moved, highlight.message)
        ? { ...highlight, seen: true }
        : highlight
    ),
  };
}
