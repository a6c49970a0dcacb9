// A conversation as one member sees it, and the requests that read or catch up on it.
import * as z from 'zod';
import { id, idParams, instant, openEnum } from './fields';
import { pageOf, pageQuery, route } from './http';
import { committed, message } from './messages';

export const CONVERSATION_KINDS = ['direct', 'group', 'channel'] as const;
export type ConversationKind = (typeof CONVERSATION_KINDS)[number];

export const GROUP_TYPES = ['class', 'office', 'course', 'custom'] as const;
export type GroupType = (typeof GROUP_TYPES)[number];

export const ORG_KINDS = ['department', 'college', 'club', 'company'] as const;
export type OrgKind = (typeof ORG_KINDS)[number];

/** In a channel, the organisation's owners and editors are `admin`. */
export const CONVERSATION_ROLES = ['owner', 'admin', 'member'] as const;
export type ConversationRole = (typeof CONVERSATION_ROLES)[number];

export const MAX_GROUP_MEMBERS = 2000;
export const HISTORY_PAGE_SIZE = 50;
export const MUTED_FOREVER = Date.UTC(2200, 0);

/** A message that may belong on the shelf: tracked and unseen, pinned for all, or kept by me. */
export const highlight = z.object({
  message,
  seen: z.boolean(),
  /** Tracked and unseen, and so part of my unread count. */
  awaited: z.boolean(),
  /** I pinned it for myself. */
  kept: z.boolean(),
  /** I took its present pin off my shelf. */
  dismissed: z.boolean(),
  /** When the sender last reminded me of it. */
  remindedAt: z.number().nullable(),
});
export type Highlight = z.infer<typeof highlight>;

export const conversation = z.object({
  id: z.string(),
  kind: openEnum(CONVERSATION_KINDS, 'group'),
  title: z.string(),
  /** The server's revision when this was read. It holds every event up to that revision. */
  revision: z.number(),
  createdAt: z.number(),
  /** The other member of a direct conversation. */
  peer: z.object({ id: z.string(), avatarUrl: z.string().nullable() }).nullable(),
  groupType: openEnum(GROUP_TYPES, 'custom').nullable(),
  /** A channel with no organisation is the member's Services channel. */
  org: z.object({ id: z.string(), kind: openEnum(ORG_KINDS, 'department') }).nullable(),
  memberCount: z.number(),
  role: openEnum(CONVERSATION_ROLES, 'member'),
  pinned: z.boolean(),
  mutedUntil: z.number().nullable(),
  lastSeq: z.number(),
  /** The last message when I joined. Those up to it were never unread chat for me. */
  joinedSeq: z.number(),
  /** My read position. In a channel only "Mark notices as read" moves it. */
  readSeq: z.number(),
  /**
   * Messages after `readSeq` that are not unread plain chat or unread notices: my own, deleted
   * and tracked ones, and notices that I have seen.
   */
  uncounted: z.array(z.number()),
  /** `countAfterPosition` plus the awaited highlights. */
  unread: z.number(),
  highlights: z.array(highlight),
  lastMessage: message.nullable(),
});
export type Conversation = z.infer<typeof conversation>;

/**
 * Unread plain chat, or in a channel unread notices. Each input only ever grows, so events can be
 * applied twice or out of order and the count is still exact.
 */
export const countAfterPosition = ({
  lastSeq,
  readSeq,
  uncounted,
}: Pick<Conversation, 'lastSeq' | 'readSeq' | 'uncounted'>): number =>
  Math.max(0, lastSeq - readSeq - uncounted.filter(seq => seq > readSeq && seq <= lastSeq).length);

export const syncReply = z.object({
  /** Pass it to the next sync. */
  mark: z.string(),
  revision: z.number(),
  /** No mark was given, or it cannot be honoured: drop everything cached and start from this. */
  full: z.boolean(),
  serverTime: z.number(),
  /** Every conversation that I am in. Any other has ended for me. */
  conversationIds: z.array(z.string()),
  /** Those that changed since the mark. */
  conversations: z.array(conversation),
  /** Their latest new messages, and older ones that were deleted, pinned or read since the mark. */
  messages: z.array(message),
});
export type SyncReply = z.infer<typeof syncReply>;

export const seq = z
  .int('A message number is a whole number.')
  .min(0, 'A message number cannot be negative.')
  .max(2 ** 31 - 1, 'That message number is too large.');
const seqInQuery = z.coerce.number<number>('A message number is a whole number.').pipe(seq);

export const conversationRoutes = {
  list: route({
    method: 'GET',
    path: '/conversations',
    summary: 'My conversations with their counts, the most recently active first.',
    reply: z.object({ conversations: z.array(conversation) }),
  }),
  sync: route({
    method: 'GET',
    path: '/sync',
    summary: 'What changed since a mark.',
    query: z.object({
      mark: z.string().max(100).optional(),
      /** The highest revision heard live since that mark. A restored backup may have lost it. */
      heard: z.coerce.number<number>().optional(),
    }),
    reply: syncReply,
  }),
  openDirect: route({
    method: 'POST',
    path: '/conversations/direct',
    summary: 'Find or start the direct conversation with a member of my school.',
    body: z.object({ userId: id }),
    reply: z.object({ conversation }),
  }),
  history: route({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'A page of messages, oldest first: the latest, or those before or after a number.',
    params: idParams,
    query: z
      .object({
        before: seqInQuery.optional(),
        after: seqInQuery.optional(),
        limit: z.coerce
          .number<number>()
          .int()
          .min(1, 'A page holds at least 1 message.')
          .max(200, 'A page holds at most 200 messages.')
          .default(HISTORY_PAGE_SIZE),
      })
      .refine(
        ({ before, after }) => before === undefined || after === undefined,
        'Give "before" or "after", not both.'
      ),
    reply: z.object({ messages: z.array(message), lastSeq: z.number() }),
  }),
  trackedAndPinned: route({
    method: 'GET',
    path: '/conversations/:id/tracked-and-pinned',
    summary: 'Its tracked messages and live pins, newest first.',
    params: idParams,
    query: pageQuery,
    reply: pageOf(message),
  }),
  markRead: route({
    method: 'PUT',
    path: '/conversations/:id/position',
    summary: 'Move my read position forward, as the socket event `conversation:read` does.',
    params: idParams,
    body: z.object({ seq }),
    reply: committed,
  }),
  configure: route({
    method: 'PATCH',
    path: '/conversations/:id',
    summary: 'Pin or mute a conversation for myself.',
    params: idParams,
    body: z.object({ pinned: z.boolean().optional(), mutedUntil: instant.nullish() }),
    reply: committed,
  }),
  reach: route({
    method: 'GET',
    path: '/conversations/:id/reach',
    summary: 'How many other people a message from its owner, admin or editor will reach.',
    params: idParams,
    reply: z.object({ people: z.number() }),
  }),
};
