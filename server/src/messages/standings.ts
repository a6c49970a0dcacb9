// Many members' memberships in one statement, for the writes that take requests as a set.
import { sql } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import type { Membership } from './access';
import type { Sender } from './message-rows';

export interface MemberRequest {
  member: Member;
  conversationId: string;
}

export type Standing = Pick<Membership, 'kind' | 'role' | 'readSeq' | 'lastSeq'> &
  Sender & { conversationId: string; userId: string };

/** Returns a lookup, which finds nothing for anyone but a verified member of that conversation. */
export async function readStandings(
  db: Db,
  requests: MemberRequest[]
): Promise<(request: MemberRequest) => Standing | undefined> {
  const pairs = requests.map(
    ({ member, conversationId }) => sql`(${conversationId}, ${member.id})`
  );
  const { rows } = await sql<Standing>`
    with asked (conversation, person) as (values ${sql.join(pairs)})
    select m."conversationId", m."userId", m.role, m."readSeq", c.kind, c."lastSeq",
      c.title as "conversationTitle", u."displayName", u.role as "senderRole", u."avatarUrl"
    from asked
    join members m on m."conversationId" = asked.conversation and m."userId" = asked.person
    join conversations c on c.id = m."conversationId"
    join users u on u.id = m."userId" and u.status = 'verified'`.execute(db);
  const standings = new Map(rows.map(row => [row.conversationId + row.userId, row]));
  return ({ member, conversationId }) => standings.get(conversationId + member.id);
}
