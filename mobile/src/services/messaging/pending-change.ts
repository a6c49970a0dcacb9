// A change that I made and the server's state does not show yet, and how it looks meanwhile.
import * as z from 'zod';
import type { Conversation } from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import {
  changeHighlight,
  withHighlight,
  withoutMessage,
  withPosition,
  withSeen,
} from './conversation-changes';
import { messageAt } from './message-list';
import type { CachedConversation } from './replica';

const target = { messageId: z.string(), seq: z.number() };

const change = z.discriminatedUnion('type', [
  z.object({ type: z.literal('position'), seq: z.number() }),
  z.object({ type: z.literal('mute'), mutedUntil: z.number().nullable() }),
  z.object({ type: z.literal('pinConversation'), pinned: z.boolean() }),
  z.object({ type: z.literal('seen'), ...target }),
  z.object({
    type: z.literal('pin'),
    ...target,
    pin: z.object({ at: z.number(), until: z.number() }).nullable(),
  }),
  z.object({ type: z.literal('keep'), ...target, kept: z.boolean() }),
  z.object({ type: z.literal('dismiss'), ...target }),
  z.object({ type: z.literal('delete'), ...target, at: z.number() }),
  /** Deletes a discarded message, in case it had gone out. */
  z.object({ type: z.literal('recall'), messageId: z.string() }),
]);
export type Change = z.infer<typeof change>;

export const pendingChange = z.object({
  id: z.string(),
  conversationId: z.string(),
  order: z.number(),
  change,
  /** Set once the server has taken it. It is laid over the replica until a sync reaches this. */
  revision: z.number().optional(),
});
export type PendingChange = z.infer<typeof pendingChange>;

/** Of two changes to one conversation with the same subject, only the later matters. */
export const subjectOf = (change: Change): string =>
  'messageId' in change ? `${change.type} ${change.messageId}` : change.type;

/** Reading only moves forward, so an earlier change on the same subject may already say it all. */
export const isCoveredBy = (change: Change, earlier: Change): boolean =>
  change.type === 'seen' ||
  (change.type === 'position' && earlier.type === 'position' && change.seq <= earlier.seq);

/** The server lets me dismiss only a pin that it holds and knows that I have seen. */
export const mustWait = (pending: PendingChange, unsent: readonly PendingChange[]): boolean =>
  pending.change.type === 'dismiss' &&
  unsent.some(
    ({ conversationId, order, change }) =>
      conversationId === pending.conversationId &&
      order < pending.order &&
      ['position', 'seen', 'pin'].includes(change.type)
  );

function applyChange(
  { conversation, messages }: CachedConversation,
  change: Change,
  viewerId: string
): CachedConversation {
  const changed = (next: Conversation, edited?: Message): CachedConversation => ({
    conversation: next,
    messages: edited ? messages.map(known => (known.id === edited.id ? edited : known)) : messages,
  });
  if (change.type === 'recall') return changed(conversation);
  if (change.type === 'position') return changed(withPosition(conversation, change.seq));
  if (change.type === 'mute') return changed({ ...conversation, mutedUntil: change.mutedUntil });
  if (change.type === 'pinConversation') return changed({ ...conversation, pinned: change.pinned });

  const { messageId, seq } = change;
  if (change.type === 'seen') return changed(withSeen(conversation, messageId, seq));
  const message = messageAt(messages, seq);
  if (message?.id !== messageId || message.deletedAt !== undefined) return changed(conversation);
  if (change.type === 'delete') {
    const { imageUrl, link, pin, ...rest } = message;
    return changed(withoutMessage(conversation, seq), { ...rest, body: '', deletedAt: change.at });
  }
  if (change.type === 'dismiss') {
    return changed(changeHighlight(conversation, messageId, { dismissed: true }));
  }

  // A tracked message that has no highlight yet is not waiting to be seen.
  const highlighted = withHighlight(
    conversation,
    message,
    viewerId,
    message.tracked ? { seen: true } : {}
  );
  return change.type === 'keep'
    ? changed(changeHighlight(highlighted, messageId, { kept: change.kept }))
    : changed(changeHighlight(highlighted, messageId, { dismissed: false }), {
        ...message,
        pin: change.pin ?? undefined,
      });
}

/** The conversation as it will be, its highlights and last message in step with its messages. */
export function overlay(
  cached: CachedConversation,
  changes: readonly Change[],
  viewerId: string
): CachedConversation {
  const { conversation, messages } = changes.reduce(
    (state, next) => applyChange(state, next, viewerId),
    cached
  );
  const latest = (message: Message): Message => messageAt(messages, message.seq) ?? message;
  return {
    messages,
    conversation: {
      ...conversation,
      lastMessage: conversation.lastMessage && latest(conversation.lastMessage),
      highlights: conversation.highlights
        .map(highlight => ({ ...highlight, message: latest(highlight.message) }))
        .filter(({ message }) => message.deletedAt === undefined),
    },
  };
}
