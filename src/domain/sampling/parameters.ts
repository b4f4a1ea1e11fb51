export const MIN_LOT_SIZE = 2;
export const MAX_LOT_SIZE = 10_000_000;

export const LEVELS = ['S1', 'S2', 'S3', 'S4', 'I', 'II', 'III'] as const;
export type Level = (typeof LEVELS)[number];

// prettier-ignore
export const AQLS = [
  '0.010', '0.015', '0.025', '0.040', '0.065', '0.10', '0.15', '0.25', '0.40', '0.65', '1.0', '1.5',
  '2.5', '4.0', '6.5', '10', '15', '25', '40', '65', '100', '150', '250', '400', '650', '1000',
] as const;
export type Aql = (typeof AQLS)[number];

export const INSPECTION_TYPES = ['normal', 'tightened', 'reduced'] as const;
export type InspectionType = (typeof INSPECTION_TYPES)[number];

export const INSPECTION_TYPE_LABELS: Record<InspectionType, string> = {
  normal: 'Normal',
  tightened: 'Tightened',
  reduced: 'Reduced',
};

/** Z1.4 expresses an AQL above 10 in defects per hundred units only, not in percent defective. */
export function isDefectsPerHundredUnits(aql: Aql): boolean {
  return Number(aql) > 10;
}

export function formatLevel(level: Level): string {
  return level.replace(/^S/, 'S-');
}
