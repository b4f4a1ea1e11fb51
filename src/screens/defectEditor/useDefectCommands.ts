import type { Defect } from '../../domain/defects/defect';
import type { DefectFields } from '../../domain/defects/defectForm';
import {
  findDuplicateDefects,
  getExceededMergeLimit,
  type MergeLimit,
  type MergeSource,
} from '../../domain/defects/defectMerge';
import type { Inspection } from '../../domain/inspection/inspection';
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_QUANTITY,
} from '../../domain/inspection/limits';
import { formatNumber } from '../../domain/text/numbers';
import { formatOwnedPhotos, useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useActions } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import type { EditorSessionOf } from '../../store/editor/editorSession';

const MERGE_LIMIT_TEXTS: Record<MergeLimit, string> = {
  quantity: `a quantity above ${MAX_QUANTITY}`,
  photos: `more than ${MAX_PHOTO_COUNT} photos`,
  notes: `more than ${formatNumber(MAX_LONG_TEXT_LENGTH)} characters of notes`,
};

interface DefectCommands {
  cancel: () => void;
  /** Asks first if the form duplicates a saved defect. */
  saveDefect: (fields: DefectFields) => Promise<void>;
  deleteDefect: (savedDefect: Defect) => Promise<void>;
}

function describeMerge(target: Defect, source: MergeSource): string {
  const { description, severity, quantity } = target;
  const existing = `“${description}” is already listed as ${severity ?? 'unclassified'}, quantity ${quantity}.`;
  const limit = getExceededMergeLimit(target, source);
  if (limit) return `${existing} The two together would have ${MERGE_LIMIT_TEXTS[limit]}.`;

  const carriedParts = [
    source.photoCount > 0 ? formatOwnedPhotos(source.photoCount) : '',
    source.notes !== '' ? 'notes' : '',
  ].filter((part) => part !== '');
  const carried = carriedParts.length > 0 ? ` and keeps your ${carriedParts.join(' and ')}` : '';
  return `${existing} Adding to it makes ${quantity + source.quantity}${carried}.`;
}

export function useDefectCommands(
  session: EditorSessionOf<'defect'>,
  inspection: Inspection,
): DefectCommands {
  const actions = useActions();
  const dialog = useDialog();
  const { cancel, finishSave } = useEditorExit(session);
  const confirmDelete = useDeleteConfirmation(session);
  const { form, photos, pendingImages } = session;

  async function saveDefect(fields: DefectFields): Promise<void> {
    const source = { ...fields, photoCount: photos.length + pendingImages.length };
    const duplicates = findDuplicateDefects(inspection, { ...fields, id: form.defectId });
    const target = duplicates.find((defect) => !getExceededMergeLimit(defect, source));
    const duplicate = target ?? duplicates[0];
    if (!duplicate) return finishSave(() => actions.saveDefectEditor(fields));

    const separateAction = { value: 'separate', label: 'Keep separate' } as const;
    const choice = await dialog.choose({
      title: target ? 'Add to the saved defect?' : 'Save as a separate defect?',
      message: describeMerge(duplicate, source),
      actions: target ? [{ value: 'merge', label: 'Add to it' }, separateAction] : [separateAction],
    });
    if (choice === 'merge') await finishSave(() => actions.mergeDefectEditor(fields, duplicate.id));
    if (choice === 'separate') await finishSave(() => actions.saveDefectEditor(fields));
  }

  async function deleteDefect(savedDefect: Defect): Promise<void> {
    if (await confirmDelete(savedDefect.photos))
      await finishSave(() => actions.deleteEditedDefect());
  }

  return { cancel, saveDefect, deleteDefect };
}
