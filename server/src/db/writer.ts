// Every write goes through here. Writes run one at a time across all nodes, so a rule can check
// and then act without a race, and those that arrive together share one sync to disk.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { partition, remove } from 'es-toolkit';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Clock } from '../context';
import { Refusal } from '../http/refusal';
import type { Change } from '../realtime/changes';
import type { Cluster } from '../realtime/cluster';
import { appendToJournal, readJournal } from '../realtime/journal';
import type { Db } from './schema';

export interface Tx {
  db: Db;
  /** This write's place in the order of all writes. */
  revision: number;
  now: number;
  /** Tells connected members, once committed. */
  announce(change: Change): void;
  /** For what cannot be rolled back, such as removing a file. */
  afterCommit(effect: () => Promise<unknown>): void;
}

export interface Writer {
  /**
   * Resolves once `work` is on disk; if it throws, nothing of it is kept. Everyone else's writes
   * wait meanwhile, so `work` awaits only `tx.db`, and a long task is split into several writes.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** A `write` that goes ahead of those waiting, so that a flood of them cannot hold up chat. */
  writeFirst: Writer['write'];
  /** Hands `deliver` the changes of every process from now on, in commit order. */
  followChanges(deliver: (changes: Change[]) => void): Promise<void>;
  close(): Promise<void>;
}

interface Waiting {
  goesFirst: boolean;
  work(tx: Tx): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Outcome {
  changes: Change[];
  settle(): void;
}

/** On SQLite a commit holds the event loop, so what has not run by then waits for the next. */
const COMMIT_BUDGET_MS = 15;
const POLL_MS = 500;

export function createWriter(parts: {
  db: Db;
  clock: Clock;
  log: Logger;
  cluster: Cluster;
}): Writer {
  const { db, clock, log, cluster } = parts;
  let waiting: Waiting[] = [];
  let follower: { revision: number; deliver(changes: Change[]): void } | undefined;
  let poller: NodeJS.Timeout | undefined;
  let pollDue = false;
  let wasFailing = false;
  let draining: Promise<void> | undefined;
  const effectsUnderWay = new Set<Promise<unknown>>();

  function startEffect(effect: () => Promise<unknown>): void {
    const underWay = effect()
      .catch((err: unknown) => log.error({ err }, 'A step after a commit failed'))
      .finally(() => effectsUnderWay.delete(underWay));
    effectsUnderWay.add(underWay);
  }

  async function attempt(trx: Db, write: Waiting, revision: number): Promise<Outcome> {
    const changes: Change[] = [];
    const effects: (() => Promise<unknown>)[] = [];
    await sql`savepoint one_write`.execute(trx);
    try {
      const result = await write.work({
        db: trx,
        revision,
        now: clock.now(),
        announce: change => changes.push(change),
        afterCommit: effect => effects.push(effect),
      });
      const settle = (): void => {
        write.resolve(result);
        effects.forEach(startEffect);
      };
      return { changes, settle };
    } catch (error) {
      // A full disk ends the whole transaction, savepoint and all; report that cause.
      await sql`rollback to one_write`.execute(trx).catch(() => Promise.reject(error));
      return { changes: [], settle: () => write.reject(error) };
    } finally {
      await sql`release one_write`.execute(trx).catch(() => undefined);
    }
  }

  /** Moves what finds no time from `batch` back to the queue. */
  async function attemptInTime(trx: Db, batch: Waiting[], previous: number): Promise<Outcome[]> {
    const outcomes = new Map<Waiting, Outcome>();
    const deadline = performance.now() + COMMIT_BUDGET_MS;
    for (const writes of partition(batch, write => write.goesFirst)) {
      // One of each kind always runs, so that a flood of either cannot starve the other.
      for (const write of writes) {
        outcomes.set(write, await attempt(trx, write, previous + outcomes.size + 1));
        if (performance.now() > deadline) break;
      }
    }
    waiting = [...remove(batch, write => !outcomes.has(write)), ...waiting];
    return [...outcomes.values()];
  }

  async function catchUp(source: Db, revision: number): Promise<void> {
    if (!follower || follower.revision === revision) return;
    const changes = await readJournal(source, follower.revision, revision);
    follower.revision = revision;
    follower.deliver(changes);
  }

  async function commit(batch: Waiting[]): Promise<void> {
    const { outcomes, changes, revision } = await db.transaction().execute(async trx => {
      const { revision } = await trx
        .updateTable('write_counter')
        .set(eb => ({ revision: eb('revision', '+', batch.length) }))
        .returning('revision')
        .executeTakeFirstOrThrow();
      const previous = revision - batch.length;
      await catchUp(trx, previous);
      const outcomes = await attemptInTime(trx, batch, previous);
      const changes = outcomes.flatMap(outcome => outcome.changes);
      if (changes.length) await appendToJournal(trx, { revision, createdAt: clock.now() }, changes);
      return { outcomes, changes, revision };
    });
    for (const outcome of outcomes) outcome.settle();
    if (wasFailing) log.info('The database takes writes again');
    wasFailing = false;
    if (changes.length) cluster.wakeOthers();
    if (!follower) return;
    // Acknowledgements leave first: a notice may have thousands of sockets to reach.
    await nextTurn();
    follower.revision = revision;
    follower.deliver(changes);
  }

  async function drain(): Promise<void> {
    while (waiting.length || pollDue) {
      await nextTurn();
      const batch = waiting.splice(0);
      pollDue = false;
      try {
        await (batch.length ? commit(batch) : catchUp(db, await currentRevision(db)));
      } catch (err) {
        log.error({ err }, 'The database is not taking writes');
        wasFailing = true;
        const refusal = new Refusal(503, 'The server could not save this. Try again shortly.');
        for (const write of batch) write.reject(refusal);
      }
    }
    draining = undefined;
  }

  function poll(): void {
    pollDue = true;
    draining ??= drain();
  }

  const enqueue =
    (goesFirst: boolean): Writer['write'] =>
    work =>
      new Promise((resolve, reject) => {
        waiting.push({ goesFirst, work, resolve, reject });
        draining ??= drain();
      });

  return {
    write: enqueue(false),
    writeFirst: enqueue(true),
    async followChanges(deliver) {
      follower = { revision: await currentRevision(db), deliver };
      poller = setInterval(poll, POLL_MS);
      cluster.onWake(poll);
    },
    async close() {
      clearInterval(poller);
      cluster.onWake(() => undefined);
      await draining;
      await Promise.all(effectsUnderWay);
    },
  };
}

export async function currentRevision(db: Db): Promise<number> {
  const counter = await db.selectFrom('write_counter').select('revision').executeTakeFirstOrThrow();
  return counter.revision;
}
