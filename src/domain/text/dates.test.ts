import { setTimeZone } from '../../../tests/support/timeZone';
import { formatDate, formatShortDate, formatTime, formatTimestamp, getCalendarDate } from './dates';

describe('getCalendarDate', () => {
  it('returns 1 March at 07:30 in Shanghai, when the UTC date is 28 February', () => {
    setTimeZone('Asia/Shanghai');

    expect(getCalendarDate('2026-02-28T23:30:00.000Z')).toBe('2026-03-01');
  });
});

describe('formatDate', () => {
  it('keeps a calendar date in a time zone behind UTC', () => {
    setTimeZone('America/Los_Angeles');

    expect(formatDate('2026-03-01')).toBe('1 Mar 2026');
  });
});

describe('formatShortDate', () => {
  it.each([
    ['2027-01-11', '11 Jan'],
    ['2026-12-30', '30 Dec 2026'],
  ])('formats %s in 2027 as %s', (date, expected) => {
    expect(formatShortDate(date, new Date(2027, 5, 1))).toBe(expected);
  });
});

describe('formatTime', () => {
  it('returns the local time on a 24-hour clock', () => {
    setTimeZone('Asia/Shanghai');

    expect(formatTime('2027-01-11T08:24:00.000Z')).toBe('16:24');
  });
});

describe('formatTimestamp', () => {
  it('prints the local time with its offset', () => {
    setTimeZone('Asia/Kolkata');

    expect(formatTimestamp('2027-01-11T08:24:00.000Z')).toBe('11 Jan 2027 13:54 UTC+05:30');
  });
});
