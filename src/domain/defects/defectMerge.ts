import type { Inspection } from '../inspection/inspection';
import { MAX_LONG_TEXT_LENGTH, MAX_PHOTO_COUNT, MAX_QUANTITY } from '../inspection/limits';
import type { Refusal } from '../inspection/refusal';
import { normalizeSearchText } from '../text/searchText';
import { countCharacters } from '../text/textField';
import type { Defect } from './defect';
import { findDefect, removeDefect, upsertDefect, type DefectInput } from './defectEdits';
import type { DefectFields } from './defectForm';

export type MergeLimit = 'quantity' | 'photos' | 'notes';

type DefectKind = Pick<DefectFields, 'severity' | 'description'>;
export type MergeSource = Pick<DefectFields, 'quantity' | 'notes'> & { photoCount: number };

function isSameKind(first: DefectKind, second: DefectKind): boolean {
  return (
    first.severity === second.severity &&
    normalizeSearchText(first.description) === normalizeSearchText(second.description)
  );
}

/**
 * Returns the other defects that have the severity and description of the form, newest first.
 * Returns none if the form leaves both as saved: the user already chose to keep it separate.
 */
export function findDuplicateDefects(
  inspection: Inspection,
  form: DefectKind & { id: string },
): Defect[] {
  const savedDefect = findDefect(inspection, form.id);
  if (savedDefect && isSameKind(savedDefect, form)) return [];
  return inspection.defects.filter((defect) => isSameKind(defect, form)).reverse();
}

function joinNotes(first: string, second: string): string {
  return [first, second].filter((notes) => notes !== '').join('\n');
}

/** Returns the limit that adding `source` to `target` would exceed, and null if all of it fits. */
export function getExceededMergeLimit(target: Defect, source: MergeSource): MergeLimit | null {
  if (target.quantity + source.quantity > MAX_QUANTITY) return 'quantity';
  if (target.photos.length + source.photoCount > MAX_PHOTO_COUNT) return 'photos';
  if (countCharacters(joinNotes(target.notes, source.notes)) > MAX_LONG_TEXT_LENGTH) return 'notes';
  return null;
}

/** Adds the quantity, notes and photos of `source` to a saved defect, and removes its own row. */
export function mergeDefect(
  inspection: Inspection,
  source: DefectInput,
  targetDefectId: string,
  now: string,
): Inspection | Refusal {
  const remainder = removeDefect(inspection, source.id);
  const target = findDefect(remainder, targetDefectId);
  if (!target) return 'defectNotFound';
  if (getExceededMergeLimit(target, { ...source, photoCount: source.photos.length })) {
    return 'mergeLimit';
  }
  const merged: DefectInput = {
    ...target,
    quantity: target.quantity + source.quantity,
    notes: joinNotes(target.notes, source.notes),
    photos: [...target.photos, ...source.photos],
  };
  return upsertDefect(remainder, merged, now);
}
