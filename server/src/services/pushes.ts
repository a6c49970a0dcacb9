// The notice that a member gets, once, when a service's score for them first reaches the mark.
import { tagsOf } from '@campus/contract/people';
import { isDueSoon, PUSH_SCORE, scoreService } from '@campus/contract/service-score';
import { DAY } from '@campus/contract/time';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import { sendServicesNotices } from '../messages/notices';

export const NOTICES_PER_WRITE = 25;

interface Offer {
  id: string;
  name: string;
  targetTags: string[];
  dueAt: number | null;
}

interface Push {
  userId: string;
  service: Offer;
}

function noticeText({ name, dueAt }: Offer, now: number): string {
  if (dueAt === null || !isDueSoon(dueAt, now)) return `Recommended for you: ${name}`;
  if (dueAt - now <= DAY) return `${name} is due within a day`;
  const days = Math.round((dueAt - now) / DAY);
  return `${name} is due in ${days === 1 ? 'a day' : `${days} days`}`;
}

/** The notices that these members have earned and not had, in the order of their ids. */
export async function owedPushes(
  { db, now }: Tx,
  schoolId: string,
  userIds: string[],
  serviceId?: string
): Promise<Push[]> {
  if (!userIds.length) return [];
  const stored = await db
    .selectFrom('services')
    .select(['id', 'name', 'targetTags', 'dueAt'])
    .where(eb => (serviceId ? eb('id', '=', serviceId) : eb('schoolId', '=', schoolId)))
    .where('removedAt', 'is', null)
    .execute();
  if (!stored.length) return [];
  const services = stored.map(row => ({
    ...row,
    targetTags: JSON.parse(row.targetTags) as string[],
  }));
  const people = await db
    .selectFrom('roster_entries as entry')
    .innerJoin('users', 'users.id', 'entry.userId')
    .select(['users.id', 'users.schoolId', 'status', 'grade', 'major', 'stage'])
    .where('entry.userId', 'in', userIds)
    .orderBy('entry.userId')
    .execute();
  const pushed = await db
    .selectFrom('service_pushes')
    .selectAll()
    .where('userId', 'in', userIds)
    .$if(serviceId !== undefined, query => query.where('serviceId', '=', serviceId ?? ''))
    .execute();
  const feedback = await db
    .selectFrom('service_feedback')
    .selectAll()
    .where('userId', 'in', userIds)
    .execute();
  const had = new Set(pushed.map(row => row.userId + row.serviceId));
  const verdicts = new Map(feedback.map(row => [row.userId + row.serviceId, row.useful === 1]));

  return people
    .filter(person => person.status === 'verified' && person.schoolId === schoolId)
    .flatMap(person => {
      const tags = tagsOf(person);
      const isOwed = ({ id, targetTags, dueAt }: Offer): boolean =>
        !had.has(person.id + id) &&
        scoreService({ targetTags, dueAt, useful: verdicts.get(person.id + id) ?? null }, tags, now)
          .score >= PUSH_SCORE;
      return services.filter(isOwed).map(service => ({ userId: person.id, service }));
    });
}

export async function sendPushes(tx: Tx, schoolId: string, pushes: Push[]): Promise<void> {
  if (!pushes.length) return;
  await tx.db
    .insertInto('service_pushes')
    .values(pushes.map(({ userId, service }) => ({ userId, serviceId: service.id })))
    .execute();
  await sendServicesNotices(
    tx,
    schoolId,
    pushes.map(({ userId, service }) => ({
      userId,
      body: noticeText(service, tx.now),
      link: { kind: 'service', id: service.id },
    }))
  );
}

/**
 * Call it when members verify, are restored, or their tags change. What does not fit into this
 * write goes out from the backlog, within a minute.
 */
export async function pushRecommendations(
  tx: Tx,
  schoolId: string,
  userIds: string[]
): Promise<void> {
  const isBulk = userIds.length > NOTICES_PER_WRITE;
  const owed = isBulk ? [] : await owedPushes(tx, schoolId, userIds);
  await sendPushes(tx, schoolId, owed.slice(0, NOTICES_PER_WRITE));
  const later = new Set(isBulk ? userIds : owed.slice(NOTICES_PER_WRITE).map(push => push.userId));
  for (const chunk of chunksOf([...later])) {
    await tx.db
      .insertInto('push_backlog')
      .values(chunk.map(userId => ({ schoolId, userId })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
