import type {
  ConversationKind,
  ConversationRole,
  GroupType,
  OrgKind,
} from '@campus/contract/conversations';
import type { MessageKind, MessageLink } from '@campus/contract/messages';
import type { Generated } from 'kysely';
import type { Flag } from '../db/values';

export interface MessageTables {
  /** A group is its conversation, and an organisation's channel has the organisation's id. */
  conversations: {
    id: string;
    schoolId: string;
    kind: ConversationKind;
    /** Empty for a direct conversation, which takes the other member's name. */
    title: string;
    groupType: GroupType | null;
    orgKind: OrgKind | null;
    joinCode: string | null;
    /** Keeps a pair's direct conversation, and a member's Services channel, unique. */
    lookupKey: string | null;
    /** Counted again at each change of membership, without the suspended. Channels leave it at 0. */
    memberCount: Generated<number>;
    lastSeq: Generated<number>;
    /** The last write that changed what every member sees. */
    revision: number;
    createdAt: number;
  };
  members: {
    conversationId: string;
    userId: string;
    role: ConversationRole;
    peerId: string | null;
    joinedSeq: number;
    readSeq: number;
    /** Tracked messages after this one wait for the member until seen. */
    awaitAfterSeq: number;
    pinned: Generated<Flag>;
    mutedUntil: number | null;
    joinedRevision: number;
    /** The last write that changed what this member alone sees. */
    revision: number;
  };
  messages: {
    id: string;
    conversationId: string;
    seq: number;
    kind: MessageKind;
    senderId: string | null;
    body: string;
    imageUrl: string | null;
    linkKind: MessageLink['kind'] | null;
    linkId: string | null;
    tracked: Flag;
    sentAt: number;
    deletedAt: number | null;
    pinnedAt: number | null;
    pinnedUntil: number | null;
    /** Counted again from `marks` at each receipt. */
    readCount: Generated<number>;
    recipientCount: Generated<number>;
    remindedAt: number | null;
    /** Changed since it was sent, so a sync must look for it beyond the latest page. */
    edited: Generated<Flag>;
    revision: number;
  };
  /** What one member has done with one message. Plain chat that is not pinned has none. */
  marks: {
    userId: string;
    conversationId: string;
    seq: number;
    /** Was in the group when this tracked message was sent, and so is part of its total. */
    recipient: Generated<Flag>;
    seenAt: number | null;
    kept: Generated<Flag>;
    dismissed: Generated<Flag>;
    remindedAt: number | null;
  };
  /** Reminders that may still have to be mailed, and when to try next. */
  reminder_mails: { messageId: string; userId: string; dueAt: number };
  /** Lets a sync tell a mark from before a restored backup. See `sync-mark.ts`. */
  server_starts: { revision: number; id: string };
}
