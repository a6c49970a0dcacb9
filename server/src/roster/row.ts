// Reads one row of a roster file as a person, or says what is wrong with it.
import { FIELD_LABELS, listing, splitNames, type Listing } from '@campus/contract/roster';
import type { Headings } from './headings';
import { roleNamed, stageNamed, type Column } from './spellings';
import type { Row } from './table';

type Texts = Partial<Record<Column, string>>;

const NO_VALUE = /^(|[-–—/]+|#?n\/a|null|nan|none|无|\\N)$/i;
const SPREADSHEET_NUMBER = /^(\d([.,]\d+)?E\+\d+|\d+[.,]00?|\d{1,3}(,\d{3})+([.,]00?)?)$/i;
const GRADE = /^(?:year|grade|大|研|博)? ?(\d+)(?:[.,]0+)?(?:st|nd|rd|th)? ?(?:year|年级|级)?$/i;
const CHINESE_DIGITS = '〇一二三四五六七八九';
const FAMILY_NAME_FIRST = /^[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]+$/u;

/** Also unwraps `="007"` and `'007`, with which exports keep a spreadsheet off leading zeros. */
const tidy = (cell: string): string =>
  cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$|^'(?=\w*\d)/, '$1');

function fullName({ realName, givenName, familyName = '' }: Texts): string {
  // Beside "Surname" alone, a "Name" column may hold either the whole name or the given one.
  if (realName && (givenName !== undefined || realName.includes(familyName))) return realName;
  const given = givenName ?? realName ?? '';
  return FAMILY_NAME_FIRST.test(familyName + given) ? familyName + given : `${given} ${familyName}`;
}

function readGrade(text: string): number | string {
  const inDigits = text
    .normalize('NFKC')
    .replace(/[一二三四五六七八九]/, digit => String(CHINESE_DIGITS.indexOf(digit)));
  const digits = GRADE.exec(inDigits)?.[1];
  return digits ? Number(digits) : text;
}

/** An absent column reads as undefined, and an empty cell as `empty`. */
function optional(
  text: string | undefined,
  empty: unknown,
  read: (text: string) => unknown = String
): unknown {
  if (text === undefined) return undefined;
  return NO_VALUE.test(text) ? empty : (read(text) ?? text);
}

const shown = (text: string): string => `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;

function damageIn(text: string, column: Column): string | undefined {
  if (/[\ufffd\p{Cc}]/u.test(text)) {
    return `${shown(text)} has characters that cannot be read. Check the encoding.`;
  }
  if (column === 'realName' && /^[?\s]+$/.test(text)) {
    return `The name was saved as ${shown(text)}. Save the file again as UTF-8 or .xlsx.`;
  }
  if (column === 'memberNo' && SPREADSHEET_NUMBER.test(text)) {
    return `A spreadsheet turned the number into ${text}. Format that column as text, and enter it again.`;
  }
  return undefined;
}

/** Returns the person, or the causes for which the row is refused. */
export function readRow({ cells }: Row, { indexOf, row: headingRow }: Headings): Listing | string {
  if (cells.slice(headingRow.cells.length).some(cell => cell !== '' && cell !== ' ')) {
    return 'It has more cells than there are headings. Put a value that holds a comma in quotes.';
  }
  const texts: Texts = {};
  for (const [column, index] of Object.entries(indexOf) as [Column, number][]) {
    const cell = cells[index] ?? '';
    if (typeof cell !== 'string') {
      return `A spreadsheet turned the value under "${headingRow.cells[index]}" into a date. Format that column as text, and enter it again.`;
    }
    const isList = column === 'classes' || column === 'orgs';
    const text = tidy(isList ? cell.trim().replaceAll('\n', '|') : cell);
    const damage = damageIn(text, column);
    if (damage) return damage;
    texts[column] = text;
  }

  const { data, error } = listing.safeParse({
    memberNo: optional(texts.memberNo, ''),
    realName: fullName(texts),
    email: texts.email,
    role: optional(texts.role, 'student', roleNamed),
    grade: optional(texts.grade, null, readGrade),
    major: optional(texts.major, null),
    stage: optional(texts.stage, null, stageNamed),
    classes: optional(texts.classes, [], splitNames),
    orgs: optional(texts.orgs, [], splitNames),
  });
  if (data) return data;
  const causes = error.issues.map(({ path, message }) => {
    const field = path[0] as keyof Listing;
    const text = texts[field] ?? '';
    if (NO_VALUE.test(text)) return `It has no ${FIELD_LABELS[field]}.`;
    return `The ${FIELD_LABELS[field]} is ${shown(text)}. ${message}`;
  });
  return [...new Set(causes)].join(' ');
}
