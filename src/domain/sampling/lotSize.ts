import { parseWholeNumber, type WholeNumberResult } from '../text/wholeNumber';
import { MAX_LOT_SIZE, MIN_LOT_SIZE } from './parameters';

export const LOT_SIZE_RANGE = { min: MIN_LOT_SIZE, max: MAX_LOT_SIZE };

export function parseLotSize(text: string): WholeNumberResult {
  return parseWholeNumber(text, LOT_SIZE_RANGE);
}

/** Returns true if more digits can make `text` a lot size, as they can "1" and "1,2". */
export function isLotSizePrefix(text: string): boolean {
  return ['0', '00', '000'].some((digits) => parseLotSize(text + digits).ok);
}
