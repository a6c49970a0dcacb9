import { setTimeout as sleep } from 'node:timers/promises';

/** Waits until `look` finds something. The limit only ends a test that would otherwise hang. */
export async function eventually<Found>(
  what: string,
  look: () => Found | undefined | false | Promise<Found | undefined | false>,
  limitMs = 30_000
): Promise<Found> {
  for (const end = Date.now() + limitMs; Date.now() < end; await sleep(10)) {
    const found = await look();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}`);
}
