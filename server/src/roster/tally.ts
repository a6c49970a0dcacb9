import type { Tally } from '@campus/contract/roster';

const MAX_EXAMPLES = 50;

export const emptyTally = (): Tally => ({ count: 0, examples: [] });

export function count(tally: Tally, example: string): void {
  if (++tally.count <= MAX_EXAMPLES) tally.examples.push(example);
}
