// Answers a socket's events in order, with the rules that REST calls. A send waits only for earlier
// sends, since a read mark may be far back in the queue of writes.
import type { Committed } from '@campus/contract/messages';
import {
  clientEvents,
  isPassingFault,
  type ClientEventName,
  type EventOutcome,
  type MessageAck,
} from '@campus/contract/socket';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import { asRefusal } from '../http/errors';
import type { RateLimit } from '../http/rate-limits';
import { Refusal } from '../http/refusal';
import { moveReadPosition } from '../messages/positions';
import { markSeen } from '../messages/receipts';
import { sendReminder } from '../messages/reminders';
import { sendMessage } from '../messages/send';
import type { MemberSocket } from './hub';
import type { Outlet } from './outlet';

const MAX_UNANSWERED = 2000;
const MAX_UNANSWERED_CHARACTERS = 32_000_000;
const READS: RateLimit = { what: 'read marks', max: 6000, perMinutes: 1 };

interface Caller {
  member: Member;
  acknowledge(ack: MessageAck): void;
}

type Handler = (ctx: Context, caller: Caller, payload: unknown) => Promise<Committed>;

const handlers: Record<ClientEventName, Handler> = {
  async 'message:send'(ctx, { member, acknowledge }, payload) {
    const outgoing = clientEvents['message:send'].parse(payload);
    const message = await sendMessage(ctx, member, outgoing);
    acknowledge({ id: message.id, state: 'sent', message });
    return message;
  },
  async 'message:read'(ctx, { member }, payload) {
    const { messageId } = clientEvents['message:read'].parse(payload);
    await ctx.limits.consume(READS, member.id);
    return markSeen(ctx, { member, messageId });
  },
  async 'conversation:read'(ctx, { member }, payload) {
    const { conversationId, seq } = clientEvents['conversation:read'].parse(payload);
    await ctx.limits.consume(READS, member.id);
    return moveReadPosition(ctx, { member, conversationId, seq });
  },
  async 'reminder:send'(ctx, { member }, payload) {
    return sendReminder(ctx, member, clientEvents['reminder:send'].parse(payload).messageId);
  },
};

function refusalAck(payload: unknown, { status, message: reason, details }: Refusal): MessageAck {
  const given = (payload as { id?: unknown } | null | undefined)?.id;
  const id = typeof given === 'string' ? given.slice(0, 100) : '';
  return isPassingFault(status)
    ? { id, state: 'queued', reason, retryAfterMs: details.retryAfterMs }
    : { id, state: 'failed', reason };
}

export interface EventAnswerer {
  listen(socket: MemberSocket): void;
  /** Takes no more events, and resolves once those under way are answered. */
  finish(): Promise<unknown>;
}

export function answerEvents(ctx: Context, outlet: Outlet): EventAnswerer {
  const underWay = new Set<Promise<void>>();
  let finishing = false;

  async function answer(
    socket: MemberSocket,
    name: string,
    payload: unknown
  ): Promise<EventOutcome> {
    const caller: Caller = {
      member: socket.data.member,
      acknowledge: ack => outlet.sendNow(socket, ['message:ack', ack]),
    };
    try {
      if (finishing) throw new Refusal(503, 'The server is restarting.');
      if (!Object.hasOwn(handlers, name)) throw new Refusal(404, 'There is no such event.');
      const { revision } = await handlers[name as ClientEventName](ctx, caller, payload);
      return { ok: true, revision };
    } catch (error) {
      const refusal = asRefusal(error, ctx.log);
      if (name === 'message:send') caller.acknowledge(refusalAck(payload, refusal));
      const { status, message: reason, details } = refusal;
      return { ok: false, status, reason, retryAfterMs: details.retryAfterMs };
    }
  }

  return {
    listen(socket) {
      let lastSend = Promise.resolve();
      let allEarlier = lastSend;
      let unanswered = 0;
      let characters = 0;
      socket.conn.on('data', (frame: string) => {
        if ((characters += frame.length) > MAX_UNANSWERED_CHARACTERS) socket.conn.close();
      });
      socket.onAny((name: string, ...args: unknown[]) => {
        if (++unanswered > MAX_UNANSWERED) return void socket.conn.close();
        const callback = args.find(argument => typeof argument === 'function');
        const isSend = name === 'message:send';
        const turn = (isSend ? lastSend : allEarlier).then(async () => {
          // What a closed socket left waiting must not overtake its owner's next connection.
          if (socket.connected) {
            const outcome = await answer(socket, name, args[0]);
            callback?.(outcome);
          }
          if (--unanswered === 0) characters = 0;
          underWay.delete(turn);
        });
        underWay.add(turn);
        if (isSend) lastSend = turn;
        allEarlier = allEarlier.then(() => turn);
      });
    },
    finish() {
      finishing = true;
      return Promise.all(underWay);
    },
  };
}
