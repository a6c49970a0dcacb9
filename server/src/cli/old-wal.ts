import { existsSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { sqliteFile } from '../db/sqlite';
import { OperatorError, type Settings } from '../settings';

const FORMAT_OFFSET = 18;
/** `campus backup` writes this format, and a live database has another, which allows a WAL. */
const BACKUP_FORMAT = 1;

/** Call it before the database is opened, which would replay a leftover WAL over a backup. */
export async function refuseOldWal({ DATABASE_URL, DATA_DIR }: Settings): Promise<void> {
  const file = sqliteFile(DATA_DIR);
  if (DATABASE_URL || ![file, `${file}-wal`].every(existsSync)) return;
  const handle = await open(file);
  const { buffer: header } = await handle.read().finally(() => handle.close());
  if (header[FORMAT_OFFSET] !== BACKUP_FORMAT) return;
  throw new OperatorError(
    `${file} is a restored backup, and ${file}-wal is left from the database that it replaced. ` +
      'Move the -wal and -shm files away, or they will corrupt it.'
  );
}
