// Reads a CSV or .xlsx file into rows, without holding up the server's own thread.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import {
  ENCODINGS,
  MAX_ROSTER_BYTES,
  MAX_ROSTER_ROWS,
  ROSTER_TOO_LARGE,
  type Encoding,
} from '@campus/contract/roster';
import { SECOND } from '@campus/contract/time';
import { Mutex } from 'es-toolkit';
import { invalid, Refusal } from '../http/refusal';

export type Cell = string | { isDate: true };

export interface Row {
  /** As a spreadsheet numbers it: from 1, with blank rows counted. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Each is the JSON of a few hundred rows. Blank rows are left out. */
  batches: string[];
}

export interface Table {
  encoding: string | null;
  sheets: Sheet[];
}

export interface TableJob {
  bytes: Uint8Array;
  encoding: Encoding | undefined;
  encodings: Encoding[];
  maxRows: number;
  tooManyRows: string;
}

/** How far down a sheet its headings may stand. */
export const MAX_TITLE_ROWS = 30;
export const TOO_MANY_ROWS = `A roster can have at most ${MAX_ROSTER_ROWS.toLocaleString('en')} rows.`;

// The build puts the worker beside the program, as .js.
const WORKER = new URL(
  import.meta.url.endsWith('.ts') ? 'table-worker.mjs' : 'table-worker.js',
  import.meta.url
);
const TIME_LIMIT_MS = 60 * SECOND;
const HEAP_LIMIT_MB = 768;
const oneAtATime = new Mutex();

export const rowsOf = (batch: string): Row[] => JSON.parse(batch) as Row[];

async function runWorker(workerData: TableJob): Promise<Table> {
  const worker = new Worker(WORKER, {
    workerData,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [answer] = (await once(worker, 'message', { signal })) as [
      Table | { status: number; message: string },
    ];
    if ('status' in answer) throw new Refusal(answer.status, answer.message);
    return answer;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal(413, 'This file holds too much to read. Save the roster alone, as CSV.');
  } finally {
    await worker.terminate();
  }
}

export async function readTable(bytes: Uint8Array, encoding?: Encoding): Promise<Table> {
  if (bytes.length > MAX_ROSTER_BYTES) throw new Refusal(413, ROSTER_TOO_LARGE);
  if (!bytes.length) throw invalid('The file is empty.');
  await oneAtATime.acquire();
  try {
    const maxRows = MAX_ROSTER_ROWS + MAX_TITLE_ROWS + 1;
    const job = { bytes, encoding, encodings: ENCODINGS, maxRows, tooManyRows: TOO_MANY_ROWS };
    return await runWorker(job);
  } finally {
    oneAtATime.release();
  }
}
