import * as v from 'valibot';

import { classAqlEntries } from '../inspection/inspection';
import { MAX_SHORT_TEXT_LENGTH } from '../inspection/limits';
import { AQLS, INSPECTION_TYPES, LEVELS } from '../sampling/parameters';
import { createIntegerSchema, timestampSchema } from '../schemaFields';
import { createTextFieldSchema } from '../text/textField';

export const settingsSchema = v.object({
  inspectorName: v.string(),
  company: v.string(),
  contact: v.string(),
  logo: v.nullable(
    v.object({
      dataUri: v.pipe(v.string(), v.regex(/^data:image\/png;base64,[A-Za-z0-9+/=]+$/)),
      width: createIntegerSchema(1),
      height: createIntegerSchema(1),
    }),
  ),
  paperSize: v.picklist(['a4', 'letter']),
  /** The starting values of a new inspection. */
  defaultPlan: v.object({ level: v.picklist(LEVELS), ...classAqlEntries }),
  calculatorInputs: v.object({
    lotSizeText: v.string(),
    level: v.picklist(LEVELS),
    aql: v.picklist(AQLS),
    inspectionType: v.picklist(INSPECTION_TYPES),
  }),
  /** The last confirmed backup that held every inspection. */
  lastBackupAt: v.nullable(timestampSchema),
  /** The last confirmed backup of a date range or of one inspection. */
  lastPartialBackupAt: v.nullable(timestampSchema),
  backupReminderDismissedAt: v.nullable(timestampSchema),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

export type Logo = NonNullable<Settings['logo']>;

export type TextSettingName = 'inspectorName' | 'company' | 'contact';

/** Validates a text setting as typed. */
export const textSettingSchema = createTextFieldSchema(MAX_SHORT_TEXT_LENGTH);

export const DEFAULT_SETTINGS: Settings = {
  inspectorName: '',
  company: '',
  contact: '',
  logo: null,
  paperSize: 'a4',
  defaultPlan: { level: 'II', aqlCritical: 'zero', aqlMajor: '2.5', aqlMinor: '4.0' },
  calculatorInputs: { lotSizeText: '', level: 'II', aql: '2.5', inspectionType: 'normal' },
  lastBackupAt: null,
  lastPartialBackupAt: null,
  backupReminderDismissedAt: null,
};
