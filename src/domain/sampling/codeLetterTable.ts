import type { Level } from './parameters';

export interface LotSizeRange {
  min: number;
  max: number;
  letters: Record<Level, string>;
}

/** ANSI/ASQ Z1.4 Table I, with the values of the public-domain MIL-STD-105E. */
// prettier-ignore
export const CODE_LETTER_TABLE: LotSizeRange[] = [
  { min:       2, max:        8, letters: { S1: 'A', S2: 'A', S3: 'A', S4: 'A', I: 'A', II: 'A', III: 'B' } },
  { min:       9, max:       15, letters: { S1: 'A', S2: 'A', S3: 'A', S4: 'A', I: 'A', II: 'B', III: 'C' } },
  { min:      16, max:       25, letters: { S1: 'A', S2: 'A', S3: 'B', S4: 'B', I: 'B', II: 'C', III: 'D' } },
  { min:      26, max:       50, letters: { S1: 'A', S2: 'B', S3: 'B', S4: 'C', I: 'C', II: 'D', III: 'E' } },
  { min:      51, max:       90, letters: { S1: 'B', S2: 'B', S3: 'C', S4: 'C', I: 'C', II: 'E', III: 'F' } },
  { min:      91, max:      150, letters: { S1: 'B', S2: 'B', S3: 'C', S4: 'D', I: 'D', II: 'F', III: 'G' } },
  { min:     151, max:      280, letters: { S1: 'B', S2: 'C', S3: 'D', S4: 'E', I: 'E', II: 'G', III: 'H' } },
  { min:     281, max:      500, letters: { S1: 'B', S2: 'C', S3: 'D', S4: 'E', I: 'F', II: 'H', III: 'J' } },
  { min:     501, max:    1_200, letters: { S1: 'C', S2: 'C', S3: 'E', S4: 'F', I: 'G', II: 'J', III: 'K' } },
  { min:   1_201, max:    3_200, letters: { S1: 'C', S2: 'D', S3: 'E', S4: 'G', I: 'H', II: 'K', III: 'L' } },
  { min:   3_201, max:   10_000, letters: { S1: 'C', S2: 'D', S3: 'F', S4: 'G', I: 'J', II: 'L', III: 'M' } },
  { min:  10_001, max:   35_000, letters: { S1: 'C', S2: 'D', S3: 'F', S4: 'H', I: 'K', II: 'M', III: 'N' } },
  { min:  35_001, max:  150_000, letters: { S1: 'D', S2: 'E', S3: 'G', S4: 'J', I: 'L', II: 'N', III: 'P' } },
  { min: 150_001, max:  500_000, letters: { S1: 'D', S2: 'E', S3: 'G', S4: 'J', I: 'M', II: 'P', III: 'Q' } },
  { min: 500_001, max: Infinity, letters: { S1: 'D', S2: 'E', S3: 'H', S4: 'K', I: 'N', II: 'Q', III: 'R' } },
];
