// SQLite answers without yielding, so requests that arrive together would run as one long task, and
// chat would wait for the last of them. Here they go in order, a few milliseconds' worth at a time.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { systemRoutes } from '@campus/contract/system';
import type { FastifyInstance } from 'fastify';

/** Resolves when it is the caller's turn. */
export type Turnstile = () => Promise<void>;

const SLICE_MS = 8;

/** Node runs this once the promises that are ready have all run. */
const promisesRun = (): Promise<void> => new Promise(resolve => process.nextTick(resolve));

export function createTurnstile(): Turnstile {
  const waiting: (() => void)[] = [];
  let turning = false;

  async function turn(): Promise<void> {
    turning = true;
    while (waiting.length) {
      await nextTurn();
      const deadline = performance.now() + SLICE_MS;
      do {
        waiting.shift()!();
        await promisesRun();
      } while (waiting.length && performance.now() < deadline);
    }
    turning = false;
  }

  return () =>
    new Promise(resolve => {
      waiting.push(resolve);
      if (!turning) void turn();
    });
}

export function queueRequests(app: FastifyInstance, awaitTurn: Turnstile): void {
  app.addHook('onRequest', async (request, reply) => {
    // A load balancer must not take a busy node for a dead one.
    if (request.routeOptions.url === `/api${systemRoutes.health.path}`) return;
    await awaitTurn();
    // Clients that give up ask again, so serving them too would keep a long queue long.
    if (request.method === 'GET' && request.socket.destroyed) reply.hijack();
  });
}
