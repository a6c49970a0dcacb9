// Keyset paging. A cursor is the last row's sort key, so a page costs the same however deep it is.
import { PAGE_SIZE, type Page } from '@campus/contract/http';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import { invalid } from './refusal';

type Column = string | RawBuilder<unknown>;

/** Sorts by the columns in `numbers` and then those in `texts`. Together they must be unique. */
export interface Sort {
  numbers?: Column[];
  texts?: Column[];
  order?: 'asc' | 'desc';
}

const keyText = z.string().refine(text => !text.includes('\0'));

function readCursor(cursor: string, { numbers = [], texts = [] }: Sort): RawBuilder<unknown>[] {
  try {
    const key = JSON.parse(Buffer.from(cursor, 'base64url').toString()) as unknown[];
    return [
      ...numbers.map((_, index) => sql`cast(${z.int().parse(key[index])} as bigint)`),
      ...texts.map((_, index) => sql.val(keyText.parse(key[numbers.length + index]))),
    ];
  } catch {
    throw invalid('That cursor did not come from this list.', 'cursor');
  }
}

/** The page of `query` that follows `cursor`, or its first. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  cursor: string | undefined,
  sort: Sort
): Promise<Page<Row>> {
  const { numbers = [], texts = [], order = 'asc' } = sort;
  const columns = [...numbers, ...texts].map(by => (typeof by === 'string' ? sql.ref(by) : by));
  // The extra row shows whether another page follows.
  let page = query.clearOrderBy().limit(PAGE_SIZE + 1);
  for (const column of columns) page = page.orderBy(column, order);
  if (cursor) {
    const [key, last] = [sql.join(columns), sql.join(readCursor(cursor, sort))];
    page = page.where(sql<boolean>`(${key}) ${sql.raw(order === 'asc' ? '>' : '<')} (${last})`);
  }
  const rows = (await page
    .select(columns.map((column, index) => column.as(`sortKey${index}`)))
    .execute()) as unknown as (Row & Record<string, unknown>)[];

  const items = rows.slice(0, PAGE_SIZE);
  if (rows.length <= PAGE_SIZE) return { items, nextCursor: null };
  const lastKey = columns.map((_, index) => items.at(-1)?.[`sortKey${index}`]);
  return { items, nextCursor: Buffer.from(JSON.stringify(lastKey)).toString('base64url') };
}

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(row => toItem(row)),
});
