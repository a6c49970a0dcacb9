// The rules for a member's send. Sends that wait for the same commit are checked and stored as a set.
import type { Message, OutgoingMessage } from '@campus/contract/messages';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import { inBatches } from '../db/batches';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { forbidden, invalid, notFound, Refusal } from '../http/refusal';
import { attachUploads } from '../uploads/uses';
import { requireManager } from './access';
import { appendMessages, type NewMessage } from './append';
import { selectMessages, toMessage } from './message-rows';
import { pinEnd } from './pins';
import { readStandings, type MemberRequest, type Standing } from './standings';

type Send = MemberRequest & { outgoing: OutgoingMessage };

async function prepare(
  tx: Tx,
  { member, outgoing }: Send,
  standing: Standing
): Promise<NewMessage> {
  const { id, conversationId, kind, body, imageUrl = null, tracked, pin } = outgoing;
  if (standing.kind === 'channel') {
    requireManager(standing, 'send to its channel');
    if (kind !== 'app') throw invalid('A channel holds only notices, of kind "app".', 'kind');
  } else if (kind === 'app') {
    throw forbidden('Only an organisation account or a service can send an app message.');
  }
  if (tracked) {
    if (standing.kind !== 'group') throw invalid('Only a group message can be tracked.', 'tracked');
    requireManager(standing, 'track reading');
  }
  if (pin) requireManager(standing, 'pin a message for everyone');
  if (!body && !imageUrl) throw invalid('A message needs text or an image.', 'body');
  const pinnedUntil = pin ? pinEnd(pin.until, tx.now) : null;
  // Last, because it writes: nothing may refuse this message afterwards.
  if (imageUrl) await attachUploads(tx, member, { kind: 'message', targetId: id }, [imageUrl]);
  return {
    sender: standing,
    content: {
      id,
      conversationId,
      kind,
      body,
      imageUrl,
      pinnedUntil,
      senderId: member.id,
      tracked: flag(tracked),
    },
  };
}

async function storeSends(tx: Tx, sends: Send[]): Promise<(Message | Refusal)[]> {
  const ids = sends.map(send => send.outgoing.id);
  const earlier = await selectMessages(tx.db).where('messages.id', 'in', ids).execute();
  const stored = new Map(earlier.map(row => [row.id, toMessage(row)]));
  const standingOf = await readStandings(tx.db, sends);
  const accepted = new Map<string, NewMessage>();
  const refusals = new Map<Send, Refusal>();

  for (const send of sends) {
    const { id } = send.outgoing;
    if (stored.has(id) || accepted.has(id)) continue;
    try {
      const standing = standingOf(send);
      if (!standing) throw notFound('conversation');
      accepted.set(id, await prepare(tx, send, standing));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.set(send, error);
    }
  }
  for (const message of await appendMessages(tx, [...accepted.values()])) {
    stored.set(message.id, message);
  }

  return sends.map(send => {
    const message = stored.get(send.outgoing.id);
    const isOwn =
      message?.senderId === send.member.id && message.conversationId === send.conversationId;
    return (
      refusals.get(send) ?? (isOwn ? message : new Refusal(409, 'Another message has that id.'))
    );
  });
}

const storeSend = inBatches({ queue: 'writeFirst', store: storeSends });

/** Resolves once the message is on disk. Repeating one's own id returns the stored message. */
export async function sendMessage(
  ctx: Context,
  member: Member,
  outgoing: OutgoingMessage
): Promise<Message> {
  await ctx.limits.consume(
    { what: 'messages', max: ctx.settings.SEND_RATE_LIMIT, perMinutes: 1 },
    member.id
  );
  return storeSend(ctx, { member, conversationId: outgoing.conversationId, outgoing });
}
