// Fills conversations faster than the send rate limit allows.
import { randomUUID } from 'node:crypto';
import type { Message } from '@campus/contract/messages';
import type { Context } from '../context';
import { appendMessages } from '../messages/append';
import type { TestMember } from './seed';

/** Stores "chat 1" to "chat N" in one write. */
export function flood(
  campus: { ctx: Context },
  sender: TestMember,
  conversationId: string,
  count: number,
  label = 'chat'
): Promise<Message[]> {
  const messages = Array.from({ length: count }, (_, index) => ({
    content: {
      id: randomUUID(),
      conversationId,
      kind: 'chat' as const,
      senderId: sender.id,
      body: `${label} ${index + 1}`,
    },
    sender: {
      conversationTitle: '',
      displayName: sender.name,
      senderRole: sender.role,
      avatarUrl: null,
    },
  }));
  return campus.ctx.write(tx => appendMessages(tx, messages));
}
