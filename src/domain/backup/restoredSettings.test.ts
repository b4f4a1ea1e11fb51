import { DEFAULT_SETTINGS } from '../settings/settings';
import { getRestoredSettings } from './restoredSettings';

const BACKUP_SETTINGS = {
  ...DEFAULT_SETTINGS,
  inspectorName: 'Lead inspector',
  contact: 'qc@example.com',
  paperSize: 'letter',
  lastBackupAt: '2026-01-01T00:00:00.000Z',
};

it('returns the values that differ from the defaults on a fresh install', () => {
  expect(getRestoredSettings(DEFAULT_SETTINGS, BACKUP_SETTINGS)).toEqual({
    inspectorName: 'Lead inspector',
    contact: 'qc@example.com',
    paperSize: 'letter',
  });
});

it('leaves out the settings that the phone has filled in', () => {
  const phone = { ...DEFAULT_SETTINGS, inspectorName: 'Lead inspector', contact: '+86 555 0100' };

  expect(getRestoredSettings(phone, BACKUP_SETTINGS)).toEqual({ paperSize: 'letter' });
});

it('returns nothing when the backup names another inspector', () => {
  const phone = { ...DEFAULT_SETTINGS, inspectorName: 'Trainee' };

  expect(getRestoredSettings(phone, BACKUP_SETTINGS)).toEqual({});
});
