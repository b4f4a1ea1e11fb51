import stringifyWithSortedKeys from 'fast-json-stable-stringify';

import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';

const RESTORED_SETTING_NAMES = [
  'inspectorName',
  'company',
  'contact',
  'logo',
  'paperSize',
  'defaultPlan',
] as const;

export type RestoredSettingName = (typeof RESTORED_SETTING_NAMES)[number];
export type RestoredSettings = Partial<Pick<Settings, RestoredSettingName>>;

function isDefault(settings: Settings, name: RestoredSettingName): boolean {
  return (
    stringifyWithSortedKeys(settings[name]) === stringifyWithSortedKeys(DEFAULT_SETTINGS[name])
  );
}

function isFromAnotherInspector(phone: Settings, backup: Settings): boolean {
  return (['inspectorName', 'company'] as const).some(
    (name) => phone[name] !== '' && backup[name] !== '' && phone[name] !== backup[name],
  );
}

/**
 * Returns the backup's values for the settings that the phone has left at their defaults. Another
 * inspector's backup gives none: its logo and default AQLs must not reach this phone's reports.
 */
export function getRestoredSettings(phone: Settings, backup: Settings): RestoredSettings {
  if (isFromAnotherInspector(phone, backup)) return {};
  const names = RESTORED_SETTING_NAMES.filter(
    (name) => isDefault(phone, name) && !isDefault(backup, name),
  );
  return Object.fromEntries(names.map((name) => [name, backup[name]]));
}
