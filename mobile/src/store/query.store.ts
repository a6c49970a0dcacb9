// The cache of everything that is read over REST outside the messaging engine.
import { conversationRoutes } from '@campus/contract/conversations';
import type { Page, Route, RouteReply } from '@campus/contract/http';
import { messageRoutes } from '@campus/contract/messages';
import { SECOND } from '@campus/contract/time';
import { create } from 'zustand';
import { ApiError } from '@/lib/api-error';
import { http } from '@/services/api';
import { readReply, send, type Endpoint, type RequestParts } from '@/services/create-call';
import { readSavedReplies, saveReplies } from '@/services/saved-replies.service';
import { onSession, useSession } from './session.store';

interface QueryEntry {
  /** One reply, or one for each page that has been loaded. */
  replies?: unknown[];
  error?: ApiError;
  usedAt: number;
}

const MAX_ENTRIES = 100;
const GONE_STATUSES = [403, 404];
/** On disk, a message's text would outlive its deletion in the conversation. */
const NEVER_SAVED = [
  messageRoutes.mine,
  messageRoutes.readDetail,
  conversationRoutes.trackedAndPinned,
];

export const useQueries = create<Record<string, QueryEntry>>(() => ({}));

export const queryKey = (route: Endpoint, { params = {}, query = {} }: RequestParts = {}): string =>
  `${route.path} ${JSON.stringify([params, query])}`;

const isOf = (route: Pick<Route, 'path'>, key: string): boolean => key.startsWith(`${route.path} `);

/** The latest load of each key. The reply to any earlier one is ignored. */
const loads = new Map<string, symbol>();
const watchers = new Set<{ key: string; reload: () => void }>();

function update(key: string, change: Partial<QueryEntry>): void {
  useQueries.setState(entries => ({ [key]: { ...entries[key], ...change, usedAt: Date.now() } }));
}

export const nextCursorOf = (replies: unknown[] | undefined): string | undefined =>
  (replies?.at(-1) as Partial<Page<unknown>> | undefined)?.nextCursor ?? undefined;

/** Loads again as many pages as are held or, with `more`, the page after them. */
export async function load(route: Route, input: RequestParts = {}, more = false): Promise<void> {
  const key = queryKey(route, input);
  const held = useQueries.getState()[key]?.replies ?? [];
  if (more && (loads.has(key) || !nextCursorOf(held))) return;
  const thisLoad = Symbol();
  loads.set(key, thisLoad);

  const replies = more ? [...held] : [];
  let outcome: Partial<QueryEntry> = { replies, error: undefined };
  try {
    do {
      const query = {
        ...(input.query as object),
        ...(replies.length > 0 && { cursor: nextCursorOf(replies) }),
      };
      replies.push(readReply(route, await send(http, route, { ...input, query })));
    } while (replies.length < held.length && nextCursorOf(replies));
  } catch (caught) {
    const error = caught as ApiError;
    outcome = GONE_STATUSES.includes(error.status) ? { error, replies: undefined } : { error };
  }
  if (loads.get(key) !== thisLoad) return;
  loads.delete(key);
  update(key, outcome);
}

/** Marks a query as on screen, so that `invalidate` reloads it. Returns how to stop. */
export function watchQuery(key: string, reload: () => void): () => void {
  const watcher = { key, reload };
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

/** Reloads these routes' queries that are on screen. The others reload when they next appear. */
export function invalidate(...routes: Pick<Route, 'path'>[]): void {
  for (const { key, reload } of watchers) if (routes.some(route => isOf(route, key))) reload();
}

/** Changes every cached reply of a route, and each page of a list, without asking the server. */
export function patchQuery<R extends Route>(
  route: R,
  change: (reply: RouteReply<R>) => RouteReply<R>
): void {
  for (const [key, { replies }] of Object.entries(useQueries.getState())) {
    if (!replies || !isOf(route, key)) continue;
    update(key, { replies: (replies as RouteReply<R>[]).map(change) });
    // A reply that is already on its way could undo the change, so it is asked for again.
    if (loads.delete(key)) watchers.forEach(watcher => watcher.key === key && watcher.reload());
  }
}

/** Drops a cached reply, as if the server had just refused it with `error`. */
export function refuseQuery(route: Route, input: RequestParts, error: ApiError): void {
  const key = queryKey(route, input);
  loads.delete(key);
  update(key, { error, replies: undefined });
}

/** Drops the entries used longest ago, and returns the first replies of the rest, latest first. */
function trim(): [string, unknown][] {
  const watched = new Set([...watchers].map(({ key }) => key));
  const entries = Object.entries(useQueries.getState())
    .sort(([, a], [, b]) => b.usedAt - a.usedAt)
    .filter(([key], rank) => rank < MAX_ENTRIES || watched.has(key));
  if (entries.length >= MAX_ENTRIES) useQueries.setState(Object.fromEntries(entries), true);
  return entries.flatMap(([key, { replies }]) =>
    replies && !NEVER_SAVED.some(route => isOf(route, key)) ? [[key, replies[0]]] : []
  );
}

let stopSaving: (() => void) | undefined;

function keepSaved(accountId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = useQueries.subscribe(() => {
    timer ??= setTimeout(() => {
      void saveReplies(accountId, trim());
      timer = undefined;
    }, SECOND / 2);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

onSession({
  async start({ accountId }) {
    const thisSession = (stopSaving = keepSaved(accountId));
    const saved = await readSavedReplies(accountId);
    if (stopSaving !== thisSession) return;
    const entries = { ...useQueries.getState() };
    for (const [key, reply] of saved) {
      const entry = entries[key];
      if (entry?.replies || GONE_STATUSES.includes(entry?.error?.status ?? 0)) continue;
      entries[key] = { usedAt: 0, ...entry, replies: [reply] };
    }
    useQueries.setState(entries);
  },
  end() {
    stopSaving?.();
    stopSaving = undefined;
  },
});

useSession.subscribe(({ account }, before) => {
  if (account?.id === before.account?.id) return;
  loads.clear();
  useQueries.setState({}, true);
});
