import { once } from 'node:events';
import { get } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Fastify from 'fastify';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTurnstile, queueRequests } from '../turnstile';

afterEach(() => vi.restoreAllMocks());

async function orderOf(requests: number, costMs: number) {
  let now = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => now);
  const awaitTurn = createTurnstile();
  const order: (number | string)[] = [];
  const served = Array.from({ length: requests }, async (_, index) => {
    await awaitTurn();
    // A query on SQLite awaits without leaving the task.
    await Promise.resolve();
    await Promise.resolve();
    now += costMs;
    order.push(index);
  });
  await nextTurn();
  order.push('chat');
  await Promise.all(served);
  return order;
}

test('costly requests go in order, and other work runs between them', async () => {
  expect(await orderOf(5, 5)).toEqual([0, 1, 'chat', 2, 3, 4]);
});

test('cheap requests share one turn', async () => {
  expect(await orderOf(5, 1)).toEqual([0, 1, 2, 3, 4, 'chat']);
});

test('a health check skips the queue, and a read whose client has left is dropped', async () => {
  const app = Fastify({ forceCloseConnections: true });
  onTestFinished(() => app.close());
  const [queue, served] = [[], []];
  queueRequests(app, () => new Promise(admit => queue.push(admit)));
  for (const path of ['/api/health', '/abandoned', '/awaited'])
    app.get(path, async () => served.push(path));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const abandoned = get(`${url}/abandoned`).on('error', () => undefined);
  const [{ socket }] = await once(app.server, 'request');
  abandoned.destroy();
  await once(socket, 'close');
  const awaited = fetch(`${url}/awaited`);
  await expect.poll(() => queue).toHaveLength(2);
  await fetch(`${url}/api/health`);
  for (const admit of queue) admit();
  await awaited;

  expect(served).toEqual(['/api/health', '/awaited']);
});
