// What a write tells connected members, once it is committed.
import type { Message } from '@campus/contract/messages';
import type { ServerEvent, ServerEventName } from '@campus/contract/socket';

type UserEvent = {
  [Name in ServerEventName]: { event: Name; payload: ServerEvent<Name> };
}[ServerEventName];

export type Change =
  | { type: 'message'; event: 'message:new' | 'message:deleted'; message: Message }
  | ({ type: 'toUsers'; userIds: string[] } & UserEvent)
  /** Without `userIds`, for every member. */
  | { type: 'changed'; conversationId: string; revision: number; userIds?: string[] }
  | { type: 'joined' | 'left'; conversationId: string; revision: number; userIds: string[] }
  /** Without `sessionId`, all of that account's. */
  | { type: 'signedOut'; userId: string; sessionId?: string }
  /** This process fell further behind than the journal goes. */
  | { type: 'missed' };
