import { CODE_LETTER_TABLE, type LotSizeRange } from './codeLetterTable';
import {
  AQLS,
  MAX_LOT_SIZE,
  MIN_LOT_SIZE,
  type Aql,
  type InspectionType,
  type Level,
} from './parameters';
import { PLAN_TABLES, type PlanRow } from './planTables';

export interface SamplingInputs {
  lotSize: number;
  level: Level;
  aql: Aql;
  inspectionType: InspectionType;
}

export interface SamplingPlan {
  /** The letter for the lot size and level. */
  codeLetter: string;
  /** The letter whose n, Ac and Re apply: where the arrow leads, otherwise `codeLetter`. */
  planLetter: string;
  /** n, capped at the lot size. */
  sampleSize: number;
  ac: number;
  re: number;
  redirected: boolean;
  fullInspection: boolean;
}

export function getLotSizeRange(lotSize: number): LotSizeRange {
  const range = CODE_LETTER_TABLE.find(({ min, max }) => lotSize >= min && lotSize <= max);
  if (!range || !Number.isInteger(lotSize) || lotSize > MAX_LOT_SIZE) {
    throw new RangeError(
      `lotSize must be an integer from ${MIN_LOT_SIZE} to ${MAX_LOT_SIZE}, received ${lotSize}`,
    );
  }
  return range;
}

export function getCodeLetter(lotSize: number, level: Level): string {
  return getLotSizeRange(lotSize).letters[level];
}

function getPlanRow(letter: string, inspectionType: InspectionType): PlanRow {
  const row = PLAN_TABLES[inspectionType].find((candidate) => candidate.letter === letter);
  if (!row) throw new RangeError(`The ${inspectionType} table has no row for letter ${letter}`);
  return row;
}

export function getLetterSampleSize(letter: string, inspectionType: InspectionType): number {
  return getPlanRow(letter, inspectionType).sampleSize;
}

/** An arrow leads to the first plan in its direction, and that row's n applies with it. */
export function getSamplingPlan(inputs: SamplingInputs): SamplingPlan {
  const { lotSize, level, aql, inspectionType } = inputs;
  const codeLetter = getCodeLetter(lotSize, level);
  const rows = PLAN_TABLES[inspectionType];
  const startRow = getPlanRow(codeLetter, inspectionType);
  const startIndex = rows.indexOf(startRow);
  const columnIndex = AQLS.indexOf(aql);
  const candidateRows =
    startRow.cells[columnIndex] === 'up'
      ? rows.slice(0, startIndex).reverse()
      : rows.slice(startIndex);

  for (const { letter, sampleSize, cells } of candidateRows) {
    const cell = cells[columnIndex];
    if (typeof cell !== 'object') continue;
    return {
      codeLetter,
      planLetter: letter,
      sampleSize: Math.min(sampleSize, lotSize),
      ac: cell.ac,
      re: cell.re,
      redirected: letter !== codeLetter,
      fullInspection: sampleSize >= lotSize,
    };
  }
  throw new RangeError(`The ${inspectionType} table has no plan for ${codeLetter} at aql ${aql}`);
}

/** True if a count can fall between Ac and Re, as on most reduced plans. */
export function hasGap({ ac, re }: SamplingPlan): boolean {
  return re > ac + 1;
}
