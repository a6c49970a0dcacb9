// A message, and the requests that act on one.
import * as z from 'zod';
import { id, idParams, instant, openEnum, optionalText } from './fields';
import { pageOf, pageQuery, route } from './http';
import { MEMBER_ROLES, person } from './people';
import { DAY, MINUTE } from './time';
import { uploadUrl } from './uploads';

export const MAX_BODY_LENGTH = 4000;
export const DELETE_WINDOW_MS = DAY;
export const REMINDER_INTERVAL_MS = 30 * MINUTE;
export const DEFAULT_PIN_MS = 7 * DAY;

export const MESSAGE_KINDS = ['chat', 'app'] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

const messageLink = z.object({
  kind: openEnum(['post', 'service', 'unknown'], 'unknown'),
  id: z.string(),
});
export type MessageLink = z.infer<typeof messageLink>;

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Its place in the conversation: 1, 2, 3 and so on, with no gaps. */
  seq: z.number(),
  /** Of two copies of a message, the one with the higher revision is the newer. */
  revision: z.number(),
  kind: openEnum(MESSAGE_KINDS, 'chat'),
  /** For an organisation's notice, the editor who wrote it. Absent in the Services channel. */
  senderId: z.string().optional(),
  /** For a notice, the name of its channel. */
  senderName: z.string(),
  senderRole: openEnum([...MEMBER_ROLES, 'organisation'], 'student'),
  senderAvatarUrl: z.string().optional(),
  /** Empty once deleted. */
  body: z.string(),
  imageUrl: z.string().optional(),
  link: messageLink.optional(),
  tracked: z.boolean(),
  sentAt: z.number(),
  deletedAt: z.number().optional(),
  /** Pinned for everyone. It stays here after `until` has passed, so compare with the clock. */
  pin: z.object({ at: z.number(), until: z.number() }).optional(),
  /** Present when tracked. Live for the sender and the group's owner and admins. */
  receipts: z
    .object({ read: z.number(), total: z.number(), remindedAt: z.number().optional() })
    .optional(),
});
export type Message = z.infer<typeof message>;

/** Without `until`, a pin lasts `DEFAULT_PIN_MS`. */
const pinRequest = z.object({ until: instant.optional() });

const messageContent = z.object({
  id,
  kind: z.enum(MESSAGE_KINDS, 'The kind must be "chat" or "app".').default('chat'),
  body: optionalText('A message', MAX_BODY_LENGTH).default(''),
  imageUrl: uploadUrl.nullish(),
  tracked: z.boolean('"tracked" must be true or false.').default(false),
  pin: pinRequest.nullish(),
});
export const outgoingMessage = messageContent.extend({ conversationId: id });
export type OutgoingMessage = z.output<typeof outgoingMessage>;

/** A sync at this revision or later includes the change. */
export const committed = z.object({ revision: z.number() });
export type Committed = z.infer<typeof committed>;

const recipient = person.extend({
  readAt: z.number().nullable(),
  remindedAt: z.number().nullable(),
});
export type Recipient = z.infer<typeof recipient>;

export const readDetail = z.object({
  message,
  read: z.array(recipient),
  unread: z.array(recipient),
  /** People who hold a place in the group but have not verified. They are not in the total. */
  unverified: z.number(),
  serverTime: z.number(),
});
export type ReadDetail = z.infer<typeof readDetail>;

export const ownMessage = message.extend({ conversationTitle: z.string() });
export type OwnMessage = z.infer<typeof ownMessage>;

const oneMessage = z.object({ message });

export const messageRoutes = {
  send: route({
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Send a message, as the socket event `message:send` does.',
    params: idParams,
    body: messageContent,
    reply: oneMessage,
  }),
  remove: route({
    method: 'DELETE',
    path: '/messages/:id',
    summary: "Delete one's own message within 24 hours, or a notice as its editor or school admin.",
    params: idParams,
    reply: oneMessage,
  }),
  markSeen: route({
    method: 'POST',
    path: '/messages/:id/seen',
    summary: 'Say that this message was on screen, as the socket event `message:read` does.',
    params: idParams,
    reply: committed,
  }),
  pin: route({
    method: 'PUT',
    path: '/messages/:id/pin',
    summary: "Pin a message for everyone, as a group's owner or admin or a channel's editor.",
    params: idParams,
    body: pinRequest,
    reply: committed,
  }),
  unpin: route({
    method: 'DELETE',
    path: '/messages/:id/pin',
    summary: 'End a pin for everyone.',
    params: idParams,
    reply: committed,
  }),
  dismissPin: route({
    method: 'POST',
    path: '/messages/:id/dismiss',
    summary: "Take a pin that one has seen off one's own shelf.",
    params: idParams,
    reply: committed,
  }),
  keep: route({
    method: 'PUT',
    path: '/messages/:id/keep',
    summary: 'Pin or unpin a notice or a tracked message for oneself.',
    params: idParams,
    body: z.object({ kept: z.boolean() }),
    reply: committed,
  }),
  readDetail: route({
    method: 'GET',
    path: '/messages/:id/receipts',
    summary: 'Who has and has not read a tracked message.',
    params: idParams,
    reply: readDetail,
  }),
  remind: route({
    method: 'POST',
    path: '/messages/:id/reminder',
    summary: 'Remind those who have not read it, as the socket event `reminder:send` does.',
    params: idParams,
    reply: oneMessage,
  }),
  mine: route({
    method: 'GET',
    path: '/me/messages',
    summary: "One's own messages, newest first.",
    query: pageQuery,
    reply: pageOf(ownMessage),
  }),
};
