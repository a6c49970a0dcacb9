// Stands between an engine and its server, to lose, hold back or rewrite what passes.
import { EventEmitter } from 'node:events';
import { ApiError } from '@/lib/api-error';
import { readReply } from '@/services/create-call';
import type { ChatSocket, Transport } from '../../ports';

export class Network implements Transport {
  up = true;
  isLosing = false;
  /** Every event that left, and the path of every request. */
  readonly emitted: { event: string; payload: any }[] = [];
  readonly requested: string[] = [];
  /** Return undefined to lose the event. */
  onEvent = (_event: string, payload: any): unknown => payload;
  /** Return false to keep the event from the server. */
  onEmit = (
    _event: string,
    _payload: any,
    _answer: (event: string, payload: unknown) => void,
    _acknowledge?: any
  ) => true;
  /** Runs once the server has answered. It can wait, throw or change the reply. */
  onReply = (_path: string, reply: any): unknown => reply;
  private readonly hangUps = new Set<() => void>();

  constructor(public server: Transport) {}

  call: Transport['call'] = async (route, ...input) => {
    if (!this.up) throw ApiError.network();
    this.requested.push(route.path);
    const answer = await this.server.call(route, ...input);
    const reply = readReply(route, await this.onReply(route.path, answer));
    if (!this.up) throw ApiError.network();
    return reply as never;
  };

  openSocket(): ChatSocket {
    const client = new EventEmitter();
    if (!this.up) {
      setImmediate(() => client.emit('connect_error', new Error('no route')));
      return { on: (event, listener) => client.on(event, listener), emit() {}, disconnect() {} };
    }
    const socket = this.server.openSocket();
    const disconnect = () => {
      this.hangUps.delete(hangUp);
      socket.disconnect();
    };
    const hangUp = () => client.emit('disconnect');
    this.hangUps.add(hangUp);
    return {
      disconnect,
      on: (event, listener) => {
        client.on(event, listener);
        socket.on(event, payload => {
          const passed = this.onEvent(event, payload ?? null);
          if (passed !== undefined) listener(passed);
        });
      },
      emit: (event, ...args) => {
        this.emitted.push({ event, payload: args[0] });
        const answer = (name: string, payload: unknown) => void client.emit(name, payload);
        if (this.onEmit(event, args[0], answer, args[1])) socket.emit(event, ...args);
      },
    };
  }

  cut() {
    this.up = false;
    for (const hangUp of [...this.hangUps]) hangUp();
  }

  /** Loses these events, or with `*` every one, until the returned function is called. */
  lose(...events: string[]) {
    this.isLosing = events.length > 0;
    const isLost = (event: string) => events.includes(event) || events.includes('*');
    this.onEvent = (event, payload) => (isLost(event) ? undefined : payload);
    return () => void this.lose();
  }

  /** Holds back the next reply to a path. `answered` resolves once the server has made it. */
  holdReply(path: string) {
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    const answered = new Promise<void>(resolve => {
      this.onReply = async (replied, reply) => {
        if (replied !== path) return reply;
        this.onReply = (_, later) => later;
        resolve();
        await released;
        return reply;
      };
    });
    return { answered, release };
  }

  sent(event: string) {
    return this.emitted.filter(it => it.event === event).map(it => it.payload);
  }
}
