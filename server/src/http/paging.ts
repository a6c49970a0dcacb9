// Keyset paging. A cursor is the last row's sort key, so a page costs the same however deep it is.
import { PAGE_SIZE, type Page } from '@campus/contract/http';
import * as z from 'zod';
import { invalid } from './refusal';

/** Query this many rows: the extra one shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

const keyText = z.string().refine(text => !text.includes('\0'));
/** The usual sort keys, each with an id to break ties. */
export const timeKey = z.tuple([z.int(), keyText]);
export const nameKey = z.tuple([keyText, keyText]);

export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('That cursor did not come from this list.', 'cursor');
  }
}

export function toPage<Row>(rows: Row[], keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}
