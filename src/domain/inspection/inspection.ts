import * as v from 'valibot';

import { cartonSampleSchema } from '../cartons/cartonSample';
import { checkSchema } from '../checks/check';
import { defectSchema } from '../defects/defect';
import { photoSchema, type Photo } from '../photo/photo';
import { AQLS, INSPECTION_TYPES, LEVELS, MAX_LOT_SIZE, MIN_LOT_SIZE } from '../sampling/parameters';
import {
  calendarDateSchema,
  createIntegerSchema,
  idSchema,
  timestampSchema,
} from '../schemaFields';
import { signOffSchema } from '../signOff/signOff';
import { reportExportSchema } from './reportExport';

/** 'zero' is "0 allowed" and 'none' is "Not inspected". */
export const classAqlEntries = {
  aqlCritical: v.picklist(['zero', 'none', ...AQLS]),
  aqlMajor: v.picklist(['none', ...AQLS]),
  aqlMinor: v.picklist(['none', ...AQLS]),
};

const planParametersSchema = v.object({
  lotSize: createIntegerSchema(MIN_LOT_SIZE, MAX_LOT_SIZE),
  level: v.picklist(LEVELS),
  inspectionType: v.picklist(INSPECTION_TYPES),
  ...classAqlEntries,
});
export type PlanParameters = v.InferOutput<typeof planParametersSchema>;
export type ClassAql = PlanParameters['aqlCritical'];

/** Optional text is an empty string. */
export const inspectionHeaderSchema = v.object({
  title: v.string(),
  supplier: v.string(),
  reference: v.string(),
  buyer: v.string(),
  factoryLocation: v.string(),
  inspectionDate: calendarDateSchema,
  ...planParametersSchema.entries,
});
export type InspectionHeader = v.InferOutput<typeof inspectionHeaderSchema>;

/** Copies the earlier findings, so that they outlive a change to or deletion of their record. */
export const earlierInspectionSchema = v.object({
  inspectionId: idSchema,
  reportNumber: v.string(),
  inspectionDate: calendarDateSchema,
  outcome: v.picklist(['reject', 'hold']),
  defects: v.array(v.pick(defectSchema, ['description', 'severity', 'quantity'])),
  failedCheckNames: v.array(v.string()),
});
export type EarlierInspection = v.InferOutput<typeof earlierInspectionSchema>;

export const inspectionSchema = v.object({
  id: idSchema,
  reportNumber: v.string(),
  ...inspectionHeaderSchema.entries,
  codeLetter: v.string(),
  status: v.picklist(['draft', 'completed']),
  completedAt: v.nullable(timestampSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** In the order of entry. */
  defects: v.array(defectSchema),
  checks: v.array(checkSchema),
  cartonSample: v.nullable(cartonSampleSchema),
  /** The first is the cover. */
  generalPhotos: v.array(photoSchema),
  remarks: v.string(),
  signOff: v.nullable(signOffSchema),
  /** Non-null on a re-inspection. */
  earlierInspection: v.nullable(earlierInspectionSchema),
  /** Non-null on a copy that a restore kept beside the phone's own version. */
  restoredFrom: v.nullable(v.object({ inspectionId: idSchema, contentHash: v.string() })),
  /** In ascending order of revision. */
  exports: v.array(reportExportSchema),
});
export type Inspection = v.InferOutput<typeof inspectionSchema>;

export function getAllPhotos(inspection: Inspection): Photo[] {
  return [
    ...inspection.generalPhotos,
    ...inspection.defects.flatMap((defect) => defect.photos),
    ...inspection.checks.flatMap((check) => check.photos),
  ];
}

/** Returns the paths of every photo and report file that `inspection` owns. */
export function getFilePaths(inspection: Inspection): string[] {
  return [...getAllPhotos(inspection), ...inspection.exports].map(({ filePath }) => filePath);
}
