// What a member can do, turned into outbox items and pending changes.
import { MUTED_FOREVER } from '@campus/contract/conversations';
import { DEFAULT_PIN_MS, outgoingMessage, type Message } from '@campus/contract/messages';
import type { Engine } from './engine';
import { EMPTY_DRAFT } from './initial-state';
import type { Change } from './pending-change';
import type { Composition, MessageRights, MessagingActions, Thread } from './types';
import { messageRights, NO_RIGHTS } from './views/rights';

const targetOf = ({ id, seq }: Message): { messageId: string; seq: number } => ({
  messageId: id,
  seq,
});

export function createActions(engine: Engine): MessagingActions {
  const { changes, outbox, drafts, sync, connection, publisher } = engine;
  const threadOf = (id: string): Thread | undefined => publisher.state.threads.get(id);

  function change(conversationId: string, made: Change): void {
    changes.add(conversationId, made);
    publisher.publish();
  }

  function markRead(threads: Iterable<Thread | undefined>): void {
    for (const thread of threads) {
      if (!thread?.row.canMarkRead) continue;
      const { id, lastSeq } = thread.conversation;
      changes.add(id, { type: 'position', seq: lastSeq });
    }
    publisher.publish();
  }

  const threadsWhere = (wanted: (thread: Thread) => boolean): Thread[] =>
    [...publisher.state.threads.values()].filter(wanted);

  function rightsFor(message: Message): MessageRights {
    const thread = threadOf(message.conversationId);
    if (!thread) return NO_RIGHTS;
    return messageRights(thread.conversation, message, engine.viewer, sync.serverNow());
  }

  async function send(conversationId: string, composition: Composition): Promise<void> {
    const { text, imageUri, tracked = false, pin } = composition;
    const thread = threadOf(conversationId);
    if (!thread) throw new Error('You are no longer in this conversation.');
    if (!thread.canSend) throw new Error('Only its owners and editors can write to this channel.');
    const { data: body = '', error } = outgoingMessage.shape.body.safeParse(text);
    if (error) throw new Error(error.issues[0]?.message);
    if (!body && !imageUri) throw new Error('Write a message or add an image.');

    const kind = thread.conversation.kind === 'channel' ? 'app' : 'chat';
    await outbox.add({ conversationId, kind, body, imageUri, tracked, pin });
    // Whatever the member has typed or picked since then stays.
    const draft = drafts.get(conversationId);
    drafts.save(conversationId, {
      ...EMPTY_DRAFT,
      ...(draft.text.trim() !== body && { text: draft.text, tracked: draft.tracked }),
      ...(draft.imageUri !== imageUri && { imageUri: draft.imageUri }),
    });
    publisher.publish();
  }

  return {
    send,
    rightsFor,
    retry(messageId) {
      outbox.retry(messageId);
      publisher.publish();
    },
    discard: messageId => void outbox.discard(messageId),
    deleteMessage: message =>
      change(message.conversationId, {
        type: 'delete',
        ...targetOf(message),
        at: sync.serverNow(),
      }),
    draftOf: conversationId => drafts.get(conversationId),
    saveDraft: (conversationId, draft) => drafts.save(conversationId, draft),
    markRead: conversationId => markRead([threadOf(conversationId)]),
    markAllChatsRead: () => markRead(threadsWhere(({ row }) => row.kind !== 'channel')),
    markAllNoticesRead: () => markRead(threadsWhere(({ row }) => row.kind === 'channel')),
    mute: (conversationId, duration) =>
      change(conversationId, {
        type: 'mute',
        mutedUntil: duration === 'forever' ? MUTED_FOREVER : sync.serverNow() + duration,
      }),
    unmute: conversationId => change(conversationId, { type: 'mute', mutedUntil: null }),
    pinConversation: (conversationId, pinned) =>
      change(conversationId, { type: 'pinConversation', pinned }),
    pinMessage(message, until) {
      const at = sync.serverNow();
      const pin = { at, until: until ?? at + DEFAULT_PIN_MS };
      change(message.conversationId, { type: 'pin', ...targetOf(message), pin });
    },
    unpinMessage: message =>
      change(message.conversationId, { type: 'pin', ...targetOf(message), pin: null }),
    keepMessage: (message, kept) =>
      change(message.conversationId, { type: 'keep', ...targetOf(message), kept }),
    removeFromShelf(message) {
      // It may have been seen a moment ago, in a batch that is not drawn yet.
      publisher.publish();
      const { unkeep, dismiss } = rightsFor(message);
      const target = targetOf(message);
      if (unkeep) change(message.conversationId, { type: 'keep', ...target, kept: false });
      if (dismiss) change(message.conversationId, { type: 'dismiss', ...target });
    },
    async remind(messageId) {
      await connection.request('reminder:send', { messageId });
      // The reminder is out; a failed sync only delays its countdown.
      await sync.now().catch(() => {});
    },
    async syncNow() {
      await engine.restored;
      connection.open();
      await sync.now();
    },
    serverNow: () => sync.serverNow(),
  };
}
