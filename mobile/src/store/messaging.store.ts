// The messaging engine's latest state, and the way to its actions.
import { create } from 'zustand';
import { INITIAL_STATE } from '@/services/messaging/initial-state';
import type {
  MessagingActions,
  MessagingSession,
  MessagingState,
} from '@/services/messaging/types';

interface MessagingStore extends MessagingState {
  /** Null while no verified member is signed in. */
  session: MessagingSession | null;
}

export const useMessagingStore = create<MessagingStore>(() => ({
  ...INITIAL_STATE,
  session: null,
}));

/** The signed-in member's actions, for event handlers: `messaging().markRead(id)`. */
export function messaging(): MessagingActions {
  const { session } = useMessagingStore.getState();
  if (!session) throw new Error('Sign in to use Messages.');
  return session.actions;
}

export const serverNow = (): number =>
  useMessagingStore.getState().session?.actions.serverNow() ?? Date.now();
