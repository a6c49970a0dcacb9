// Places tie roster entries to groups. A class group's places are the roster's class column and
// last; any other group holds one only until its person verifies.
import type { ConversationRole } from '@campus/contract/conversations';
import { groupBy } from 'es-toolkit';
import type { Db } from '../db/schema';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import {
  addMembers,
  createConversation,
  removeMembers,
  updateMember,
} from '../messages/membership';
import { roleIn } from './access';

export interface Place {
  conversationId: string;
  entryId: string;
  /** Null until the entry's person verifies. */
  userId: string | null;
  role: ConversationRole;
}

export interface ClassListing {
  entryId: string;
  /** Every class that the entry is to be in. */
  classIds: string[];
  /** The entry has just changed from staff to student, and so stops being an admin. */
  noLongerStaff?: boolean;
}

const userIdsOf = (places: Pick<Place, 'userId'>[]): string[] =>
  places.flatMap(place => place.userId ?? []);

/** The owner takes no place, so the roster says nothing new about them. */
export async function createClassGroup(
  tx: Tx,
  schoolId: string,
  title: string,
  ownerId: string | null
): Promise<string> {
  const id = await createConversation(tx, { schoolId, kind: 'group', groupType: 'class', title });
  if (ownerId) await addMembers(tx, id, [ownerId], 'owner');
  return id;
}

/** Records new places, and those of their people who have verified join at once. */
export async function addPlaces(tx: Tx, places: Place[]): Promise<void> {
  for (const chunk of chunksOf(places)) {
    await tx.db
      .insertInto('group_places')
      .values(chunk.map(({ conversationId, entryId, role }) => ({ conversationId, entryId, role })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  await seat(tx, places);
}

async function seat(tx: Tx, places: Place[]): Promise<void> {
  for (const alike of Object.values(groupBy(places, p => `${p.conversationId} ${p.role}`))) {
    const { conversationId, role } = alike[0]!;
    await addMembers(tx, conversationId, userIdsOf(alike), role);
  }
}

/** Their people leave with them, except an owner, who stays until they hand over. */
export async function dropPlaces(tx: Tx, places: Omit<Place, 'role'>[]): Promise<void> {
  for (const [groupId, inGroup] of Object.entries(groupBy(places, p => p.conversationId))) {
    for (const entryIds of chunksOf(inGroup.map(place => place.entryId))) {
      await tx.db
        .deleteFrom('group_places')
        .where('conversationId', '=', groupId)
        .where('entryId', 'in', entryIds)
        .execute();
    }
    const owner = await tx.db
      .selectFrom('members')
      .select('userId')
      .where('conversationId', '=', groupId)
      .where('role', '=', 'owner')
      .executeTakeFirst();
    const leaving = userIdsOf(inGroup).filter(userId => userId !== owner?.userId);
    await removeMembers(tx, groupId, leaving);
  }
}

export const classPlacesOf = (db: Db, entryIds: string[]): Promise<(Place & { title: string })[]> =>
  db
    .selectFrom('group_places')
    .innerJoin('conversations', 'conversations.id', 'group_places.conversationId')
    .innerJoin('roster_entries', 'roster_entries.id', 'group_places.entryId')
    .select(['conversationId', 'entryId', 'userId', 'group_places.role', 'title'])
    .where('entryId', 'in', entryIds)
    .where('groupType', '=', 'class')
    .execute();

export async function setPlaceRole(tx: Tx, place: Place, role: ConversationRole): Promise<void> {
  await tx.db
    .updateTable('group_places')
    .set({ role })
    .where('conversationId', '=', place.conversationId)
    .where('entryId', '=', place.entryId)
    .execute();
  const { conversationId, userId } = place;
  if (userId && (await roleIn(tx.db, conversationId, userId)) !== 'owner') {
    await updateMember(tx, conversationId, userId, { role });
  }
}

/** Puts each entry in exactly its listed classes, staff as admins. Write the entries first. */
export async function setClassPlaces(tx: Tx, listings: ClassListing[]): Promise<void> {
  for (const chunk of chunksOf(listings)) {
    const entryIds = chunk.map(listing => listing.entryId);
    const entries = await tx.db
      .selectFrom('roster_entries')
      .select(['id', 'userId', 'role'])
      .where('id', 'in', entryIds)
      .execute();
    const entryById = new Map(entries.map(entry => [entry.id, entry]));
    const held = await classPlacesOf(tx.db, entryIds);
    const heldByEntry = groupBy(held, place => place.entryId);

    const [added, dropped]: [Place[], Place[]] = [[], []];
    for (const { entryId, classIds, noLongerStaff } of chunk) {
      const { userId, role: rosterRole } = entryById.get(entryId)!;
      const role = rosterRole === 'staff' ? 'admin' : 'member';
      const missing = new Set(classIds);
      for (const place of heldByEntry[entryId] ?? []) {
        if (!missing.delete(place.conversationId)) dropped.push(place);
        // A student whom the owner made an admin stays one.
        else if (place.role !== role && (role === 'admin' || noLongerStaff)) {
          await setPlaceRole(tx, place, role);
        }
      }
      for (const conversationId of missing) added.push({ conversationId, entryId, userId, role });
    }
    await dropPlaces(tx, dropped);
    await addPlaces(tx, added);
  }
}

/** A person who has just verified joins every group that holds a place for them. */
export async function takePlaces(tx: Tx, entryId: string, userId: string): Promise<void> {
  const places = await tx.db
    .selectFrom('group_places')
    .innerJoin('conversations', 'conversations.id', 'group_places.conversationId')
    .select(['conversationId', 'entryId', 'role', 'groupType'])
    .where('entryId', '=', entryId)
    .execute();
  await seat(
    tx,
    places.map(place => ({ ...place, userId }))
  );
  const ended = places.filter(place => place.groupType !== 'class');
  for (const groupIds of chunksOf(ended.map(place => place.conversationId))) {
    await tx.db
      .deleteFrom('group_places')
      .where('entryId', '=', entryId)
      .where('conversationId', 'in', groupIds)
      .execute();
  }
}

/** Class groups that were imported before any school admin had verified. */
export async function adoptOwnerlessGroups(
  tx: Tx,
  schoolId: string,
  adminId: string
): Promise<void> {
  const ownerless = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('schoolId', '=', schoolId)
    .where('groupType', '=', 'class')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('members')
            .select('userId')
            .whereRef('conversationId', '=', 'conversations.id')
            .where('role', '=', 'owner')
        )
      )
    )
    .execute();
  for (const { id } of ownerless) {
    const joined = await addMembers(tx, id, [adminId], 'owner');
    if (!joined.length) await updateMember(tx, id, adminId, { role: 'owner' });
  }
}
