import { DAY } from '@campus/contract/time';
import { expect, test } from 'vitest';
import type { TimelineEntry } from '@/services/messaging/types';
import { rowsOf } from '../timeline/rows';

const NOON = new Date(2026, 2, 10, 12).getTime();
const entry = (seq: number, sentAt = NOON) =>
  ({ id: `m${seq}`, message: { seq, sentAt, senderId: 'omar' } }) as TimelineEntry;
const rows = (entries: TimelineEntry[]) =>
  rowsOf({ entries, divider: null, hasOlder: false, older: 'idle' }, false);

test('a message that failed yesterday gets no day break under those of today', () => {
  const types = rows([entry(1, NOON - DAY), entry(2), entry(0, NOON - DAY)]).map(row => row.type);
  expect(types).toEqual(['day', 'message', 'day', 'message', 'message']);
});

test('an arrival renews only the row whose run it continues', () => {
  const entries = [entry(1), entry(2)];
  const [, first, second] = rows(entries);
  const after = rows([...entries, entry(3)]);
  expect(after[1]).toBe(first);
  expect(second).toMatchObject({ endsRun: true });
  expect(after[2]).toMatchObject({ endsRun: false });
});
