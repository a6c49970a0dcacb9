import type { ConversationRole } from '@campus/contract/conversations';
import type { MemberRole, Stage } from '@campus/contract/people';

export interface RosterTables {
  roster_entries: {
    id: string;
    schoolId: string;
    memberNo: string;
    realName: string;
    email: string;
    role: MemberRole;
    grade: number | null;
    major: string | null;
    stage: Stage | null;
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
