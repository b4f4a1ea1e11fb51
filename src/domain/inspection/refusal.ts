import { formatByteCount } from '../text/numbers';
import type { Inspection } from './inspection';
import { MAX_CHECK_COUNT, MAX_DEFECT_COUNT, MAX_QUANTITY, MAX_RECORD_BYTE_COUNT } from './limits';

export const REFUSAL_MESSAGES = {
  notFound: 'This inspection is no longer on this phone.',
  readOnly: 'This inspection is completed. Reopen it to make changes.',
  unclassifiedDefects: 'Classify all defects first',
  unfinishedForm: 'This inspection has an unfinished form. Save or discard it, then complete.',
  changedWhileSaving: 'You changed this form while its photos were being added. Save it again.',
  defectLimit: `An inspection holds up to ${MAX_DEFECT_COUNT} defects. Add to the quantity of a saved defect instead.`,
  defectNotFound: 'This defect has been deleted.',
  quantityLimit: `A defect holds a quantity from 1 to ${MAX_QUANTITY}.`,
  defectHasUnfinishedForm:
    'The saved defect has unsaved changes of its own. Keep this one separate.',
  mergeLimit: 'The saved defect has no room for all of this. Save it as a separate defect.',
  checkLimit: `An inspection holds up to ${MAX_CHECK_COUNT} checks. Delete one of your own, or add to a note instead.`,
  sizeLimit: `An inspection holds up to ${formatByteCount(MAX_RECORD_BYTE_COUNT)} of text. Shorten some notes, then save again.`,
};

/** The reason why a change is not allowed. */
export type Refusal = keyof typeof REFUSAL_MESSAGES;

/** A pure change. `now` is a UTC timestamp. */
export type InspectionEdit = (inspection: Inspection, now: string) => Inspection | Refusal;

export function isRefusal(result: unknown): result is Refusal {
  return typeof result === 'string' && result in REFUSAL_MESSAGES;
}
