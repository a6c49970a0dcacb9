// Sends the same events to many sockets. Socket.IO's broadcast costs a system call per event and
// socket, all in one task. Here events are framed once and written in short slices, and whatever
// has gathered for a socket by its turn leaves in one write. On the wire they are ordinary events.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Socket } from 'socket.io';
import * as ws from 'ws';

export type LiveEvent = [name: string, payload: unknown];

/** Each socket gets its events in the order of these calls. */
export interface Outlet {
  send(sockets: Socket[], events: LiveEvent[]): void;
  /** Takes no turn, for an answer that the client is waiting for. */
  sendNow(socket: Socket, event: LiveEvent): void;
  /** Resolves once all that is committed has been written. */
  finish(): Promise<void>;
}

/** A client this far behind has stopped reading. It catches up by sync when it connects again. */
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const MAX_UNSENT_PACKETS = 1000;
/** More sockets than this queue apart, so that chat never waits behind a school-wide notice. */
const CROWD = 1000;
const MIN_SLICE_MS = 2;
/** A slice lasts this share of the time since the last one, so that other work cannot starve it. */
const SHARE = 1 / 3;

// `ws` exports its framing, but its type declarations leave it out.
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };
const TEXT_FRAME = { opcode: 1, fin: true, mask: false, rsv1: false, readOnly: false };
const EVENT_PACKET = '42';

const frame = (event: LiveEvent): Buffer[] =>
  Sender.frame(Buffer.from(EVENT_PACKET + JSON.stringify(event)), TEXT_FRAME);

/** Such a client, which the app never is, has left the TCP stream of its first request. */
const beganByPolling = ({ conn }: Socket): boolean =>
  conn.upgraded || conn.transport.name !== 'websocket';

const emittedSinceDrain = new WeakMap<Socket, number>();

function emitEach(socket: Socket, events: LiveEvent[]): void {
  const waiting = emittedSinceDrain.get(socket) ?? 0;
  if (waiting > MAX_UNSENT_PACKETS) return void socket.conn.close(true);
  if (!waiting) socket.conn.once('drain', () => emittedSinceDrain.delete(socket));
  emittedSinceDrain.set(socket, waiting + events.length);
  for (const event of events) socket.emit(...event);
}

export function createOutlet(): Outlet {
  const unsent = new Map<Socket, Buffer[]>();
  const [usual, crowd] = [new Set<Socket>(), new Set<Socket>()];
  let waitingSince: number | undefined;

  function gather(sockets: Socket[], events: LiveEvent[], queue?: Set<Socket>): void {
    let frames: Buffer | undefined;
    for (const socket of sockets) {
      if (beganByPolling(socket)) {
        emitEach(socket, events);
        continue;
      }
      frames ??= Buffer.concat(events.flatMap(frame));
      if (!unsent.get(socket)?.push(frames)) unsent.set(socket, [frames]);
      queue?.add(socket);
    }
  }

  function flush(socket: Socket): void {
    const frames = unsent.get(socket);
    unsent.delete(socket);
    const stream = socket.request.socket;
    if (!frames || !socket.connected || !stream.writable) return;
    if (stream.writableLength > MAX_UNSENT_BYTES) return void stream.destroy();
    // Joined by the system call, not copied, so that stalled clients all hold the same buffers.
    stream.cork();
    for (const bytes of frames) stream.write(bytes);
    stream.uncork();
  }

  function writeSlice(): void {
    const sliceMs = Math.max(MIN_SLICE_MS, (performance.now() - waitingSince!) * SHARE);
    for (const queue of [usual, crowd]) {
      const deadline = performance.now() + sliceMs;
      for (const socket of queue) {
        queue.delete(socket);
        flush(socket);
        if (performance.now() > deadline) break;
      }
    }
    waitingSince = undefined;
    planSlice();
  }

  function planSlice(): void {
    if (waitingSince !== undefined || !(usual.size + crowd.size)) return;
    waitingSince = performance.now();
    setImmediate(writeSlice);
  }

  return {
    send(sockets, events) {
      gather(sockets, events, sockets.length > CROWD ? crowd : usual);
      planSlice();
    },
    sendNow(socket, event) {
      gather([socket], [event]);
      flush(socket);
    },
    async finish() {
      await nextTurn();
      for (const socket of unsent.keys()) flush(socket);
    },
  };
}
