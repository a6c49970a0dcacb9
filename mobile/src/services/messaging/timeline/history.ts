import { conversationRoutes } from '@campus/contract/conversations';
import type { Engine } from '../engine';
import { messageAt, type SeqRange } from '../message-list';

/** Fetches the part of a range that is not cached. Resolves with whether all of it now is. */
export async function fetchRange(
  { replica, sync, ports, publisher }: Engine,
  conversationId: string,
  { from, to }: SeqRange
): Promise<boolean> {
  const missing = (): number[] => {
    const { conversation, messages = [] } = replica.conversations.get(conversationId) ?? {};
    const first = Math.max(1, from);
    const length = Math.min(to, conversation?.lastSeq ?? 0) - first + 1;
    return Array.from({ length }, (_, index) => first + index).filter(
      seq => !messageAt(messages, seq)
    );
  };
  const wanted = missing();
  const [first, last] = [wanted[0], wanted.at(-1)];
  if (first === undefined || last === undefined) {
    publisher.publish();
    return true;
  }

  const { generation } = replica;
  try {
    const page = await ports.transport.call(conversationRoutes.history, {
      params: { id: conversationId },
      query: { after: first - 1, limit: last - first + 1 },
    });
    if (generation === replica.generation) replica.addMessages(conversationId, page.messages);
    publisher.publish();
    if (page.lastSeq < last) sync.soon();
  } catch {
    return false;
  }
  return missing().every(seq => seq > last);
}
