import { expect } from 'vitest';
import { test } from '../../testing/test';
import { sweep } from '../sweep';

test('a server stops without waiting for a long sweep', async ({ campus }) => {
  let steps = 0;
  const endless = sweep(campus.ctx, async () => ++steps > 0);
  await expect.poll(() => steps).toBeGreaterThan(1);

  await campus.halt();

  await expect(endless).resolves.toBeUndefined();
});
