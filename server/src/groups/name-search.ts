import { sql, type RawBuilder, type SqlBool } from 'kysely';

const MAX_WORDS = 5;

function holdsWord(column: string, word: string): RawBuilder<SqlBool> {
  // SQLite's lower() knows only ASCII, so the word's other letters are lowered one by one.
  let name = sql`lower(${sql.ref(column)})`;
  for (const letter of new Set(word.match(/(?![a-z])\p{Ll}/gu))) {
    name = sql`replace(${name}, ${letter.toUpperCase()}, ${letter})`;
  }
  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  // Rosters often pad a two-character Chinese name with a space.
  return sql`(length(${sql.ref(column)}) >= ${[...word].length}
    and replace(${name}, ' ', '') like ${pattern} escape '\\')`;
}

/** True where `column` holds every word that was typed, in any case and any order. */
export function matchesWords(column: string, typed: string): RawBuilder<SqlBool> {
  const words = typed.normalize('NFKC').toLowerCase().match(/\S+/g) ?? [];
  const conditions = words.slice(0, MAX_WORDS).map(word => holdsWord(column, word));
  return conditions.length ? sql`${sql.join(conditions, sql` and `)}` : sql`1 = 1`;
}
