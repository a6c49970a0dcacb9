import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Command } from 'commander';
import { sqliteFile } from '../db/sqlite';
import { OperatorError, readSettings } from '../settings';
import { uploadsFolder } from '../uploads/folder';

async function copyUploads(from: string, to: string): Promise<number> {
  await mkdir(to);
  let copied = 0;
  for (const name of await readdir(from)) {
    try {
      await copyFile(path.join(from, name), path.join(to, name));
      copied += 1;
    } catch (error) {
      // A member deleted this image while the backup ran.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    }
  }
  return copied;
}

export const backupCommand = new Command('backup')
  .description('copy a SQLite deployment and its uploads, also while it runs')
  .argument('<folder>', 'a new or empty folder, which can later serve as DATA_DIR')
  .action(async (folder: string) => {
    const { DATA_DIR, DATABASE_URL } = readSettings(process.env);
    if (DATABASE_URL) {
      throw new OperatorError('Back up PostgreSQL with pg_dump, and then copy DATA_DIR/uploads.');
    }
    if (!existsSync(sqliteFile(DATA_DIR))) {
      throw new OperatorError(`There is no database in ${DATA_DIR}. Check DATA_DIR.`);
    }
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length) throw new OperatorError(`${folder} is not empty.`);

    // The database gets its real name last, so that an interrupted backup cannot pass for one.
    const unfinished = `${sqliteFile(folder)}.unfinished`;
    const source = new Sqlite(sqliteFile(DATA_DIR), { readonly: true });
    source.prepare('vacuum into ?').run(unfinished);
    source.close();
    const images = await copyUploads(uploadsFolder(DATA_DIR), uploadsFolder(folder));
    await rename(unfinished, sqliteFile(folder));
    console.log(`Copied the database and ${images} uploads to ${path.resolve(folder)}`);
  });
