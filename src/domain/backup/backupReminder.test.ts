import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { isBackupReminderDue } from './backupReminder';

/** One inspection a day from 10 January. */
function buildInspections(count) {
  return Array.from({ length: count }, (_, index) =>
    buildInspection({ createdAt: new Date(Date.UTC(2027, 0, 10 + index)).toISOString() }),
  );
}

const AFTER_FIRST = '2027-01-10T12:00:00.000Z';

it.each([
  [false, 9, {}],
  [true, 10, {}],
  [false, 10, { lastBackupAt: AFTER_FIRST }],
  [true, 11, { lastBackupAt: AFTER_FIRST }],
  [false, 10, { backupReminderDismissedAt: AFTER_FIRST }],
  [true, 11, { backupReminderDismissedAt: AFTER_FIRST }],
  [true, 10, { lastPartialBackupAt: AFTER_FIRST }],
])('returns %s for %i inspections and %j', (expected, inspectionCount, overrides) => {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };

  expect(isBackupReminderDue(buildInspections(inspectionCount), settings)).toBe(expected);
});
