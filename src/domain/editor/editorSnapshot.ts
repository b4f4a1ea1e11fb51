import * as v from 'valibot';

import { checkFormSchema } from '../checks/checkForm';
import { defectFormSchema } from '../defects/defectForm';
import type { Inspection } from '../inspection/inspection';
import { inspectionFormSchema } from '../inspection/inspectionForm';
import { MAX_GENERAL_PHOTO_COUNT, MAX_PHOTO_COUNT } from '../inspection/limits';
import { remarksFormSchema } from '../inspection/remarksForm';
import { photoSchema, photoSourceSchema } from '../photo/photo';
import { idSchema, timestampSchema } from '../schemaFields';
import { signOffFormSchema } from '../signOff/signOffForm';

/** Captions belong to the photos, so this form has no values of its own. */
const photosFormSchema = v.object({ kind: v.literal('photos'), values: v.object({}) });

const editorFormSchema = v.variant('kind', [
  inspectionFormSchema,
  defectFormSchema,
  checkFormSchema,
  photosFormSchema,
  remarksFormSchema,
  signOffFormSchema,
]);
export type EditorForm = v.InferOutput<typeof editorFormSchema>;

export const FORM_NAMES: Record<EditorForm['kind'], string> = {
  inspection: 'inspection',
  defect: 'defect',
  check: 'check',
  photos: 'photos',
  remarks: 'remarks',
  signOff: 'sign-off',
};

/** The picker's unprocessed copy in the cache. */
const pickedImageSchema = v.object({
  uri: v.string(),
  source: photoSourceSchema,
  pickedAt: timestampSchema,
});
export type PickedImage = v.InferOutput<typeof pickedImageSchema>;

/** An unsaved form, persisted so that it survives the death of the process. */
export const editorSnapshotSchema = v.object({
  id: idSchema,
  /** For a new inspection, the id that it will have. */
  inspectionId: idSchema,
  form: editorFormSchema,
  photos: v.array(photoSchema),
  /** Picked, but not yet resized and stored. */
  pendingImages: v.array(pickedImageSchema),
  /** Non-null while the camera or the gallery is open. */
  openPicker: v.nullable(photoSourceSchema),
});
export type EditorSnapshot = v.InferOutput<typeof editorSnapshotSchema>;

export function getPhotoLimit(form: EditorForm): number {
  return form.kind === 'photos' ? MAX_GENERAL_PHOTO_COUNT : MAX_PHOTO_COUNT;
}

/** Equal for two forms that edit the same part of the same inspection. */
export function getEditorTarget({
  inspectionId,
  form,
}: Pick<EditorSnapshot, 'inspectionId' | 'form'>): string {
  if (form.kind === 'defect') return `${inspectionId}/defect/${form.defectId}`;
  if (form.kind === 'check') return `${inspectionId}/check/${form.checkId}`;
  return `${inspectionId}/${form.kind}`;
}

/** Returns a form whose findings the verdict and the report would lack if completed now. */
export function findCompletionBlocker(
  unfinishedEditors: readonly EditorSnapshot[],
  inspectionId: string,
): EditorSnapshot | undefined {
  return unfinishedEditors.find(
    (snapshot) => snapshot.inspectionId === inspectionId && snapshot.form.kind !== 'signOff',
  );
}

/** `inspection` is the record with the snapshot's `inspectionId`, if there is one. */
export function canResumeEditor(
  { form }: EditorSnapshot,
  inspection: Inspection | undefined,
): boolean {
  // Signatures attest to the findings that the signers saw.
  if (form.kind === 'signOff' && form.inspectionUpdatedAt !== inspection?.updatedAt) return false;
  return inspection ? inspection.status === 'draft' : form.kind === 'inspection';
}
