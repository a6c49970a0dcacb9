// Guards for commands that expect a school's data to be there. A server that started empty on a
// mistyped or unmounted DATA_DIR would sign every member out.
import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { openContext, type Context } from '../context';
import { sqliteFile } from '../db/sqlite';
import { databaseKind } from '../demo/database-kind';
import { OperatorError, type Settings } from '../settings';
import { refuseOldWal } from './old-wal';

function noSchool({ DATABASE_URL, DATA_DIR }: Settings): OperatorError {
  const place = DATABASE_URL ? 'at DATABASE_URL' : `in DATA_DIR (${path.resolve(DATA_DIR)})`;
  return new OperatorError(
    `There is no school ${place}. Check that setting, or add one with "campus school add".`
  );
}

export async function checkSqliteFile(settings: Settings): Promise<void> {
  await access(sqliteFile(settings.DATA_DIR), constants.R_OK).catch(
    ({ code, message }: NodeJS.ErrnoException) => {
      throw code === 'ENOENT'
        ? noSchool(settings)
        : new OperatorError(`Cannot use DATA_DIR: ${message}`);
    }
  );
  await refuseOldWal(settings);
}

export async function openExisting(settings: Settings): Promise<Context> {
  if (!settings.DATABASE_URL) await checkSqliteFile(settings);
  const ctx = await openContext(settings);
  if ((await databaseKind(ctx.db)) !== 'empty') return ctx;
  await ctx.close();
  throw noSchool(settings);
}
