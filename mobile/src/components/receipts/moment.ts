import { isSameDay } from 'date-fns/isSameDay';
import { clockTime, dateAndTime } from '@/lib/time';
import { serverNow } from '@/store/messaging.store';

/** 09:05, with the date if that was not today. */
export function momentOf(at: number): string {
  const now = serverNow();
  return isSameDay(at, now) ? clockTime(at) : dateAndTime(at, now);
}
