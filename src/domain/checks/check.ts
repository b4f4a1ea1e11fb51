import * as v from 'valibot';

import { photoSchema } from '../photo/photo';
import { createIntegerSchema } from '../schemaFields';

/** A decimal number as text, so that a reading on its limit is compared without rounding. */
const decimalSchema = v.pipe(v.string(), v.regex(/^-?\d+(\.\d+)?$/));

const measurementSchema = v.object({
  nominal: decimalSchema,
  lowerTolerance: decimalSchema,
  upperTolerance: decimalSchema,
  unit: v.string(),
  readings: v.array(decimalSchema),
});
export type Measurement = v.InferOutput<typeof measurementSchema>;

const unitCountSchema = v.nullable(createIntegerSchema(0));

export const checkResultSchema = v.picklist(['pass', 'fail', 'notApplicable']);
export type CheckResult = v.InferOutput<typeof checkResultSchema>;

export const checkSchema = v.object({
  /** Unique within its inspection: a key of `STANDARD_CHECK_NAMES`, or a UUID. */
  id: v.string(),
  name: v.string(),
  /** Always 'fail' while a reading is outside its tolerance. */
  result: v.nullable(checkResultSchema),
  note: v.string(),
  photos: v.array(photoSchema),
  /** Non-null only on the Quantity check. */
  quantities: v.nullable(
    v.object({ ordered: unitCountSchema, made: unitCountSchema, packed: unitCountSchema }),
  ),
  measurement: v.nullable(measurementSchema),
});
export type Check = v.InferOutput<typeof checkSchema>;

export const CHECK_RESULT_LABELS: Record<CheckResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  notApplicable: 'N/A',
};

const STANDARD_CHECK_NAMES = {
  quantity: 'Quantity',
  approvedSample: 'Matches approved sample',
  functionAndSafety: 'Function and safety tests',
  labels: 'Labels and barcodes',
  packing: 'Packing',
  shippingMarks: 'Shipping marks',
};

/** A standard check cannot be renamed or deleted. */
export function isStandardCheck(checkId: string): boolean {
  return Object.keys(STANDARD_CHECK_NAMES).includes(checkId);
}

export function isQuantityCheck(checkId: string): boolean {
  return checkId === 'quantity';
}

export function createCheck(id: string, name: string): Check {
  const quantities = isQuantityCheck(id) ? { ordered: null, made: null, packed: null } : null;
  return { id, name, result: null, note: '', photos: [], quantities, measurement: null };
}

export function createStandardChecks(): Check[] {
  return Object.entries(STANDARD_CHECK_NAMES).map(([id, name]) => createCheck(id, name));
}
