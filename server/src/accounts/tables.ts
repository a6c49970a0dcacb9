import type { AccountStatus } from '@campus/contract/accounts';
import type { MemberRole } from '@campus/contract/people';
import type { Generated } from 'kysely';
import type { Flag } from '../db/values';

export interface AccountTables {
  schools: {
    id: string;
    name: string;
    emailDomain: string;
    moderationOn: Generated<Flag>;
    isDemo: Generated<Flag>;
    createdAt: number;
  };
  users: {
    id: string;
    email: string;
    passwordHash: string;
    status: AccountStatus;
    createdAt: number;
    /** Null until verified. */
    schoolId: string | null;
    /** The roster address that the account verified with. A later roster edit leaves it alone. */
    schoolEmail: string | null;
    displayName: Generated<string>;
    role: Generated<MemberRole>;
    avatarUrl: string | null;
    isAdmin: Generated<Flag>;
    chatAlerts: Generated<Flag>;
    noticeAlerts: Generated<Flag>;
    reminderEmails: Generated<Flag>;
  };
  sessions: {
    /** The token's SHA-256. */
    id: string;
    userId: string;
    lastUsedAt: number;
  };
  /** Every code mailed in the last day. The old ones count towards the caps on restarts. */
  codes: {
    id: string;
    userId: string;
    purpose: 'verify' | 'reset';
    /** The roster entry that a `verify` code claims. */
    entryId: string | null;
    sentTo: string;
    codeHash: string;
    triesLeft: number;
    createdAt: number;
    /** Set once it is mailed, until it is used or replaced. */
    isCurrent: Generated<Flag>;
  };
}
