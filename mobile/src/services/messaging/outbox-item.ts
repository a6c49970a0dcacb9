import * as z from 'zod';
import { MESSAGE_KINDS, type OutgoingMessage } from '@campus/contract/messages';

export const outboxItem = z.object({
  id: z.string(),
  conversationId: z.string(),
  order: z.number(),
  kind: z.enum(MESSAGE_KINDS),
  body: z.string(),
  tracked: z.boolean(),
  pin: z.object({ until: z.number().optional() }).optional(),
  /** The image on this device, and its address once uploaded. */
  imageUri: z.string().optional(),
  imageUrl: z.string().optional(),
  /** By this device's clock. A retry starts it again. */
  queuedAt: z.number(),
  /** It has been emitted at least once, so the server may hold it. */
  emitted: z.boolean(),
  /** Why it will not be sent until the member retries. */
  failure: z.string().optional(),
});
export type OutboxItem = z.infer<typeof outboxItem>;

export function toOutgoing(item: OutboxItem): OutgoingMessage {
  const { id, conversationId, kind, body, imageUrl, tracked, pin } = item;
  return { id, conversationId, kind, body, imageUrl, tracked, pin };
}
