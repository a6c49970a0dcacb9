import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { TimelineRow } from './rows';
import { viewportOf, type List, type Viewport } from './viewport';

const LOOK_EVERY_MS = 150;

/**
 * Looks at the list after anything has moved, and again until it is still. `steady` holds the rows
 * that were on screen at two looks running: one that flew past was not seen.
 */
export function useViewportWatch(
  list: RefObject<List | null>,
  onLook: (viewport: Viewport, steady: TimelineRow[]) => void
): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const before = useRef(new Set<string>());
  const listener = useRef(onLook);
  useEffect(() => {
    listener.current = onLook;
  });
  useEffect(() => () => clearTimeout(timer.current), []);

  return useCallback(
    function lookSoon(): void {
      timer.current ??= setTimeout(() => {
        timer.current = undefined;
        if (!list.current) return;
        const viewport = viewportOf(list.current);
        const steady = viewport.rows.filter(row => before.current.has(row.key));
        before.current = new Set(viewport.rows.map(row => row.key));
        listener.current(viewport, steady);
        if (steady.length < viewport.rows.length) lookSoon();
      }, LOOK_EVERY_MS);
    },
    [list]
  );
}
