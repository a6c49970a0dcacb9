// Reads a CSV or .xlsx file into rows, without holding up the server's own thread.
import {
  ENCODINGS,
  MAX_ROSTER_BYTES,
  MAX_ROSTER_ROWS,
  ROSTER_TOO_LARGE,
  type Encoding,
} from '@campus/contract/roster';
import { invalid, Refusal } from '../http/refusal';
import { runWorker, workerBeside } from '../jobs/worker';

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

const WORKER = workerBeside(import.meta.url, 'table-worker');
const TOO_MUCH = 'This file holds too much to read. Save the roster alone, as CSV.';

export const rowsOf = (batch: string): Row[] => JSON.parse(batch) as Row[];

export async function readTable(bytes: Uint8Array, encoding?: Encoding): Promise<Table> {
  if (bytes.length > MAX_ROSTER_BYTES) throw new Refusal(413, ROSTER_TOO_LARGE);
  if (!bytes.length) throw invalid('The file is empty.');

  const maxRows = MAX_ROSTER_ROWS + MAX_TITLE_ROWS + 1;
  const job: TableJob = {
    bytes,
    encoding,
    encodings: ENCODINGS,
    maxRows,
    tooManyRows: TOO_MANY_ROWS,
  };
  return runWorker<Table>(WORKER, job, TOO_MUCH);
}
