import type { OrgKind } from '@campus/contract/conversations';
import type { OrgRole } from '@campus/contract/orgs';
import type { Generated } from 'kysely';
import type { Flag } from '../db/values';

export interface OrgTables {
  orgs: {
    /** Also the id of its channel. */
    id: string;
    schoolId: string;
    kind: OrgKind;
    name: string;
    /** The name without case or Unicode form, for order, search and uniqueness. */
    nameKey: string;
    intro: Generated<string>;
    color: string;
    bannerUrl: string | null;
    /** JSON. */
    menuLinks: Generated<string>;
    /** `NO_SCOPE`, `WHOLE_SCHOOL` or a roster unit's id. A school admin sets it. */
    scope: string;
    /** The owner's switch: whether the people in the scope are made to follow. */
    forcing: Generated<Flag>;
    /** While a changed scope is being applied, the id of the last member done. */
    sweepAfter: string | null;
  };
  org_roles: { orgId: string; userId: string; role: OrgRole };
  /** Written by `settleFollows` alone. A row lasts while it is forced or chosen, or with a role. */
  follows: {
    userId: string;
    orgId: string;
    forced: Flag;
    chosen: Flag;
    /** Is an `admin` of the channel. */
    publishes: Flag;
    /** JSON: the rows of `follower_counts` that count this follow. */
    cohorts: string;
  };
  follower_counts: { cohort: string; orgId: string; followers: number };
}
