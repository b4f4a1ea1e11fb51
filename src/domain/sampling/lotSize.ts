import { parseWholeNumber, type WholeNumberResult } from '../text/wholeNumber';
import { MAX_LOT_SIZE, MIN_LOT_SIZE } from './parameters';

export const LOT_SIZE_RANGE = { min: MIN_LOT_SIZE, max: MAX_LOT_SIZE };

export function parseLotSize(text: string): WholeNumberResult {
  return parseWholeNumber(text, LOT_SIZE_RANGE);
}
