import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** Passes TCP on to `target`. After `goSilent`, the connections so far stay open but carry nothing. */
export async function startRelay(target) {
  const url = new URL(target);
  const { port, hostname } = url;
  const sockets = [];
  const relay = createServer({ noDelay: true }, near => {
    const far = connect({ port: Number(port), host: hostname, noDelay: true });
    sockets.push(...[near, far].map(socket => socket.on('error', () => undefined)));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = String(relay.address().port);
  return { url: url.href, goSilent: () => sockets.forEach(socket => socket.unpipe()) };
}
