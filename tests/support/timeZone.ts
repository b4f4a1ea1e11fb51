import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`; only a change to the original moves the time zone.
const realProcess: NodeJS.Process = runInThisContext('process');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Applies until the end of the current test. */
export function setTimeZone(timeZone: string) {
  realProcess.env.TZ = timeZone;
}
