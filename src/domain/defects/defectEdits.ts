import type { Inspection } from '../inspection/inspection';
import { MAX_DEFECT_COUNT } from '../inspection/limits';
import type { Refusal } from '../inspection/refusal';
import type { Photo } from '../photo/photo';
import type { Defect } from './defect';
import { QUANTITY_RANGE, type DefectFields } from './defectForm';

/** The content of a validated defect form. */
export interface DefectInput extends DefectFields {
  id: string;
  photos: readonly Photo[];
}

export function findDefect(
  { defects }: Pick<Inspection, 'defects'>,
  defectId: string,
): Defect | undefined {
  return defects.find(({ id }) => id === defectId);
}

function replaceDefect(inspection: Inspection, replacement: Defect): Inspection {
  return {
    ...inspection,
    defects: inspection.defects.map((defect) =>
      defect.id === replacement.id ? replacement : defect,
    ),
  };
}

/** Updates the defect that has `input.id` in place, or appends a new one. */
export function upsertDefect(
  inspection: Inspection,
  input: DefectInput,
  now: string,
): Inspection | Refusal {
  const savedDefect = findDefect(inspection, input.id);
  const defect: Defect = {
    ...input,
    inspectionId: inspection.id,
    photos: input.photos.map((photo, sortIndex) => ({ ...photo, defectId: input.id, sortIndex })),
    createdAt: savedDefect?.createdAt ?? now,
    updatedAt: now,
  };
  if (savedDefect) return replaceDefect(inspection, defect);
  if (inspection.defects.length >= MAX_DEFECT_COUNT) return 'defectLimit';
  return { ...inspection, defects: [...inspection.defects, defect] };
}

export function removeDefect(inspection: Inspection, defectId: string): Inspection {
  return { ...inspection, defects: inspection.defects.filter(({ id }) => id !== defectId) };
}

export function addDefectQuantity(
  inspection: Inspection,
  defectId: string,
  delta: number,
  now: string,
): Inspection | Refusal {
  const defect = findDefect(inspection, defectId);
  if (!defect) return 'defectNotFound';
  const quantity = defect.quantity + delta;
  if (quantity < QUANTITY_RANGE.min || quantity > QUANTITY_RANGE.max) return 'quantityLimit';
  return replaceDefect(inspection, { ...defect, quantity, updatedAt: now });
}
