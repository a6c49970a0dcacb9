import { conversationRoutes } from '@campus/contract/conversations';
import { call } from '@/services/api';
import { directConversationWith, fetchConversation } from '@/store/groups.store';

/** The path of my chat with someone. One that exists already needs no network. */
export async function chatPathFor(userId: string): Promise<string> {
  const id =
    directConversationWith(userId) ??
    (await call(conversationRoutes.openDirect, { body: { userId } })).conversation.id;
  await fetchConversation(id);
  return `/conversation/${id}`;
}
