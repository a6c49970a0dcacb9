import type { Route } from '@campus/contract/http';
import type { Message } from '@campus/contract/messages';
import { SECOND } from '@campus/contract/time';
import { useEffect, useRef } from 'react';
import { messageAt } from '@/services/messaging/message-list';
import type { Thread } from '@/services/messaging/types';
import { useConnection } from '@/store/connection.store';
import { invalidate } from '@/store/query.store';

/** A whole lecture hall reading at once costs one request in this time. */
const GATHER_MS = SECOND;
const UNCACHED_POLL_MS = 5 * SECOND;

/** Reloads a route whose reply holds `shown`, as the conversation's counts, pins and rights change. */
export function useLiveReload(
  route: Route,
  thread: Thread | undefined,
  shown: readonly Message[]
): void {
  const cached = thread?.messages ?? [];
  const state = JSON.stringify([
    thread?.conversation.role,
    cached
      .filter(it => it.tracked || it.pin)
      .map(it => [it.seq, it.receipts, it.pin, it.deletedAt]),
    thread?.shelf.map(item => item.message.id),
  ]);
  const known = useRef(state);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    if (known.current === state) return;
    known.current = state;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      invalidate(route);
    }, GATHER_MS);
  }, [route, state]);
  useEffect(() => () => clearTimeout(timer.current), []);

  // Live events leave no trace for a message that is too old to be cached.
  const active = useConnection(({ online, foreground }) => online && foreground);
  const polls = active && shown.some(message => !messageAt(cached, message.seq));
  useEffect(() => {
    if (!polls) return;
    const poll = setInterval(() => invalidate(route), UNCACHED_POLL_MS);
    return () => clearInterval(poll);
  }, [route, polls]);
}
