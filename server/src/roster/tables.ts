import type { ConversationRole } from '@campus/contract/conversations';
import type { MemberRole, Stage } from '@campus/contract/people';
import type { Generated } from 'kysely';
import type { Flag } from '../db/values';

export interface RosterTables {
  roster_entries: {
    id: string;
    schoolId: string;
    /** In capitals, as the contract's `memberNo` field writes it. */
    memberNo: string;
    realName: string;
    email: string;
    role: MemberRole;
    grade: number | null;
    major: string | null;
    stage: Stage | null;
    /** Nobody can verify with a suspended entry, and its account is suspended with it. */
    suspended: Generated<Flag>;
    /** Suspended for being missing from a whole roster, which a file that lists it undoes. */
    leftRoster: Generated<Flag>;
    /** Whoever verifies with this entry becomes a school admin. */
    makesAdmin: Generated<Flag>;
    /** The account that verified with this entry. */
    userId: string | null;
  };
  /** The colleges, departments and other bodies that the roster's `orgs` column names. */
  roster_units: { id: string; schoolId: string; name: string };
  roster_entry_units: { entryId: string; unitId: string };
  /**
   * In a class group these rows are the roster's `class` column, and they last. In any other group
   * a row holds a place for someone who has not verified, and ends when they join.
   */
  group_places: { conversationId: string; entryId: string; role: ConversationRole };
}
