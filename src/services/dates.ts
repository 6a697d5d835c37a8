import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** "Today", "Yesterday", "3 Jan" or "28 Dec 2025". */
export function formatDay(isoDate: string): string {
  if (isToday(isoDate)) return 'Today';
  if (isYesterday(isoDate)) return 'Yesterday';
  return format(isoDate, isThisYear(isoDate) ? 'd MMM' : 'd MMM yyyy');
}

/** formatElapsed(102) is "1:42". */
export function formatElapsed(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
