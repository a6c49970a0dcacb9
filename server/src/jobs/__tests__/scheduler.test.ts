import { HOUR } from '@campus/contract/time';
import { expect } from 'vitest';
import { openContext } from '../../context';
import { readSettings } from '../../settings';
import { test } from '../../testing/test';
import { runDueJobs } from '../scheduler';

test('a job runs once an interval, however many nodes check', async ({ campus }) => {
  const otherNode = await openContext(readSettings(campus.env), { clock: campus.ctx.clock });
  let runs = 0;
  const job = { name: 'count', everyMs: HOUR, run: async () => (runs += 1) };

  for (const node of [campus.ctx, otherNode, campus.ctx]) await runDueJobs(node, [job]);
  expect(runs).toBe(1);

  campus.advanceClock(HOUR);
  for (const node of [otherNode, campus.ctx]) await runDueJobs(node, [job]);
  await otherNode.close();
  expect(runs).toBe(2);
});
