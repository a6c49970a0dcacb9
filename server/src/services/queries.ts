// Services as one member sees them.
import type { Page } from '@campus/contract/http';
import { tagsOf } from '@campus/contract/people';
import { scoreService } from '@campus/contract/service-score';
import type { Cohort, Recommendation, Service } from '@campus/contract/services';
import { orderBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import type { Flag } from '../db/values';
import { matchesWords } from '../groups/name-search';
import { mapPage, readPage } from '../http/paging';
import { notFound } from '../http/refusal';

const RECOMMENDED = 5;

type ServiceRow = Omit<Service, 'serviceTags' | 'targetTags' | 'useful'> & {
  serviceTags: string;
  targetTags: string;
  useful: Flag | null;
};

const selectServices = (
  db: Db,
  member: Member
): SelectQueryBuilder<Tables, 'services', ServiceRow> =>
  db
    .selectFrom('services')
    .select(['id', 'name', 'description', 'url', 'serviceTags', 'targetTags', 'dueAt'])
    .select(eb =>
      eb
        .selectFrom('service_feedback')
        .select('useful')
        .whereRef('serviceId', '=', 'services.id')
        .where('userId', '=', member.id)
        .as('useful')
    )
    .where('schoolId', '=', member.schoolId)
    .where('removedAt', 'is', null)
    .orderBy('services.nameKey')
    .orderBy('services.id');

const toService = (row: ServiceRow): Service => ({
  ...row,
  serviceTags: JSON.parse(row.serviceTags) as string[],
  targetTags: JSON.parse(row.targetTags) as string[],
  useful: row.useful === null ? null : row.useful === 1,
});

export async function requireService(db: Db, member: Member, id: string): Promise<Service> {
  const row = await selectServices(db, member).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('service');
  return toService(row);
}

export async function listServices(
  db: Db,
  member: Member,
  { tag, q, cursor }: { tag?: string; q: string; cursor?: string }
): Promise<Page<Service>> {
  const services = selectServices(db, member)
    .where(matchesWords('nameKey', q))

    .$if(tag !== undefined, query =>
      query.where('id', 'in', eb =>
        eb
          .selectFrom('service_tags')
          .select('serviceId')
          .where('tag', '=', tag ?? '')
      )
    );
  return mapPage(
    await readPage(services, cursor, { texts: ['services.nameKey', 'services.id'] }),
    toService
  );
}

export async function listServiceTags(db: Db, { schoolId }: Member): Promise<string[]> {
  const rows = await db
    .selectFrom('service_tags')
    .innerJoin('services', 'services.id', 'service_tags.serviceId')
    .select('tag')
    .where('schoolId', '=', schoolId)
    .where('removedAt', 'is', null)
    .groupBy('tag')
    .orderBy(eb => eb.fn.countAll(), 'desc')
    .orderBy('tag')
    .execute();
  return rows.map(row => row.tag);
}

export async function recommendServices(
  db: Db,
  member: Member,
  now: number
): Promise<Recommendation[]> {
  const entry = await db
    .selectFrom('roster_entries')
    .select(['grade', 'major', 'stage'])
    .where('userId', '=', member.id)
    .executeTakeFirst();
  const tags = entry ? tagsOf(entry) : [];
  const rows = await selectServices(db, member).execute();
  const scored = rows.map(toService).map(one => ({ ...one, ...scoreService(one, tags, now) }));
  const nextDue = ({ dueAt }: Service): number =>
    dueAt !== null && dueAt >= now ? dueAt : Infinity;
  // The rows come by name, and the sort keeps that order among equals.
  return orderBy(scored, ['score', nextDue], ['desc', 'asc']).slice(0, RECOMMENDED);
}

export async function listCohorts(db: Db, { schoolId }: Member): Promise<Cohort[]> {
  const rows = await db
    .selectFrom('roster_entries')
    .select(eb => ['grade', 'major', 'stage', eb.fn.countAll<number>().as('people')])
    .where('schoolId', '=', schoolId)
    .where('suspended', '=', 0)
    .groupBy(['grade', 'major', 'stage'])
    .execute();
  return rows.map(row => ({ tags: tagsOf(row), people: row.people }));
}
