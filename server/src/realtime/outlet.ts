// Sends the same events to many sockets. Socket.IO's broadcast costs a system call per event and
// socket, which was most of the server's CPU. Here the events are framed once, and each socket
// gets them in one write. On the wire they are ordinary Socket.IO events.
import type { Socket } from 'socket.io';
import * as ws from 'ws';

export type LiveEvent = [name: string, payload: unknown];

/** A client this far behind has stopped reading. It catches up by sync when it connects again. */
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

// `ws` exports its framing, but its type declarations leave it out.
const { Sender } = ws as unknown as { Sender: { frame(data: Buffer, options: object): Buffer[] } };
const TEXT_FRAME = { opcode: 1, fin: true, mask: false, rsv1: false, readOnly: false };
const EVENT_PACKET = '42';

const frame = (event: LiveEvent): Buffer[] =>
  Sender.frame(Buffer.from(EVENT_PACKET + JSON.stringify(event)), TEXT_FRAME);

export function sendEvents(sockets: Iterable<Socket>, events: LiveEvent[]): void {
  let frames: Buffer | undefined;
  for (const socket of sockets) {
    const { transport, upgraded, request } = socket.conn;
    // A client that began with long polling, as the app never does, has left this TCP stream.
    if (upgraded || transport.name !== 'websocket') {
      for (const event of events) socket.emit(...event);
    } else if (request.socket.writableLength > MAX_UNSENT_BYTES) {
      request.socket.destroy();
    } else if (request.socket.writable) {
      request.socket.write((frames ??= Buffer.concat(events.flatMap(frame))));
    }
  }
}
