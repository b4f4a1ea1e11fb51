import { execFileSync } from 'node:child_process';

/** Jest cannot change the time zone of its own process, so each call runs in a child process. */
function callInTimeZone(timeZone, functionName, argument) {
  const modulePath = JSON.stringify(require.resolve('./dates'));
  const script = `process.stdout.write(require(${modulePath}).${functionName}('${argument}'))`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe('getCalendarDate', () => {
  it('returns 1 March at 07:30 in Shanghai, when the UTC date is 28 February', () => {
    expect(callInTimeZone('Asia/Shanghai', 'getCalendarDate', '2026-02-28T23:30:00.000Z')).toBe(
      '2026-03-01',
    );
  });
});

describe('formatDate', () => {
  it('keeps a calendar date in a time zone behind UTC', () => {
    expect(callInTimeZone('America/Los_Angeles', 'formatDate', '2026-03-01')).toBe('1 Mar 2026');
  });
});

describe('formatTime', () => {
  it('returns the local time on a 24-hour clock', () => {
    expect(callInTimeZone('Asia/Shanghai', 'formatTime', '2027-01-11T08:24:00.000Z')).toBe('16:24');
  });
});

describe('formatTimestamp', () => {
  it('prints the local time with its offset', () => {
    expect(callInTimeZone('Asia/Kolkata', 'formatTimestamp', '2027-01-11T08:24:00.000Z')).toBe(
      '11 Jan 2027 13:54 UTC+05:30',
    );
  });
});
