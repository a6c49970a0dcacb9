import { useEffect, useState } from 'react';
import { serverNow } from '@/store/messaging.store';

/** The server's clock, ticking, for countdowns that a wrong phone clock must not change. */
export function useServerNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
