import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import type { Context } from '../context';
import type { Serve } from '../http/api';
import { notFound } from '../http/refusal';
import { requireManager, requireMembership } from './access';
import { deleteMessage } from './deletion';
import { openDirect } from './direct';
import { readHistory, readOwnMessages, readTrackedAndPinned } from './history';
import { readInbox } from './inbox';
import { countAudience } from './membership';
import { dismissPin, keepForSelf, pinForEveryone, unpinForEveryone } from './pins';
import { moveReadPosition } from './positions';
import { configureConversation } from './preferences';
import { markSeen, readDetailOf } from './receipts';
import { sendReminder } from './reminders';
import { sendMessage } from './send';
import { readSync } from './sync';

function serveConversations(serve: Serve, ctx: Context): void {
  const { db, write, snapshot, clock } = ctx;
  serve(conversationRoutes.list, ({ member }) =>
    snapshot(state => readInbox(state, { userId: member.id, since: 0 }, clock.now()))
  );
  serve(conversationRoutes.sync, ({ member, query }) =>
    snapshot(state => readSync(state, member.id, query, clock.now()))
  );
  serve(conversationRoutes.openDirect, async ({ member, body }) => {
    const conversationId = await write(tx => openDirect(tx, member, body.userId));
    const scope = { userId: member.id, since: 0, conversationId };
    const [conversation] = (await snapshot(state => readInbox(state, scope, clock.now())))
      .conversations;
    if (!conversation) throw notFound('conversation');
    return { conversation };
  });
  serve(conversationRoutes.history, ({ member, params, query }) =>
    readHistory(db, member, params.id, query)
  );
  serve(conversationRoutes.trackedAndPinned, ({ member, params, query }) =>
    readTrackedAndPinned(db, member, params.id, query.cursor, clock.now())
  );
  serve(conversationRoutes.markRead, ({ member, params, body }) =>
    moveReadPosition(ctx, { member, conversationId: params.id, seq: body.seq })
  );
  serve(conversationRoutes.configure, ({ member, params, body }) =>
    write(tx => configureConversation(tx, member, params.id, body))
  );
  serve(conversationRoutes.reach, async ({ member, params }) => {
    requireManager(await requireMembership(db, member, params.id), 'see its reach');
    return { people: await countAudience(db, params.id, member.id) };
  });
}

export function serveMessages(serve: Serve, ctx: Context): void {
  const { db, write, snapshot, clock } = ctx;
  serveConversations(serve, ctx);
  serve(messageRoutes.send, async ({ member, params, body }) => ({
    message: await sendMessage(ctx, member, { ...body, conversationId: params.id }),
  }));
  serve(messageRoutes.remove, async ({ member, params }) => ({
    message: await deleteMessage(ctx, member, params.id),
  }));
  serve(messageRoutes.remind, async ({ member, params }) => ({
    message: await sendReminder(ctx, member, params.id),
  }));
  serve(messageRoutes.markSeen, ({ member, params }) =>
    markSeen(ctx, { member, messageId: params.id })
  );
  serve(messageRoutes.pin, ({ member, params, body }) =>
    write(tx => pinForEveryone(tx, member, params.id, body.until))
  );
  serve(messageRoutes.unpin, ({ member, params }) =>
    write(tx => unpinForEveryone(tx, member, params.id))
  );
  serve(messageRoutes.dismissPin, ({ member, params }) =>
    write(tx => dismissPin(tx, member, params.id))
  );
  serve(messageRoutes.keep, ({ member, params, body }) =>
    write(tx => keepForSelf(tx, member, params.id, body.kept))
  );
  serve(messageRoutes.readDetail, ({ member, params }) =>
    snapshot(state => readDetailOf(state, member, params.id, clock.now()))
  );
  serve(messageRoutes.mine, ({ member, query }) => readOwnMessages(db, member, query.cursor));
}
