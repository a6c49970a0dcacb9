// Socket.IO events. Connect with `auth: { token }`.
import * as z from 'zod';
import { seq } from './conversations';
import { id } from './fields';
import { committed, message, outgoingMessage } from './messages';

/** The message of a `connect_error` that no retry will fix. Any other is a passing fault. */
export const UNAUTHORISED = 'unauthorised';

export const clientEvents = {
  'message:send': outgoingMessage,
  'message:read': z.object({ messageId: id }),
  'reminder:send': z.object({ messageId: id }),
  'conversation:read': z.object({ conversationId: id, seq }),
};
export type ClientEventName = keyof typeof clientEvents;

/** Given to a client event's callback, if it has one. `status` is the one that REST would answer. */
export const eventOutcome = z.discriminatedUnion('ok', [
  committed.extend({ ok: z.literal(true) }),
  z.object({
    ok: z.literal(false),
    status: z.number(),
    reason: z.string(),
    retryAfterMs: z.number().optional(),
  }),
]);
export type EventOutcome = z.infer<typeof eventOutcome>;

/** Whether the same request may succeed later: a rate limit, or a fault on the server. */
export const isPassingFault = (status: number): boolean => status === 429 || status >= 500;

export const messageAck = z.discriminatedUnion('state', [
  z.object({ id: z.string(), state: z.literal('sent'), message }),
  z.object({ id: z.string(), state: z.literal('failed'), reason: z.string() }),
  z.object({
    id: z.string(),
    state: z.literal('queued'),
    reason: z.string(),
    retryAfterMs: z.number().optional(),
  }),
]);
export type MessageAck = z.infer<typeof messageAck>;

const inConversation = committed.extend({ conversationId: z.string() });
const aboutMessage = inConversation.extend({ messageId: z.string(), seq: z.number() });

export const serverEvents = {
  /** To every member's devices, the sender's included. */
  'message:new': message,
  'message:ack': messageAck,
  /** The message as it now stands, without its text and image. */
  'message:deleted': message,
  /** To the sender and the group's owner and admins. */
  'receipt:update': aboutMessage.extend({ read: z.number(), total: z.number() }),
  /** To my own devices: I saw a notice, a tracked message or a pin. */
  'message:seen': aboutMessage,
  /** To my own devices: my read position moved. */
  'conversation:position': inConversation.extend({ readSeq: z.number() }),
  /**
   * A pin, reminder, setting, name or membership changed, or I joined. Sync at a random moment
   * within `spreadMs`, so that a large audience does not ask all at once.
   */
  'conversation:changed': inConversation.extend({ spreadMs: z.number() }),
  'conversation:removed': inConversation,
  /** My profile or rights changed: read `/me` again. */
  'account:changed': committed,
};
export type ServerEventName = keyof typeof serverEvents;
export type ServerEvent<Name extends ServerEventName> = z.infer<(typeof serverEvents)[Name]>;
