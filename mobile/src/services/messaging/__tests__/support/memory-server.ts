// A stand-in for the server: an emitter with one group, which acknowledges each send.
import { EventEmitter } from 'node:events';
import type { Conversation } from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import type { Transport } from '../../ports';
import type { Viewer } from '../../types';

export const GROUP_ID = '00000000-0000-4000-8000-000000000001';

export const emptyGroup: Conversation = {
  id: GROUP_ID,
  kind: 'group',
  title: 'Algorithms',
  revision: 0,
  createdAt: 0,
  peer: null,
  groupType: 'course',
  org: null,
  memberCount: 2,
  role: 'admin',
  pinned: false,
  mutedUntil: null,
  lastSeq: 0,
  joinedSeq: 0,
  readSeq: 0,
  uncounted: [],
  unread: 0,
  highlights: [],
  lastMessage: null,
};

/** Its sync never has news, so whatever an engine shows came from the events. */
export class MemoryServer {
  private readonly sockets = new Set<EventEmitter>();
  private readonly messages = new Map<string, Message>();
  private revision = 0;

  transportFor(viewer: Viewer): Transport {
    return {
      call: async (_route, { query }: any) =>
        ({
          mark: 'start',
          revision: 0,
          full: !query.mark,
          serverTime: Date.now(),
          conversationIds: [GROUP_ID],
          conversations: query.mark ? [] : [emptyGroup],
          messages: [],
        }) as never,
      openSocket: () => {
        const socket = new EventEmitter();
        this.sockets.add(socket);
        setImmediate(() => socket.emit('connect'));
        return {
          on: (event, listener) => socket.on(event, listener),
          emit: (event, payload, answer) =>
            setImmediate(() => this.handle(viewer, socket, event, payload, answer)),
          disconnect: () => this.sockets.delete(socket),
        };
      },
    };
  }

  remove(id: string) {
    const deleted = { body: '', deletedAt: Date.now(), revision: ++this.revision };
    this.broadcast('message:deleted', { ...this.messages.get(id), ...deleted });
  }

  private handle(viewer: Viewer, socket: EventEmitter, event: string, payload: any, answer: any) {
    const revision = ++this.revision;
    if (event === 'message:send') {
      const known = this.messages.get(payload.id);
      const message = known ?? {
        ...payload,
        revision,
        seq: this.messages.size + 1,
        senderId: viewer.id,
        senderName: viewer.displayName,
        senderRole: viewer.role,
        sentAt: Date.now(),
        receipts: payload.tracked ? { read: 0, total: 1 } : undefined,
      };
      this.messages.set(message.id, message);
      socket.emit('message:ack', { id: message.id, state: 'sent', message });
      if (!known) this.broadcast('message:new', message);
      return;
    }
    if (event === 'message:read') {
      const { id: messageId, conversationId, seq } = this.messages.get(payload.messageId)!;
      this.broadcast('receipt:update', {
        messageId,
        conversationId,
        seq,
        revision,
        read: 1,
        total: 1,
      });
    }
    answer({ ok: true, revision });
  }

  private broadcast(event: string, payload: unknown) {
    for (const socket of this.sockets) socket.emit(event, payload);
  }
}
