import { Socket } from 'node:net';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

const SESSION_SETTINGS = [
  // A node that hangs in a write, or loses power, would otherwise hold up all other nodes' writes.
  `set idle_in_transaction_session_timeout = '5s'`,
  // With the default, which is for spinning disks, a large inbox scans every message of the school.
  'set random_page_cost = 1.1',
  'set jit = off',
].join(';');

export interface PoolLimits {
  connections: number;
  /** How long a statement may go unanswered; 0 for no limit. */
  silenceMs: number;
}

/** A host that loses power sends no goodbye, and TCP alone would wait a quarter of an hour. */
function socketThatGivesUp(silenceMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy(new Error('PostgreSQL is silent')));
}

export function postgresDialect(
  connectionString: string,
  { connections, silenceMs }: PoolLimits,
  log: Logger
): PostgresDialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: connections,
    connectionTimeoutMillis: 10_000,
    stream: () => socketThatGivesUp(silenceMs),
    onConnect(client) {
      // Without this listener and the next, a database restart would end the process.
      client.on('error', () => undefined);
      return client.query(SESSION_SETTINGS);
    },
  });
  pool.on('error', err => log.warn({ err }, 'Lost a connection to PostgreSQL'));
  return new PostgresDialect({ pool });
}
