// What only a school admin decides: that an account exists, its name and kind, and its scope.
import type { Page } from '@campus/contract/http';
import { NO_SCOPE, WHOLE_SCHOOL, type Org, type OrgCharter } from '@campus/contract/orgs';
import { sql } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { matchesWords } from '../groups/name-search';
import { readPage } from '../http/paging';
import { invalid } from '../http/refusal';
import { updateConversation } from '../messages/membership';
import { createOrg, findOrgByName, nameKeyOf } from './create';
import { applyScope } from './forced-follows';
import { requireOrg } from './queries';

export function listUnits(
  db: Db,
  { schoolId }: Member,
  { q, cursor }: { q: string; cursor?: string }
): Promise<Page<{ id: string; name: string; people: number }>> {
  const units = db
    .selectFrom('roster_units')
    .select(['id', 'name'])
    .select(
      sql<number>`(select count(*) from roster_entry_units where "unitId" = roster_units.id)`.as(
        'people'
      )
    )
    .where('schoolId', '=', schoolId)
    .where(matchesWords('name', q));
  return readPage(units, cursor, { texts: ['name'] });
}

async function checkCharter(
  db: Db,
  schoolId: string,
  orgId: string,
  { name, scope }: OrgCharter
): Promise<void> {
  const namesake = await findOrgByName(db, schoolId, name);
  if (namesake && namesake.id !== orgId) {
    throw invalid('The school already has an account with this name.', 'name');
  }
  if (scope === NO_SCOPE || scope === WHOLE_SCHOOL) return;
  const unit = await db
    .selectFrom('roster_units')
    .select('id')
    .where('id', '=', scope)
    .where('schoolId', '=', schoolId)
    .executeTakeFirst();
  if (!unit) throw invalid("That unit is not on the school's roster.", 'scope');
}

export async function openOrg(
  ctx: Context,
  tx: Tx,
  admin: Member,
  { id, ...charter }: OrgCharter & { id: string }
): Promise<Org> {
  const { schoolId } = admin;
  const repeated = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('id', '=', id)
    .union(eb => eb.selectFrom('users').select('id').where('id', '=', id))
    .executeTakeFirst();
  if (!repeated) {
    await checkCharter(tx.db, schoolId, id, charter);
    await createOrg(tx, { ...charter, id, schoolId, ownerId: admin.id });
    await applyScope(ctx, tx, id);
  }
  return requireOrg(tx.db, admin, id);
}

export async function amendOrg(
  ctx: Context,
  tx: Tx,
  admin: Member,
  orgId: string,
  charter: OrgCharter
): Promise<Org> {
  const before = await requireOrg(tx.db, admin, orgId);
  await checkCharter(tx.db, admin.schoolId, orgId, charter);
  const { name, kind, scope } = charter;
  const retied = scope !== before.scope;
  await tx.db
    .updateTable('orgs')
    .set({ name, nameKey: nameKeyOf(name), kind, scope, ...(retied && { forcing: 1 }) })
    .where('id', '=', orgId)
    .execute();
  if (name !== before.name || kind !== before.kind) {
    await updateConversation(tx, orgId, { title: name, orgKind: kind });
  }
  if (retied) await applyScope(ctx, tx, orgId);
  return requireOrg(tx.db, admin, orgId);
}
