import type { Inspection } from '../inspection/inspection';
import type { Settings } from '../settings/settings';

const REMINDER_INSPECTION_COUNT = 10;

/** A null `timestamp` counts every inspection. */
export function countCreatedSince(
  inspections: readonly Inspection[],
  timestamp: string | null,
): number {
  return inspections.filter(({ createdAt }) => timestamp === null || createdAt > timestamp).length;
}

/** A dismissed reminder is due again after as many further inspections. */
export function isBackupReminderDue(
  inspections: readonly Inspection[],
  { lastBackupAt, backupReminderDismissedAt }: Settings,
): boolean {
  return [lastBackupAt, backupReminderDismissedAt].every(
    (timestamp) => countCreatedSince(inspections, timestamp) >= REMINDER_INSPECTION_COUNT,
  );
}
