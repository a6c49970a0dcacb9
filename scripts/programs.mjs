// Finds the outside programs that some test suites need.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const searchPath = (process.env.PATH ?? '').split(path.delimiter);

/** @type {(names: string[], folders?: string[]) => string | undefined} */
const find = (names, folders = searchPath) =>
  names.flatMap(name => folders.map(folder => path.join(folder, name))).find(existsSync);

export const findChromium = () =>
  process.env.CHROMIUM_PATH || find(['chromium', 'chromium-browser', 'google-chrome']);

export const findRedis = () => find(['redis-server']);

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian) : [];
  const initdb = find(
    ['initdb'],
    [...searchPath, ...versions.map(v => path.join(debian, v, 'bin'))]
  );
  return initdb && path.dirname(initdb);
}
