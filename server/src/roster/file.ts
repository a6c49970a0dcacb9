// Reads a roster file as a list of people.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MAX_ROSTER_ROWS, type Encoding, type Listing, type Tally } from '@campus/contract/roster';
import { isEqual, maxBy } from 'es-toolkit';
import { chunksOf } from '../db/values';
import { Refusal } from '../http/refusal';
import { findHeadings, type Headings } from './headings';
import { readRow } from './row';
import { readTable, rowsOf, TOO_MANY_ROWS, type Row, type Sheet } from './table';
import { count, emptyTally } from './tally';

export interface RosterFile {
  encoding: string | null;
  ignoredColumns: string[];
  problems: Tally;
  people: { row: number; listing: Listing }[];
}

type HeadedSheet = Sheet & { headings: Headings };

const MAX_SHEETS = 100;
/** On PostgreSQL, each statement of a send waits for one of these turns. */
const ROWS_PER_TURN = 100;

/** Returns the one sheet that holds a roster, or why there is none. */
async function chooseSheet(sheets: Sheet[]): Promise<HeadedSheet | string> {
  if (sheets.length > MAX_SHEETS) return `A workbook can have at most ${MAX_SHEETS} sheets.`;
  const headed: HeadedSheet[] = [];
  for (const sheet of sheets) {
    const headings = findHeadings(rowsOf(sheet.batches[0]!));
    if (headings) headed.push({ ...sheet, headings });
    await nextTurn();
  }
  const rosters = headed.filter(sheet => !sheet.headings.lacking.length);
  if (rosters.length > 1) {
    const names = rosters.map(sheet => `"${sheet.name}"`).join(', ');
    return `Several sheets hold a roster (${names}). Put everyone on one sheet.`;
  }
  const nearest = maxBy(headed, sheet => -sheet.headings.lacking.length);
  if (!nearest) return 'The file is empty.';
  const { lacking, clashes } = nearest.headings;
  if (lacking.length) return `The file has no column headed ${lacking.join(', or ')}.`;
  if (clashes.length) return `The columns ${clashes[0]} mean the same. Remove or rename one.`;
  return nearest;
}

function* inTurns(batches: string[]): Generator<Row[]> {
  for (const batch of batches) yield* chunksOf(rowsOf(batch), ROWS_PER_TURN);
}

async function readPeople({ batches, headings }: HeadedSheet, file: RosterFile): Promise<void> {
  const rowByNumber = new Map<string, number>();
  const rowByEmail = new Map<string, number>();
  function repeatIn({ memberNo, email }: Listing, row: number): string | undefined {
    const [sameNumber, sameEmail] = [rowByNumber.get(memberNo), rowByEmail.get(email)];
    if (sameNumber) return `It repeats row ${sameNumber}'s number, ${memberNo}.`;
    // Whoever reads that mailbox could verify as either person.
    if (sameEmail) return `It repeats row ${sameEmail}'s e-mail address, ${email}.`;
    rowByNumber.set(memberNo, row);
    rowByEmail.set(email, row);
    return undefined;
  }

  for (const rows of inTurns(batches)) {
    for (const row of rows) {
      if (row.number <= headings.row.number) continue;
      const read = readRow(row, headings);
      const cause = typeof read === 'string' ? read : repeatIn(read, row.number);
      if (!cause) file.people.push({ row: row.number, listing: read as Listing });
      // Lists that were pasted one under another bring their headings with them.
      else if (!isEqual(row.cells, headings.row.cells)) {
        count(file.problems, `Row ${row.number}: ${cause}`);
      }
    }
    await nextTurn();
  }
  const rowCount = file.people.length + file.problems.count;
  if (rowCount > MAX_ROSTER_ROWS) throw new Refusal(413, TOO_MANY_ROWS);
  if (!rowCount) count(file.problems, 'The file lists nobody under its headings.');
}

export async function readRosterFile(bytes: Uint8Array, encoding?: Encoding): Promise<RosterFile> {
  const table = await readTable(bytes, encoding);
  const sheet = await chooseSheet(table.sheets);
  const file: RosterFile = {
    encoding: table.encoding,
    ignoredColumns: typeof sheet === 'string' ? [] : sheet.headings.ignored,
    problems: emptyTally(),
    people: [],
  };
  if (typeof sheet === 'string') count(file.problems, sheet);
  else await readPeople(sheet, file);
  return file;
}
