// Accounts as one member sees them.
import { ORG_KINDS } from '@campus/contract/conversations';
import type { Page } from '@campus/contract/http';
import type { MenuLink, Org, OrgSummary, RecommendedOrg } from '@campus/contract/orgs';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import type { Flag } from '../db/values';
import { matchesWords } from '../groups/name-search';
import { mapPage, readPage } from '../http/paging';
import { notFound } from '../http/refusal';
import { EVERYONE, peerCohorts } from './follower-counts';

const RECOMMENDED = 3;

const kindRanks = ORG_KINDS.map((kind, rank) => sql`when ${sql.lit(kind)} then ${sql.lit(rank)}`);
const KIND_RANK = sql`case orgs.kind ${sql.join(kindRanks, sql` `)} end`;

type SummaryRow = Omit<OrgSummary, 'following'> & { forced: Flag | null };

const followersIn = (cohorts: string[]): ReturnType<typeof sql<number>> =>
  cohorts.length
    ? sql`(select coalesce(sum(followers), 0) from follower_counts
        where cohort in (${sql.join(cohorts)}) and "orgId" = orgs.id)`
    : sql`0`;

const selectSummaries = (
  db: Db,
  member: Member
): SelectQueryBuilder<Tables, 'orgs' | 'follows' | 'org_roles', SummaryRow> =>
  db
    .selectFrom('orgs')
    .leftJoin('follows', join =>
      join.onRef('follows.orgId', '=', 'orgs.id').on('follows.userId', '=', member.id)
    )
    .leftJoin('org_roles', join =>
      join.onRef('org_roles.orgId', '=', 'orgs.id').on('org_roles.userId', '=', member.id)
    )
    .select(['orgs.id', 'orgs.name', 'kind', 'intro', 'color', 'forced', 'role as myRole'])
    .select(followersIn([EVERYONE]).as('followers'))
    .where('orgs.schoolId', '=', member.schoolId) as never;

const withFollowing = <Row extends SummaryRow>(row: Row): Row & { following: boolean } => ({
  ...row,
  following: row.forced !== null,
});

export async function listOrgs(
  db: Db,
  member: Member,
  { q = '', cursor, mine = false }: { q?: string; cursor?: string; mine?: boolean }
): Promise<Page<OrgSummary>> {
  const orgs = selectSummaries(db, member)
    .where(matchesWords('orgs.nameKey', q))

    .$if(mine, query => query.where('org_roles.role', 'is not', null));
  const page = await readPage(orgs, cursor, { numbers: [KIND_RANK], texts: ['orgs.nameKey'] });
  return mapPage(page, withFollowing);
}

export async function recommendOrgs(db: Db, member: Member): Promise<RecommendedOrg[]> {
  const studies = await db
    .selectFrom('roster_entries')
    .select(['grade', 'major'])
    .where('userId', '=', member.id)
    .executeTakeFirst();
  const { either, both } = peerCohorts(studies ?? { grade: null, major: null });
  const rows = await selectSummaries(db, member)
    .select(sql<number>`${followersIn(either)} - ${followersIn(both)}`.as('peers'))
    .where('follows.userId', 'is', null)
    .orderBy('peers', 'desc')
    .orderBy('followers', 'desc')
    .orderBy('nameKey')
    .limit(RECOMMENDED)
    .execute();
  return rows.map(withFollowing);
}

export async function requireOrg(db: Db, member: Member, orgId: string): Promise<Org> {
  const row = await selectSummaries(db, member)
    .leftJoin('roster_units as unit', 'unit.id', 'orgs.scope')
    .select(['bannerUrl', 'menuLinks', 'scope', 'forcing', 'unit.name as unitName'])
    .where('orgs.id', '=', orgId)
    .executeTakeFirst();
  if (!row) throw notFound('account');
  return {
    ...withFollowing(row),
    forced: row.forced === 1,
    forcing: row.forcing === 1,
    menuLinks: JSON.parse(row.menuLinks) as MenuLink[],
  };
}
