import type { Draft, MessagingState, TimelineState } from './types';

export const INITIAL_STATE: MessagingState = {
  load: 'loading',
  connection: 'connecting',
  threads: new Map(),
  unsentCount: 0,
};

export const INITIAL_TIMELINE: TimelineState = {
  status: 'loading',
  entries: [],
  anchor: { kind: 'latest' },
  divider: null,
  hasOlder: false,
  hasNewer: false,
  older: 'idle',
  newer: 'idle',
  newBelow: 0,
};

export const EMPTY_DRAFT: Draft = { text: '', tracked: false };
