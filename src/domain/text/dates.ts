import dayjs from 'dayjs';

// dayjs reads YYYY-MM-DD as local midnight, where `new Date` reads it as UTC.

/** Returns the calendar date, YYYY-MM-DD, of `instant` in the phone's time zone. */
export function getCalendarDate(instant: Date | string): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Formats a calendar date or a timestamp as "11 Jan 2027". */
export function formatDate(date: string): string {
  return dayjs(date).format('D MMM YYYY');
}

/** Leaves out the year if it is the year of `now`. */
export function formatShortDate(date: string, now: Date): string {
  return dayjs(date).isSame(now, 'year') ? dayjs(date).format('D MMM') : formatDate(date);
}

/** Formats a timestamp as "16:24" in the phone's time zone. */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}

/** Formats a timestamp as "11 Jan 2027 16:24 UTC+08:00". */
export function formatTimestamp(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY HH:mm [UTC]Z');
}
