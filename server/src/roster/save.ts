// Writes listings to the roster, with all that follows for those who have verified.
import { randomUUID } from 'node:crypto';
import type { Listing } from '@campus/contract/roster';
import { sql } from 'kysely';
import { announceAccountChange } from '../accounts/profile';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import { setClassPlaces } from '../groups/places';
import { refreshDirectConversations } from '../messages/direct';
import { moveCohorts } from '../orgs/follower-counts';
import { syncForcedFollows } from '../orgs/forced-follows';
import { pushRecommendations } from '../services/pushes';
import type { Catalogue, Names } from './catalogue';
import {
  changedFields,
  PLAIN_FIELDS,
  selectEntries,
  withClassesAndUnits,
  type StoredEntry,
} from './entries';

/** `id` is for the entry, should it be new. */
export type ListingToSave = Listing & { id?: string };

type Field = keyof Listing;

interface Edit {
  listing: Listing;
  before: StoredEntry;
  fields: Field[];
}

const touching = (edits: Edit[], ...fields: Field[]): Edit[] =>
  edits.filter(edit => edit.fields.some(field => fields.includes(field)));

const userIdsOf = (edits: Edit[]): string[] => edits.flatMap(edit => edit.before.userId ?? []);

const idsOf = (listed: string[], names: Names): string[] => [
  ...new Set(listed.map(name => names.idOf(name)!)),
];

const blankEntry = (
  schoolId: string,
  { id = randomUUID(), memberNo }: ListingToSave
): StoredEntry => ({
  id,
  schoolId,
  memberNo,
  realName: '',
  email: '',
  role: 'student',
  grade: null,
  major: null,
  stage: null,
  suspended: 0,
  leftRoster: 0,
  makesAdmin: 0,
  userId: null,
  classes: [],
  units: [],
});

async function writeEntries({ db }: Tx, edits: Edit[]): Promise<void> {
  if (!edits.length) return;
  const rows = edits.map(({ listing, before }) => {
    const { id, schoolId, memberNo } = before;
    const { realName, email, role = before.role, grade = before.grade } = listing;
    const { major = before.major, stage = before.stage } = listing;
    return { id, schoolId, memberNo, realName, email, role, grade, major, stage };
  });
  const fromNewRow = PLAIN_FIELDS.map(field => [field, sql.ref(`excluded.${field}`)]);
  await db
    .insertInto('roster_entries')
    .values(rows)
    .onConflict(conflict => conflict.column('id').doUpdateSet(Object.fromEntries(fromNewRow)))
    .execute();
}

async function writeUnits({ db }: Tx, edits: Edit[], units: Names): Promise<void> {
  const hadUnits = edits.flatMap(({ before }) => (before.units.length ? before.id : []));
  if (hadUnits.length) {
    await db.deleteFrom('roster_entry_units').where('entryId', 'in', hadUnits).execute();
  }
  const rows = edits.flatMap(({ listing, before }) =>
    idsOf(listing.orgs ?? [], units).map(unitId => ({ entryId: before.id, unitId }))
  );
  for (const chunk of chunksOf(rows)) {
    await db.insertInto('roster_entry_units').values(chunk).execute();
  }
}

async function copyToAccounts({ db }: Tx, userIds: string[]): Promise<void> {
  if (!userIds.length) return;
  await db
    .updateTable('users')
    .from('roster_entries as entry')
    .set(eb => ({ displayName: eb.ref('entry.realName'), role: eb.ref('entry.role') }))
    .whereRef('entry.userId', '=', 'users.id')
    .where('users.id', 'in', userIds)
    .execute();
}

/** Takes a thousand at most. Every class and unit that they name must be in the catalogue. */
export async function saveListings(
  tx: Tx,
  catalogue: Catalogue,
  listings: ListingToSave[]
): Promise<void> {
  const { schoolId } = catalogue;
  const numbers = listings.map(listing => listing.memberNo);
  const rows = await selectEntries(tx.db, schoolId).where('memberNo', 'in', numbers).execute();
  // Reading classes and units is the larger part, and a new term often changes only grades.
  const entries = listings.some(({ classes, orgs, role }) => classes ?? orgs ?? role)
    ? await withClassesAndUnits(tx.db, rows)
    : rows.map(row => ({ ...row, classes: [], units: [] }));
  const stored = new Map<string, StoredEntry>(entries.map(entry => [entry.memberNo, entry]));
  const edits = listings.map(listing => {
    const before = stored.get(listing.memberNo) ?? blankEntry(schoolId, listing);
    return { listing, before, fields: changedFields(listing, before, catalogue) };
  });

  await writeEntries(tx, touching(edits, ...PLAIN_FIELDS));
  await writeUnits(tx, touching(edits, 'orgs'), catalogue.units);
  await copyToAccounts(tx, userIdsOf(touching(edits, 'realName', 'role')));
  await setClassPlaces(
    tx,
    touching(edits, 'classes', 'role').map(({ listing: { classes, role }, before }) => ({
      entryId: before.id,
      classIds: classes ? idsOf(classes, catalogue.classes) : before.classes.map(({ id }) => id),
      noLongerStaff: before.role === 'staff' && role === 'student',
    }))
  );
  await moveCohorts(tx, userIdsOf(touching(edits, 'grade', 'major')));
  await syncForcedFollows(tx, schoolId, userIdsOf(touching(edits, 'orgs')));
  await pushRecommendations(tx, schoolId, userIdsOf(touching(edits, 'grade', 'major', 'stage')));
  for (const userId of userIdsOf(touching(edits, 'realName'))) {
    await refreshDirectConversations(tx, userId);
  }
  const onProfile = touching(edits, 'realName', 'role', 'grade', 'major', 'stage');
  announceAccountChange(tx, userIdsOf(onProfile));
}
