// Argon2id, on Node's worker threads.
import { hash, verify } from '@node-rs/argon2';
import { Semaphore } from 'es-toolkit';
import { Refusal } from '../http/refusal';

// Node has four such threads, and compression, files and images need the others.
const threads = new Semaphore(2);
const MAX_WAITING = 500;
let waiting = 0;

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (waiting >= MAX_WAITING) {
    throw new Refusal(503, 'Many people are signing in right now. Try again in a moment.');
  }
  waiting += 1;
  await threads.acquire();
  try {
    return await work();
  } finally {
    waiting -= 1;
    threads.release();
  }
}

// Two keyboards may write the same accented letter in different Unicode forms.
export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password.normalize('NFKC')));

export const passwordMatches = (passwordHash: string, password: string): Promise<boolean> =>
  inTurn(() => verify(passwordHash, password.normalize('NFKC')));
