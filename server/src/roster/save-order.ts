import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Listing } from '@campus/contract/roster';
import { groupBy } from 'es-toolkit';
import { chunksOf } from '../db/values';
import type { ListingToSave } from './save';

const ROWS_PER_TURN = 2000;

/**
 * A write costs what it scatters over groups and index pages. So classmates are saved together, and
 * new entries get ids that rise in that order.
 */
export async function inSavingOrder(listings: Listing[]): Promise<ListingToSave[]> {
  const byClass = groupBy(listings, ({ classes }) => `class ${classes?.[0]}`);
  const prefix = randomUUID().slice(0, 3);
  const ordered: ListingToSave[] = [];
  for (const chunk of chunksOf(Object.values(byClass).flat(), ROWS_PER_TURN)) {
    await nextTurn();
    for (const listing of chunk) {
      const id = prefix + ordered.length.toString(16).padStart(5, '0') + randomUUID().slice(8);
      ordered.push({ ...listing, id });
    }
  }
  return ordered;
}
