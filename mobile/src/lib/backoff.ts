import { DAY, MINUTE, SECOND } from '@campus/contract/time';

/** How long something waits in a queue before it is marked as failed. */
export const GIVE_UP_MS = DAY;

/** The wait after this many failures in a row: 1, 2, 4 … 60 seconds. */
export const backoffMs = (failures: number): number =>
  Math.min(SECOND * 2 ** Math.max(failures - 1, 0), MINUTE);
