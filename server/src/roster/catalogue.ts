// The classes and units that a roster names, found without regard to case or spacing.
import { randomUUID } from 'node:crypto';
import type { OrgKind } from '@campus/contract/conversations';
import { memoize } from 'es-toolkit';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { createClassGroup } from '../groups/places';
import { createOrg, nameKeyOf } from '../orgs/create';

export interface Names {
  idOf(name: string): string | undefined;
  /** The same for every spelling of one name. */
  keyOf(name: string): string;
  add(name: string, id: string): void;
}

export interface Catalogue {
  schoolId: string;
  classes: Names;
  units: Names;
}

function indexNames(rows: { id: string; name: string }[]): Names {
  const keyOf = memoize(nameKeyOf);
  const ids = new Map(rows.map(({ id, name }) => [keyOf(name), id]));
  return { keyOf, idOf: name => ids.get(keyOf(name)), add: (name, id) => ids.set(keyOf(name), id) };
}

export async function readCatalogue(db: Db, schoolId: string): Promise<Catalogue> {
  const classes = await db
    .selectFrom('conversations')
    .select(['id', 'title as name'])
    .where(eb => eb.and({ schoolId, groupType: 'class' }))
    .execute();
  const units = await db
    .selectFrom('roster_units')
    .select(['id', 'name'])
    .where('schoolId', '=', schoolId)
    .execute();
  return { schoolId, classes: indexNames(classes), units: indexNames(units) };
}

export const classSizes = (db: Db, schoolId: string): Promise<{ name: string; places: number }[]> =>
  db
    .selectFrom('conversations')
    .select(({ selectFrom, fn }) => [
      'title as name',
      selectFrom('group_places')
        .select(fn.countAll<number>().as('places'))
        .whereRef('conversationId', '=', 'conversations.id')
        .$asScalar()
        .$notNull()
        .as('places'),
    ])
    .where(eb => eb.and({ schoolId, groupType: 'class' }))
    .execute();

export async function addClass(
  tx: Tx,
  { schoolId, classes }: Catalogue,
  name: string,
  ownerId: string | null
): Promise<void> {
  if (!classes.idOf(name)) classes.add(name, await createClassGroup(tx, schoolId, name, ownerId));
}

/** Also makes the unit's account, which its people follow. */
export async function addUnit(
  tx: Tx,
  { schoolId, units }: Catalogue,
  { name, kind }: { name: string; kind: OrgKind },
  ownerId: string | null
): Promise<void> {
  if (units.idOf(name)) return;
  const id = randomUUID();
  await tx.db.insertInto('roster_units').values({ id, schoolId, name }).execute();
  await createOrg(tx, { schoolId, name, kind, scope: id, ownerId });
  units.add(name, id);
}
