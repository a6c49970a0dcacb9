// Guards for commands that expect a school's data to be there. A server that started empty on a
// mistyped or unmounted DATA_DIR would sign every member out.
import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import { openContext, type Context } from '../context';
import { sqliteFile } from '../db/sqlite';
import { databaseKind } from '../demo/database-kind';
import { OperatorError, type Settings } from '../settings';

const FORMAT_OFFSET = 18;
/** `campus backup` writes this format, and a live database has another, which allows a WAL. */
const BACKUP_FORMAT = 1;

function noSchool({ DATABASE_URL, DATA_DIR }: Settings): OperatorError {
  const place = DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${path.resolve(DATA_DIR)})`;
  return new OperatorError(
    `There is no school ${place}. Check that setting, or add one with "campus school add".`
  );
}

/** Call it before the database is opened, which would replay a leftover WAL over a backup. */
export async function checkSqliteFile(settings: Settings): Promise<void> {
  const file = sqliteFile(settings.DATA_DIR);
  const handle = await open(file).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw code === 'ENOENT'
      ? noSchool(settings)
      : new OperatorError(`Cannot use DATA_DIR: ${message}`);
  });
  const { buffer: header } = await handle.read().finally(() => handle.close());
  if (header[FORMAT_OFFSET] === BACKUP_FORMAT && existsSync(`${file}-wal`)) {
    throw new OperatorError(
      `${file} is a restored backup, and ${file}-wal is left from the database that it replaced. ` +
        'Move the -wal and -shm files away, or they will corrupt it.'
    );
  }
}

export async function openExisting(settings: Settings): Promise<Context> {
  if (!settings.DATABASE_URL) await checkSqliteFile(settings);
  const ctx = await openContext(settings);
  if ((await databaseKind(ctx.db)) !== 'empty') return ctx;
  await ctx.close();
  throw noSchool(settings);
}
