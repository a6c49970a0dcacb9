// A private PostgreSQL for tests, from the programs installed on the machine.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { findPostgres } from '../../../scripts/programs.mjs';
import { freePort } from './ports';

export interface Postgres {
  url: string;
  control(action: 'start' | 'stop' | 'restart'): void;
  remove(): void;
}

// PostgreSQL refuses to run as root.
const NOBODY = { uid: 65534, gid: 65534 };

export async function startPostgres(): Promise<Postgres> {
  const folder = mkdtempSync(path.join(tmpdir(), 'campus-postgres-'));
  const owner = process.getuid?.() === 0 ? NOBODY : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const run = (program: string, ...args: string[]): unknown =>
    execFileSync(path.join(findPostgres() ?? '', program), args, {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });
  const options = `-p ${port} -h 127.0.0.1 -k '' -c max_connections=300`;
  const control: Postgres['control'] = action =>
    void run('pg_ctl', action, '-w', '-D', 'data', '-l', 'log', '-m', 'fast', '-o', options);

  run(
    'initdb',
    '-D',
    'data',
    '-U',
    'campus',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync'
  );
  control('start');
  return {
    url: `postgres://campus@127.0.0.1:${port}/postgres`,
    control,
    remove() {
      run('pg_ctl', 'stop', '-D', 'data', '-m', 'immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database on that server and returns its address. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, serverUrl).href;
}
