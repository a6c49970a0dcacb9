import { sql, type RawBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';
import type { Tables } from '../db/schema';
import { readCursor } from '../http/paging';

/** Pages a list in `order` by the last row's id alone, since a long name outgrows a cursor. */
export function afterRow(
  table: keyof Tables,
  order: RawBuilder<unknown>,
  cursor: string | undefined
): RawBuilder<SqlBool> {
  const id = readCursor(cursor, z.guid());
  if (!id) return sql`1 = 1`;
  return sql`(${order}) > (select ${order} from ${sql.table(table)} where id = ${id})`;
}
