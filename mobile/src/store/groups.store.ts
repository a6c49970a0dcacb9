// Changes to a group, and the way into a conversation that has only just been made or joined.
import { groupRoutes, peopleRoutes } from '@campus/contract/groups';
import type { Route, RouteInput, RouteReply } from '@campus/contract/http';
import type { WriteResult } from '@/services/write-queue';
import { messaging, useMessagingStore } from './messaging.store';
import { write } from './writes.store';

export const GROUP_QUERIES: Route[] = [
  groupRoutes.info,
  groupRoutes.members,
  groupRoutes.places,
  peopleRoutes.classes,
];

export const changeGroup = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  label: string
): Promise<WriteResult<RouteReply<R>>> => write(route, input, { label, refresh: GROUP_QUERIES });

/** Resolves once the conversation is on this device. Throws if it cannot be fetched. */
export async function fetchConversation(id: string): Promise<void> {
  if (!useMessagingStore.getState().threads.has(id)) await messaging().syncNow();
}

export function directConversationWith(userId: string): string | undefined {
  const threads = [...useMessagingStore.getState().threads.values()];
  return threads.find(({ conversation }) => conversation.peer?.id === userId)?.conversation.id;
}
