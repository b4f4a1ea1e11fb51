import { formatSpaceRequest, type ProblemText } from '../../components/problemTexts';
import type { RestoredSettingName, RestoredSettings } from '../../domain/backup/restoredSettings';
import { MAX_RESTORED_RECORD_BYTE_COUNT } from '../../domain/inspection/limits';
import { formatByteCount, formatCount } from '../../domain/text/numbers';
import type { ArchiveProblem, BackupFailure } from '../../storage/backup/backupErrors';
import { MAX_ENTRY_BYTE_COUNTS } from '../../storage/backup/backupFormat';

const SIZE_LIMITS = [
  `${formatByteCount(MAX_ENTRY_BYTE_COUNTS.photo)} for a photo`,
  `${formatByteCount(MAX_ENTRY_BYTE_COUNTS.report)} for a report`,
  `${formatByteCount(MAX_RESTORED_RECORD_BYTE_COUNT)} for an inspection’s text`,
].join(', ');

const PROBLEM_TEXTS: Record<ArchiveProblem | 'failed', ProblemText> = {
  notBackup: {
    title: 'This is not a Lotmark backup',
    message: 'Choose the file that Lotmark created. If it came inside a zip file, unzip it first.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again.',
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'Part of it has changed since it was made. Download it again, or use another backup.',
  },
  newerVersion: {
    title: 'This backup needs a newer Lotmark',
    message: 'A newer version made it. Update the app, then try again.',
  },
  unsafeName: {
    title: 'This backup is not safe to open',
    message: 'It names a file outside the backup, which Lotmark never does. Use another backup.',
  },
  entryTooLarge: {
    title: 'This backup holds a file that is too large',
    message: `The limits are ${SIZE_LIMITS}. Use another backup.`,
  },
  failed: {
    title: 'Could not read the file',
    message:
      'If it is in a cloud drive, download it first, and check that the phone has room for it.',
  },
};

const SETTING_LABELS: Record<RestoredSettingName, string> = {
  inspectorName: 'inspector name',
  company: 'company',
  contact: 'contact',
  logo: 'logo',
  paperSize: 'paper size',
  defaultPlan: 'default plan',
};

export function getOpenFailureText(failure: BackupFailure): ProblemText {
  if (failure.reason !== 'storageFull') return PROBLEM_TEXTS[failure.reason];
  return {
    title: 'Not enough storage',
    message: `${formatSpaceRequest(failure.missingByteCount)} on the phone, then try again.`,
  };
}

export function formatAddedCount(addedCount: number): string {
  if (addedCount === 0) return 'No inspection was added.';
  return `${formatCount(addedCount, 'inspection was', 'inspections were')} added.`;
}

export function getRestoreFailureText(failure: BackupFailure, addedCount: number): ProblemText {
  const isDiskFull = failure.reason === 'storageFull';
  const advice = isDiskFull ? 'Free up some space, then restore' : 'Restore';
  return {
    title: isDiskFull ? 'Not enough storage' : 'The restore stopped',
    message: `${formatAddedCount(addedCount)} ${advice} the same backup again to finish.`,
  };
}

/** Returns a list such as "company, logo", and an empty string for no settings. */
export function formatSettingNames(settings: RestoredSettings): string {
  const names = Object.keys(settings) as RestoredSettingName[];
  return names.map((name) => SETTING_LABELS[name]).join(', ');
}
