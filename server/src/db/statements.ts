import { sql, type Kysely } from 'kysely';

/** Runs a migration's SQL, which is written to be valid on both databases. */
export async function runStatements(db: Kysely<unknown>, script: string): Promise<void> {
  for (const statement of script.split(';').filter(text => text.trim())) {
    await sql.raw(statement).execute(db);
  }
}
