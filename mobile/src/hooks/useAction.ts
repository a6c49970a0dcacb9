import { useRef, useState } from 'react';
import { toastError } from '@/store/feedback.store';

interface Action {
  busy: boolean;
  /** Does nothing while an earlier run lasts. A failure becomes a toast. */
  run: (work: () => Promise<unknown>) => Promise<void>;
}

export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work().catch(toastError);
    running.current = false;
    setBusy(false);
  }
  return { busy, run };
}
