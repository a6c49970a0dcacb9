import { statSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Command } from 'commander';
import { sqliteFile } from '../db/sqlite';
import { OperatorError, readSettings } from '../settings';
import { uploadsFolder } from '../uploads/folder';
import { checkSqliteFile } from './existing-data';

async function copyUploads(from: string, to: string): Promise<number> {
  await mkdir(to);
  let copied = 0;
  const entries = await readdir(from, { withFileTypes: true });
  for (const { name } of entries.filter(entry => !entry.isDirectory())) {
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
    const settings = readSettings(process.env);
    const { DATA_DIR, DATABASE_URL } = settings;
    if (DATABASE_URL) {
      throw new OperatorError('Back up PostgreSQL with pg_dump, and then copy DATA_DIR/uploads.');
    }
    await checkSqliteFile(settings);
    if (statSync(folder, { throwIfNoEntry: false })?.isFile()) {
      throw new OperatorError(`${folder} is a file. Name a new or empty folder.`);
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
