// Accepts Socket.IO connections from verified members.
import { UNAUTHORISED } from '@campus/contract/socket';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { WebSocketServer, type ServerOptions } from 'ws';
import { requireMember, requireSession } from '../accounts/sessions';
import type { Context } from '../context';
import { asRefusal } from '../http/errors';
import type { Turnstile } from '../http/turnstile';
import { conversationIdsOf } from '../messages/membership';
import { answerEvents } from './events';
import { createHub, type MemberServer } from './hub';
import { createOutlet } from './outlet';

/** A phone that is out of signal never answers a close, and would hold up a restart for 30 s. */
class PromptlyClosing extends WebSocketServer {
  constructor(options: ServerOptions) {
    super({ ...options, closeTimeout: 2000 } as ServerOptions);
  }
}

export async function attachSockets(
  app: FastifyInstance,
  ctx: Context,
  awaitTurn: Turnstile
): Promise<void> {
  const io: MemberServer = new Server(app.server, {
    serveClient: false,
    wsEngine: PromptlyClosing,
  });
  const outlet = createOutlet();
  const hub = createHub(io, outlet);
  const events = answerEvents(ctx, outlet);
  await ctx.followChanges(hub.deliver);

  io.use(async (socket, next) => {
    await awaitTurn();
    if (socket.conn.readyState !== 'open') return next(new Error('The client has left.'));
    try {
      const accessChanges = hub.accessChanges();
      const session = await requireSession(ctx, socket.handshake.auth.token);
      const member = requireMember(session);
      const conversationIds = await conversationIdsOf(ctx.db, member.id);
      socket.data = { member, sessionId: session.id, conversationIds, accessChanges };
      next();
    } catch (error) {
      const { status, message } = asRefusal(error, ctx.log);
      const refused = new Error(status < 500 ? UNAUTHORISED : message);
      next(Object.assign(refused, { data: { status, message } }));
    }
  });

  io.on('connection', socket => {
    if (!hub.admit(socket)) return void socket.conn.close();
    const userId = socket.data.member.id;
    ctx.cluster.setConnected(userId, true);
    socket.on('disconnect', () => ctx.cluster.setConnected(userId, hub.isConnected(userId)));
    events.listen(socket);
  });

  app.addHook('preClose', async () => {
    await events.finish();
    await outlet.finish();
    // Closing the transport, unlike a disconnect packet, makes clients reconnect by themselves.
    io.engine.close();
  });
}
