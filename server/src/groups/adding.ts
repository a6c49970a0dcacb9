// Puts people into a group: at once if they have verified, and otherwise by holding a place.
import { MAX_GROUP_MEMBERS } from '@campus/contract/conversations';
import {
  GROUP_IS_FULL,
  nameSome,
  type Additions,
  type GroupSummary,
} from '@campus/contract/groups';
import { partition, uniq } from 'es-toolkit';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import { forbidden, invalid } from '../http/refusal';
import { addMembers, conversationIdsOf } from '../messages/membership';
import { findCandidates, type Candidate } from './candidates';
import { addPlaces, dropPlaces, classPlacesOf } from './places';

export interface Added {
  joined: number;
  placesHeld: number;
}

/**
 * Leaves out those who are in the group or hold a place, and refuses if the rest do not fit.
 * The suspended keep their room, since they may be restored.
 */
async function newcomersAmong(db: Db, groupId: string, people: Candidate[]): Promise<Candidate[]> {
  const members = await db
    .selectFrom('members')
    .select('userId as id')
    .where('conversationId', '=', groupId)
    .execute();
  const held = await db
    .selectFrom('group_places')
    .innerJoin('roster_entries', 'roster_entries.id', 'group_places.entryId')
    .select('id')
    .where('conversationId', '=', groupId)
    .where('userId', 'is', null)
    .execute();
  const present = new Set([...members, ...held].map(row => row.id));
  const newcomers = people.filter(person => !present.has(person.userId ?? person.entryId));
  const total = present.size + newcomers.length;
  if (newcomers.length && total > MAX_GROUP_MEMBERS) {
    throw invalid(
      `${GROUP_IS_FULL} This would make ${total.toLocaleString('en')}, held places included.`
    );
  }
  return newcomers;
}

/** A student is in one class, so joining another is a change to the first one too. */
async function leaveFormerClasses(tx: Tx, member: Member, students: Candidate[]): Promise<void> {
  const own = new Set(await conversationIdsOf(tx.db, member.id));
  for (const chunk of chunksOf(students)) {
    const names = new Map(chunk.map(student => [student.entryId, student.realName]));
    const former = await classPlacesOf(tx.db, [...names.keys()]);
    const barred = member.isAdmin ? [] : former.filter(place => !own.has(place.conversationId));
    if (barred.length) {
      const who = uniq(barred.map(place => `${names.get(place.entryId)} (${place.title})`));
      throw forbidden(
        `Already in another class: ${nameSome(who)}. A school admin, or staff of both classes, can move them.`
      );
    }
    await dropPlaces(tx, former);
  }
}

export async function admit(
  tx: Tx,
  member: Member,
  { id: conversationId, type }: Pick<GroupSummary, 'id' | 'type'>,
  people: Candidate[]
): Promise<Added> {
  const newcomers = await newcomersAmong(tx.db, conversationId, people);
  const [verified, waiting] = partition(newcomers, person => person.userId !== null);
  if (type === 'class') {
    await leaveFormerClasses(
      tx,
      member,
      newcomers.filter(person => person.role === 'student')
    );
    await addPlaces(
      tx,
      newcomers.map(person => ({
        ...person,
        conversationId,
        role: person.role === 'staff' ? 'admin' : 'member',
      }))
    );
  } else {
    const userIds = verified.map(person => person.userId!);
    await addMembers(tx, conversationId, userIds);
    await addPlaces(
      tx,
      waiting.map(person => ({ ...person, conversationId, role: 'member' }))
    );
    for (const chunk of chunksOf(userIds)) {
      await tx.db
        .deleteFrom('group_removals')
        .where('conversationId', '=', conversationId)
        .where('userId', 'in', chunk)
        .execute();
    }
  }
  return { joined: verified.length, placesHeld: waiting.length };
}

export async function addToGroup(
  tx: Tx,
  member: Member,
  group: Pick<GroupSummary, 'id' | 'type'>,
  additions: Additions
): Promise<Added> {
  if (group.type === 'class' && additions.classIds.length) {
    throw invalid('A whole class cannot be added to a class group.', 'classIds');
  }
  return admit(tx, member, group, await findCandidates(tx.db, member, additions));
}
