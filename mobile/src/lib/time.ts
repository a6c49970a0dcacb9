import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

const formatter = (options: Intl.DateTimeFormatOptions): ((at: number) => string) => {
  let format: Intl.DateTimeFormat | undefined;
  return at => (format ??= new Intl.DateTimeFormat('en-GB', options)).format(at);
};

const dayAndMonth = formatter({ day: 'numeric', month: 'short' });
const fullDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
const shortWeekday = formatter({ weekday: 'short' });
const longWeekday = formatter({ weekday: 'long' });

/** 09:05 */
export const clockTime = (at: number): string => lightFormat(at, 'HH:mm');

/** 12 Jan, with the year if it is not this one. */
export const shortDate = (at: number, now: number = Date.now()): string =>
  isSameYear(at, now) ? dayAndMonth(at) : fullDate(at);

/** 12 Jan, 09:05 */
export const dateAndTime = (at: number, now: number = Date.now()): string =>
  `${shortDate(at, now)}, ${clockTime(at)}`;

function recentDay(at: number, now: number, today: string, weekday: typeof clockTime): string {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return today;
  if (daysAgo === 1) return 'Yesterday';
  return daysAgo > 1 && daysAgo < 7 ? weekday(at) : shortDate(at, now);
}

/** 09:05, Yesterday, Mon or 12 Jan. */
export const listTime = (at: number, now: number = Date.now()): string =>
  recentDay(at, now, clockTime(at), shortWeekday);

/** Today, Yesterday, Monday or 12 Jan. */
export const dayLabel = (at: number, now: number = Date.now()): string =>
  recentDay(at, now, 'Today', longWeekday);
