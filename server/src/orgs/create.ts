import type { OrgKind } from '@campus/contract/conversations';
import { DEFAULT_ORG_COLOR, NO_SCOPE } from '@campus/contract/orgs';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { createConversation } from '../messages/membership';
import { SWEEP_START } from './forced-follows';
import { storeRole } from './roles';

export interface NewOrg {
  id?: string;
  schoolId: string;
  name: string;
  kind: OrgKind;
  /** A roster unit's id, or `WHOLE_SCHOOL`. */
  scope?: string;
  ownerId?: string | null;
}

export const nameKeyOf = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

export const findOrgByName = (
  db: Db,
  schoolId: string,
  name: string
): Promise<{ id: string; scope: string } | undefined> =>
  db
    .selectFrom('orgs')
    .select(['id', 'scope'])
    .where('schoolId', '=', schoolId)
    .where('nameKey', '=', nameKeyOf(name))
    .executeTakeFirst();

/**
 * Makes an account and its channel, and returns their id. A school has one account of a name: if it
 * exists already it is kept, and takes the scope if it had none. The people in the scope follow at
 * `syncForcedFollows` or `applyScope`, or else within a minute.
 */
export async function createOrg(tx: Tx, org: NewOrg): Promise<string> {
  const { schoolId, name, kind, scope = NO_SCOPE, ownerId } = org;
  const tie = { scope, sweepAfter: scope === NO_SCOPE ? null : SWEEP_START };
  const namesake = await findOrgByName(tx.db, schoolId, name);
  if (namesake?.scope === NO_SCOPE) {
    await tx.db.updateTable('orgs').set(tie).where('id', '=', namesake.id).execute();
  }
  if (namesake) return namesake.id;

  const channel = { id: org.id, schoolId, kind: 'channel', title: name, orgKind: kind } as const;
  const id = await createConversation(tx, channel);
  const nameKey = nameKeyOf(name);
  await tx.db
    .insertInto('orgs')
    .values({ ...tie, id, schoolId, kind, name, nameKey, color: DEFAULT_ORG_COLOR })
    .execute();
  if (ownerId) await storeRole(tx, { id, schoolId }, ownerId, 'owner');
  return id;
}
