// What the phone's and the browser's swipeable rows share.
import type { ReactNode } from 'react';
import type { RowAction } from './row-actions';

export interface SwipeRowProps {
  id: string;
  title: string;
  actions: RowAction[];
  /** Opens the row's menu, for those who cannot swipe or long-press. */
  onMenu: () => void;
  children: ReactNode;
}

/** The width of one revealed action, with the gap beside it. */
export const ACTION_WIDTH = 84;

/** A swipe to the right reveals the `left` actions, and the other way round. */
export const sidesOf = (actions: RowAction[]): Record<'left' | 'right', RowAction[]> => ({
  left: actions.filter(({ name }) => name === 'read'),
  right: actions.filter(({ name }) => name !== 'read'),
});

let openRow: { id: string; close: () => void } | undefined;

export function closeSwipedRow(): void {
  openRow?.close();
  openRow = undefined;
}

/** Only one row is open at a time. */
export function beginSwipe(id: string, close: () => void): void {
  if (openRow?.id !== id) closeSwipedRow();
  openRow = { id, close };
}
