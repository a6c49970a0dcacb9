// Requests of one kind that wait for the same commit become one write, which takes them as a set.
import { Refusal } from '../http/refusal';
import type { Tx, Writer } from './writer';

const MAX_REQUESTS_PER_WRITE = 400;

interface Batching<Request, Result> {
  queue: 'write' | 'writeFirst';
  /** Only requests with the same key share a write. */
  keyOf?(request: Request): string;
  /** Returns an answer for each request, in order. It must store nothing of one that it refuses. */
  store(tx: Tx, requests: Request[]): Promise<(Result | Refusal)[]>;
}

interface Batch<Request, Result> {
  requests: Request[];
  answers: Promise<(Result | Refusal)[]>;
}

export function inBatches<Request, Result>({
  queue,
  keyOf = () => '',
  store,
}: Batching<Request, Result>): (writer: Writer, request: Request) => Promise<Result> {
  const openBatches = new WeakMap<Writer, Map<string, Batch<Request, Result>>>();

  function batchFor(writer: Writer, key: string): Batch<Request, Result> {
    const open = openBatches.get(writer) ?? new Map<string, Batch<Request, Result>>();
    const current = open.get(key);
    if (current && current.requests.length < MAX_REQUESTS_PER_WRITE) return current;
    const close = (): void => void (open.get(key) === batch && open.delete(key));
    const batch: Batch<Request, Result> = {
      requests: [],
      answers: writer[queue](tx => (close(), store(tx, batch.requests))).finally(close),
    };
    openBatches.set(writer, open.set(key, batch));
    return batch;
  }

  return async (writer, request) => {
    const batch = batchFor(writer, keyOf(request));
    const index = batch.requests.push(request) - 1;
    const answer = (await batch.answers)[index]!;
    if (answer instanceof Refusal) throw answer;
    return answer;
  };
}
