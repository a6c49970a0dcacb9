import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { createTurnstile } from '../turnstile';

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
