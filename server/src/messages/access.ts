// Membership is the one key to a conversation and its messages, and never crosses schools.
import type { Selectable } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import { forbidden, notFound } from '../http/refusal';
import { selectMessages, type MessageRow } from './message-rows';

export type Membership = Pick<Selectable<Tables['members']>, 'role' | 'joinedSeq' | 'readSeq'> &
  Pick<Selectable<Tables['conversations']>, 'kind' | 'title' | 'groupType' | 'lastSeq'>;

export const findMembership = (
  db: Db,
  member: Member,
  conversationId: string
): Promise<Membership | undefined> =>
  db
    .selectFrom('members')
    .innerJoin('conversations', 'conversations.id', 'members.conversationId')
    .select(['role', 'joinedSeq', 'readSeq', 'kind', 'title', 'groupType', 'lastSeq'])
    .where('conversationId', '=', conversationId)
    .where('userId', '=', member.id)
    .executeTakeFirst();

export async function requireMembership(
  db: Db,
  member: Member,
  conversationId: string
): Promise<Membership> {
  const membership = await findMembership(db, member, conversationId);
  if (!membership) throw notFound('conversation');
  return membership;
}

export function requireManager(
  { role, kind }: Pick<Membership, 'role' | 'kind'>,
  action: string
): void {
  if (role !== 'member') return;
  const who =
    kind === 'channel' ? "an organisation's owners and editors" : "a group's owner and admins";
  throw forbidden(`Only ${who} can ${action}.`);
}

export const findMessage = (db: Db, messageId: string): Promise<MessageRow | undefined> =>
  selectMessages(db).where('messages.id', '=', messageId).executeTakeFirst();

export async function requireMessage(
  db: Db,
  member: Member,
  messageId: string
): Promise<{ message: MessageRow; membership: Membership }> {
  const message = await findMessage(db, messageId);
  const membership = message && (await findMembership(db, member, message.conversationId));
  if (!membership) throw notFound('message');
  return { message, membership };
}
