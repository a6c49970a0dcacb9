// Roster entries as they are stored, and how a listing differs from one.
import type { Listing } from '@campus/contract/roster';
import { groupBy } from 'es-toolkit';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema';
import type { Catalogue, Names } from './catalogue';

export type EntryRow = Selectable<Tables['roster_entries']>;

interface Named {
  id: string;
  name: string;
}

export interface StoredEntry extends EntryRow {
  classes: Named[];
  units: Named[];
}

export const selectEntries = (
  db: Db,
  schoolId: string
): SelectQueryBuilder<Tables, 'roster_entries', EntryRow> =>
  db
    .selectFrom('roster_entries')
    .selectAll('roster_entries')
    .where('roster_entries.schoolId', '=', schoolId);

export async function withClassesAndUnits<Entry extends EntryRow>(
  db: Db,
  entries: Entry[]
): Promise<(Entry & StoredEntry)[]> {
  if (!entries.length) return [];
  const ids = entries.map(entry => entry.id);
  const classes = await db
    .selectFrom('group_places')
    .innerJoin('conversations', 'conversations.id', 'group_places.conversationId')
    .select(['entryId', 'id', 'title as name'])
    .where('entryId', 'in', ids)
    .where('groupType', '=', 'class')
    .execute();
  const units = await db
    .selectFrom('roster_entry_units')
    .innerJoin('roster_units', 'roster_units.id', 'roster_entry_units.unitId')
    .select(['entryId', 'id', 'name'])
    .where('entryId', 'in', ids)
    .execute();
  const classesOf = groupBy(classes, row => row.entryId);
  const unitsOf = groupBy(units, row => row.entryId);
  return entries.map(entry =>
    Object.assign(entry, { classes: classesOf[entry.id] ?? [], units: unitsOf[entry.id] ?? [] })
  );
}

export const PLAIN_FIELDS = ['realName', 'email', 'role', 'grade', 'major', 'stage'] as const;

function listsOthers(listed: string[] | undefined, stored: Named[], names: Names): boolean {
  if (!listed) return false;
  const ids = new Set(listed.map(names.idOf));
  return ids.size !== stored.length || stored.some(({ id }) => !ids.has(id));
}

export function changedFields(
  listing: Listing,
  stored: StoredEntry,
  { classes, units }: Catalogue
): (keyof Listing)[] {
  const changed: (keyof Listing)[] = PLAIN_FIELDS.filter(
    field => listing[field] !== undefined && listing[field] !== stored[field]
  );
  if (listsOthers(listing.classes, stored.classes, classes)) changed.push('classes');
  if (listsOthers(listing.orgs, stored.units, units)) changed.push('orgs');
  return changed;
}
