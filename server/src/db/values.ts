// Values as both databases take them.
import { sql, type RawBuilder } from 'kysely';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** SQLite picks a partial index only when the query spells out its condition. */
export const ON: RawBuilder<Flag> = sql.lit(1);

/** Splits rows so that one statement stays under both databases' limits on parameters. */
export const chunksOf = <Item>(items: readonly Item[], size = 500): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
