import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Today", "Yesterday", "3 Jan" or "28 Dec 2025". `today` is any epoch time in the current day. */
export function formatDay(isoDate: string, today = Date.now()): string {
  const dayCount = differenceInCalendarDays(today, isoDate);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(isoDate, isSameYear(isoDate, today) ? 'd MMM' : 'd MMM yyyy');
}

/** formatElapsed(102) is "1:42". */
export function formatElapsed(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
