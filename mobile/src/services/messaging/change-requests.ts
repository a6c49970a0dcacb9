// The request that carries each kind of change to the server.
import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import type { ApiError } from '@/lib/api-error';
import type { Connection } from './connection';
import type { Change, PendingChange } from './pending-change';
import type { Transport } from './ports';
import type { ConversationEvent } from './replica';

/** The event that the change amounts to, or else the revision that a sync must reach to show it. */
type Accepted = { event: ConversationEvent } | { revision: number };

export async function requestChange(
  { conversationId, change }: PendingChange,
  transport: Transport,
  connection: Connection
): Promise<Accepted> {
  const params = { id: 'messageId' in change ? change.messageId : conversationId };
  switch (change.type) {
    case 'position': {
      const { seq } = change;
      const revision = await connection.request('conversation:read', { conversationId, seq });
      const data = { conversationId, readSeq: seq, revision };
      return { event: { name: 'conversation:position', data } };
    }
    case 'seen': {
      const { messageId, seq } = change;
      const revision = await connection.request('message:read', { messageId });
      return {
        event: { name: 'message:seen', data: { conversationId, messageId, seq, revision } },
      };
    }
    case 'delete':
    case 'recall': {
      const { message } = await transport.call(messageRoutes.remove, { params });
      return { event: { name: 'message:deleted', data: message } };
    }
    case 'mute':
      return transport.call(conversationRoutes.configure, {
        params,
        body: { mutedUntil: change.mutedUntil },
      });
    case 'pinConversation':
      return transport.call(conversationRoutes.configure, {
        params,
        body: { pinned: change.pinned },
      });
    case 'pin':
      return change.pin
        ? transport.call(messageRoutes.pin, { params, body: { until: change.pin.until } })
        : transport.call(messageRoutes.unpin, { params });
    case 'keep':
      return transport.call(messageRoutes.keep, { params, body: { kept: change.kept } });
    case 'dismiss':
      return transport.call(messageRoutes.dismissPin, { params });
  }
}

const REFUSAL_TITLES: Partial<Record<Change['type'], string>> = {
  mute: 'The mute was not changed.',
  pinConversation: 'The pin was not changed.',
  pin: 'The pin was not changed.',
  keep: 'The pin was not changed.',
  dismiss: 'The pin was not dismissed.',
  delete: 'The message was not deleted.',
  recall: 'The message that you discarded had already been sent.',
};

/** What to tell the member, or null if they never asked for it or nothing is amiss. */
export function refusalText({ type }: Change, { status, message }: ApiError): string | null {
  const title = REFUSAL_TITLES[type];
  if (!title || (type === 'recall' && status === 404)) return null;
  return `${title} ${message}`;
}
