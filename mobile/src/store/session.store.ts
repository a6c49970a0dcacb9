// Who is signed in, and what the rest of the app does when that changes.
import { account as accountSchema, accountRoutes } from '@campus/contract/accounts';
import type { Account, Profile } from '@campus/contract/accounts';
import { create } from 'zustand';
import { storagePrefix } from '@/lib/storage-keys';
import { authorise, call, revoke } from '@/services/api';
import { removeFilesOf } from '@/services/image-files.service';
import { forgetShownImages } from '@/services/image-source.service';
import { pickImagesFor } from '@/services/image.service';
import { readStored, removeAllUnder, removeStored, store } from '@/services/storage.service';
import { onTokenChangedElsewhere, readToken, saveToken } from '@/services/token.service';
import { onResume } from './connection.store';

/** `renewed` is a new token for the same account: nothing is wiped, and a start follows. */
type EndReason = 'expired' | 'signed-out' | 'renewed';

export interface MemberSession {
  accountId: string;
  token: string;
}

interface SessionListener {
  /** Only a verified account starts a session. */
  start?: (session: MemberSession) => unknown;
  /** Storage is wiped once this resolves. */
  end?: (ending: { accountId: string; reason: EndReason }) => unknown;
  /** How many things signing out now would lose. */
  unsent?: () => number | Promise<number>;
  /** Sends what waits, so that the account that is read next does not undo it. */
  beforeRefresh?: () => unknown;
}

interface SessionState {
  /** False until the device's storage has been read. */
  ready: boolean;
  token: string | null;
  account: Account | null;
  /** Why the last session ended, while nobody is signed in. */
  ended: EndReason | null;
}

const ACCOUNT_KEY = 'campus:account';

export const useSession = create<SessionState>(() => ({
  ready: false,
  token: null,
  account: null,
  ended: null,
}));

export const useProfile = (): Profile | null => useSession(state => state.account?.profile ?? null);

const listeners = new Set<SessionListener>();
let running: MemberSession | null = null;
let lastChange: Promise<unknown> = Promise.resolve();

/** Changes run one at a time, so that a wipe never overlaps the next sign-in. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

/** `start` is called at once if a session is running. Returns how to stop listening. */
export function onSession(listener: SessionListener): () => void {
  listeners.add(listener);
  if (running) listener.start?.(running);
  return () => void listeners.delete(listener);
}

async function stop(reason: EndReason): Promise<void> {
  if (!running) return;
  const ending = { accountId: running.accountId, reason };
  running = null;
  await Promise.allSettled([...listeners].map(async listener => listener.end?.(ending)));
}

async function enter(token: string, account: Account): Promise<void> {
  if (running && running.token !== token) await stop('renewed');
  useSession.setState({ ready: true, token, account, ended: null });
  if (running || account.status !== 'verified') return;
  const session = (running = { accountId: account.id, token });
  pickImagesFor(account.id);
  listeners.forEach(listener => listener.start?.(session));
}

async function leave(reason: 'expired' | 'signed-out'): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  const stopped = stop(reason);
  useSession.setState({ token: null, account: null, ended: reason });
  await Promise.all([stopped, saveToken(null), removeStored(ACCOUNT_KEY), forgetShownImages()]);
  await removeAllUnder(storagePrefix(account.id, 'cache'));
  if (reason === 'expired') return;
  await removeAllUnder(storagePrefix(account.id, 'kept'));
  await removeFilesOf(account.id);
}

/** Takes the reply of a sign-in, a sign-up, a reset or a password change. */
export const beginSession = (
  signIn: () => Promise<{ token: string; user: Account }>
): Promise<void> =>
  // The request is inside the turn: a password change ends the old token before its reply arrives.
  inTurn(async () => {
    const { token, user } = await signIn();
    await store(ACCOUNT_KEY, user);
    await saveToken(token);
    await enter(token, user);
  });

export const updateAccount = (account: Account): Promise<void> =>
  inTurn(async () => {
    const { token, account: current } = useSession.getState();
    if (!token || current?.id !== account.id) return;
    await enter(token, account);
    await store(ACCOUNT_KEY, account);
  });

/** The server refused this token. Nothing happens if it has been replaced since. */
export const expireSession = (token: string): Promise<void> =>
  inTurn(async () => {
    if (useSession.getState().token === token && (await readToken()) === token) {
      await leave('expired');
    }
  });

export async function countUnsent(): Promise<number> {
  const counts = await Promise.all([...listeners].map(listener => listener.unsent?.() ?? 0));
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Tokens that the server has yet to end. They are in memory only, so nobody can find one later. */
const retired = new Set<string>();

function revokeRetired(): void {
  for (const token of retired) void revoke(token).then(done => done && retired.delete(token));
}

export const signOut = (): Promise<void> =>
  inTurn(async () => {
    const { token } = useSession.getState();
    if (token) retired.add(token);
    revokeRetired();
    await leave('signed-out');
  });

/** Keeps the stored account when the server cannot be reached. */
export async function refreshAccount(): Promise<void> {
  await Promise.allSettled([...listeners].map(async listener => listener.beforeRefresh?.()));
  if (!useSession.getState().token) return;
  const reply = await call(accountRoutes.me).catch(() => null);
  if (reply) await updateAccount(reply.user);
}

/** Opens the stored session without waiting for the network. */
export async function restoreSession(): Promise<void> {
  await inTurn(async () => {
    const [token, stored] = await Promise.all([readToken(), readStored(ACCOUNT_KEY)]).catch(
      () => []
    );
    const account = accountSchema.safeParse(stored).data;
    if (running && running.accountId !== account?.id) await stop('expired');
    if (token && account) await enter(token, account);
    else useSession.setState({ ready: true, token: null, account: null });
  });
  await refreshAccount();
}

authorise(() => useSession.getState().token, expireSession);
onTokenChangedElsewhere(restoreSession);
onResume(refreshAccount);
onResume(revokeRetired);
