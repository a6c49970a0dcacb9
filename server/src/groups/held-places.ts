import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema';

/** The group's people who join it when they verify. A suspended one cannot, until restored. */
export const selectHeldPlaces = (
  db: Db,
  groupId: string
): SelectQueryBuilder<Tables, 'group_places' | 'roster_entries', object> =>
  db
    .selectFrom('group_places')
    .innerJoin('roster_entries', 'roster_entries.id', 'group_places.entryId')
    .where('conversationId', '=', groupId)
    .where('userId', 'is', null)
    .where('suspended', '=', 0);

export async function countHeldPlaces(db: Db, groupId: string): Promise<number> {
  const { places } = await selectHeldPlaces(db, groupId)
    .select(eb => eb.fn.countAll<number>().as('places'))
    .executeTakeFirstOrThrow();
  return places;
}
