import type { ReportExport } from '../../domain/inspection/reportExport';
import { formatDate, formatTime, getCalendarDate } from '../../domain/text/dates';
import { formatByteCount, formatCount } from '../../domain/text/numbers';

/** Returns "4 pages · 1.4 MB · generated 16:24", with the date unless it is that of `now`. */
export function formatFileSummary(reportExport: ReportExport, now: Date): string {
  const { pageCount, byteCount, createdAt } = reportExport;
  const isToday = getCalendarDate(createdAt) === getCalendarDate(now);
  const time = `${isToday ? '' : `${formatDate(createdAt)} `}${formatTime(createdAt)}`;
  return `${formatCount(pageCount, 'page')} · ${formatByteCount(byteCount)} · generated ${time}`;
}
