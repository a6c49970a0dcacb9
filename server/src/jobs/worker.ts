// Runs slow parsing on a thread of its own, one file at a time, bounded in time and memory.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@campus/contract/time';
import { Mutex } from 'es-toolkit';
import { Refusal } from '../http/refusal';

const TIME_LIMIT_MS = 60 * SECOND;
const HEAP_LIMIT_MB = 768;
const oneAtATime = new Mutex();

/** A worker is `<name>.mjs` beside `moduleUrl`. The build puts it beside the program, as .js. */
export const workerBeside = (moduleUrl: string, name: string): URL =>
  new URL(`${name}.${moduleUrl.endsWith('.ts') ? 'mjs' : 'js'}`, moduleUrl);

/** The worker posts its result, or a refusal's `{status, message}`. */
export async function runWorker<Result extends object>(
  script: URL,
  workerData: object,
  tooMuch: string
): Promise<Result> {
  await oneAtATime.acquire();
  let worker: Worker | undefined;
  try {
    const resourceLimits = { maxOldGenerationSizeMb: HEAP_LIMIT_MB };
    worker = new Worker(script, { workerData, execArgv: [], resourceLimits });
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [answer] = (await once(worker, 'message', { signal })) as [
      Result | { status: number; message: string },
    ];
    if ('status' in answer) throw new Refusal(answer.status, answer.message);
    return answer;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ABORT_ERR' && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal(413, tooMuch);
  } finally {
    await worker?.terminate();
    oneAtATime.release();
  }
}
