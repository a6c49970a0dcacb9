import type { Thread } from '@/services/messaging/types';
import { useMessagingStore } from '@/store/messaging.store';

/** Undefined while messages first load, and for a conversation that I am not in. */
export function useThread(conversationId: string): Thread | undefined {
  return useMessagingStore(state => state.threads.get(conversationId));
}
