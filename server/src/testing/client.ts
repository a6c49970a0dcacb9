// Calls a running server as a client would, over HTTP and Socket.IO.
import { randomUUID } from 'node:crypto';
import { routePath, type Route, type RouteInput, type RouteReply } from '@campus/contract/http';
import { messageRoutes, type Message, type OutgoingMessage } from '@campus/contract/messages';
import type { EventOutcome, ServerEvent, ServerEventName } from '@campus/contract/socket';
import { io, type Socket } from 'socket.io-client';
import { eventually } from './eventually';

type Input<R extends Route> = RouteInput<R> & { file?: Uint8Array };

export interface TestSocket {
  socket: Socket;
  /** Every payload of that event so far. */
  received<Name extends ServerEventName>(name: Name): ServerEvent<Name>[];
  waitFor<Name extends ServerEventName>(
    name: Name,
    matches?: (payload: ServerEvent<Name>) => boolean
  ): Promise<ServerEvent<Name>>;
  emit(name: string, payload: unknown): Promise<EventOutcome>;
}

export interface Client {
  /** The validated reply. Throws unless the status is 200. */
  call<R extends Route>(route: R, input?: Input<R>): Promise<RouteReply<R>>;
  /** The status and the body, whatever they are. */
  attempt(route: Route, input?: object): Promise<{ status: number; body: unknown }>;
  send(conversationId: string, body: string, more?: Partial<OutgoingMessage>): Promise<Message>;
  /** Rejects with the server's refusal. It never reconnects, so it ends with the server. */
  connect(): Promise<TestSocket>;
}

async function connect(url: string, token: string | undefined): Promise<TestSocket> {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const events: [string, unknown][] = [];
  socket.onAny((name: string, payload: unknown) => events.push([name, payload]));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject)
  );
  const received: TestSocket['received'] = name =>
    events.flatMap(([found, payload]) => (found === name ? [payload as never] : []));
  return {
    socket,
    received,
    waitFor: (name, matches = () => true) => eventually(name, () => received(name).find(matches)),
    emit: (name, payload) => socket.emitWithAck(name, payload),
  };
}

export function createClient(url: string, token?: string): Client {
  async function attempt(route: Route, input: object = {}): ReturnType<Client['attempt']> {
    const { params, query = {}, body, file } = input as Record<string, never>;
    const search = new URLSearchParams(
      Object.entries<string>(query).filter(([, value]) => value !== undefined)
    );
    const form = new FormData();
    if (file) form.set('file', new Blob([file]), 'file');
    const response = await fetch(`${url}/api${routePath(route, params)}?${search}`, {
      method: route.method,
      headers: {
        ...(token ? { authorization: `Bearer ${token}` } : {}),
        ...(body === undefined ? {} : { 'content-type': 'application/json' }),
      },
      body: file ? form : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const call: Client['call'] = async (route, input) => {
    const { status, body } = await attempt(route, input);
    if (status !== 200)
      throw new Error(`${route.method} ${route.path}: ${status} ${JSON.stringify(body)}`);
    return route.reply.parse(body) as never;
  };

  return {
    call,
    attempt,
    connect: () => connect(url, token),
    async send(id, body, more) {
      const input = { params: { id }, body: { id: randomUUID(), body, ...more } };
      return (await call(messageRoutes.send, input)).message;
    },
  };
}
