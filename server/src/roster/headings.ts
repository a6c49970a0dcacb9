// Finds a sheet's row of headings, and which column holds what.
import { maxBy } from 'es-toolkit';
import { columnHinted, columnNamed, type Column } from './spellings';
import { MAX_TITLE_ROWS, type Row } from './table';

export interface Headings {
  row: Row;
  indexOf: Partial<Record<Column, number>>;
  ignored: string[];
  /** The required columns that it lacks. */
  lacking: string[];
  /** Columns that two headings claim. */
  clashes: string[];
}

const MAX_HEADING_LENGTH = 60;
const withoutNote = (heading: string): string => heading.replace(/[(（].*[)）]/, '');

function readHeadings(row: Row): Headings {
  const headings = row.cells.map(cell =>
    typeof cell === 'string' ? cell.trim().slice(0, MAX_HEADING_LENGTH) : ''
  );
  const indexOf: Headings['indexOf'] = {};
  const clashes: string[] = [];
  // The clearest heading wins: "E-mail" over "E-mail (home)", and "Student ID" over "ID".
  for (const meaningOf of [
    columnNamed,
    (heading: string) => columnNamed(withoutNote(heading)),
    columnHinted,
  ]) {
    const settled = { ...indexOf };
    headings.forEach((heading, index) => {
      const column = meaningOf(heading);
      if (!column || column in settled) return;
      const rival = headings[indexOf[column] ?? -1];
      if (rival) clashes.push(`"${rival}" and "${heading}"`);
      else indexOf[column] = index;
    });
  }
  const hasName = 'realName' in indexOf || ('givenName' in indexOf && 'familyName' in indexOf);
  const used = Object.values(indexOf);
  return {
    row,
    indexOf,
    clashes,
    ignored: headings.filter((heading, index) => heading && !used.includes(index)),
    lacking: [
      'memberNo' in indexOf ? [] : 'student or staff number (memberNo)',
      hasName ? [] : 'name (realName)',
      'email' in indexOf ? [] : 'e-mail (email)',
    ].flat(),
  };
}

/** The first row with every required column, or else the one that comes nearest. */
export const findHeadings = (rows: Row[]): Headings | undefined =>
  maxBy(rows.slice(0, MAX_TITLE_ROWS + 1).map(readHeadings), ({ lacking }) => -lacking.length);
