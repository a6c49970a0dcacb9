// Suspending and restoring people, appointing admins, and releasing an entry from its account.
import { announceAccountChange } from '../accounts/profile';
import { endSessions } from '../accounts/sessions';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { dropPlaces, addPlaces, classPlacesOf } from '../groups/places';
import { invalid } from '../http/refusal';
import { recountGroupsOf } from '../messages/membership';
import { syncForcedFollows } from '../orgs/forced-follows';
import type { EntryRow } from '../roster/entries';
import { pushRecommendations } from '../services/pushes';
import { keepAnAdmin } from './last-admin';

/** Returns the entries' accounts. */
async function markEntries(
  { db }: Tx,
  entryIds: string[],
  marks: Pick<EntryRow, 'suspended' | 'leftRoster'>
): Promise<string[]> {
  const entries = await db
    .updateTable('roster_entries')
    .set(marks)
    .where('id', 'in', entryIds)
    .returning('userId')
    .execute();
  return entries.flatMap(entry => entry.userId ?? []);
}

async function suspendAccounts(tx: Tx, schoolId: string, userIds: string[]): Promise<void> {
  if (!userIds.length) return;
  await tx.db
    .updateTable('users')
    .set({ status: 'suspended' })
    .where('id', 'in', userIds)
    .execute();
  await endSessions(tx, userIds);
  await recountGroupsOf(tx, userIds);
  await syncForcedFollows(tx, schoolId, userIds);
}

/** Those who `left` the roster return with a file that lists them; the `barred` only by hand. */
export async function suspendEntries(
  tx: Tx,
  schoolId: string,
  entryIds: string[],
  why: 'left' | 'barred'
): Promise<void> {
  await keepAnAdmin(tx.db, schoolId, entryIds);
  const marks = { suspended: 1, leftRoster: flag(why === 'left') } as const;
  await suspendAccounts(tx, schoolId, await markEntries(tx, entryIds, marks));
}

export async function restoreEntries(tx: Tx, schoolId: string, entryIds: string[]): Promise<void> {
  const userIds = await markEntries(tx, entryIds, { suspended: 0, leftRoster: 0 });
  if (!userIds.length) return;
  await tx.db.updateTable('users').set({ status: 'verified' }).where('id', 'in', userIds).execute();
  await recountGroupsOf(tx, userIds);
  await syncForcedFollows(tx, schoolId, userIds);
  await pushRecommendations(tx, schoolId, userIds);
}

export async function setAdmin(tx: Tx, entry: EntryRow, isAdmin: boolean): Promise<void> {
  const { id, schoolId, userId } = entry;
  if (!isAdmin) await keepAnAdmin(tx.db, schoolId, [id]);
  else if (entry.suspended) throw invalid('Restore this member before making them an admin.');
  if (!userId) {
    const makesAdmin = flag(isAdmin);
    await tx.db.updateTable('roster_entries').set({ makesAdmin }).where('id', '=', id).execute();
    return;
  }
  await tx.db
    .updateTable('users')
    .set({ isAdmin: flag(isAdmin) })
    .where('id', '=', userId)
    .execute();
  announceAccountChange(tx, [userId]);
}

/** Does nothing unless `userId` holds the entry, so a late retry spares the next account. */
export async function releaseEntry(tx: Tx, entry: EntryRow, userId: string): Promise<void> {
  if (entry.userId !== userId) return;
  await setAdmin(tx, entry, false);
  await tx.db
    .updateTable('roster_entries')
    .set({ userId: null })
    .where('id', '=', entry.id)
    .execute();
  await suspendAccounts(tx, entry.schoolId, [userId]);
  // The old account leaves its classes, and the places wait for the new one.
  const places = await classPlacesOf(tx.db, [entry.id]);
  await dropPlaces(
    tx,
    places.map(place => ({ ...place, userId }))
  );
  await addPlaces(tx, places);
}
