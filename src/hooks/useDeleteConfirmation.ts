import type { Photo } from '../domain/photo/photo';
import { useDialog } from '../providers/DialogProvider';
import type { EditorSessionOf } from '../store/editor/editorSession';

/** Names what "its" or "your" precedes: "photo" or "3 photos". */
export function formatOwnedPhotos(photoCount: number): string {
  return photoCount === 1 ? 'photo' : `${photoCount} photos`;
}

/** Returns a function that asks whether to delete the open editor's defect or check. */
export function useDeleteConfirmation({
  form,
  photos,
  pendingImages,
}: EditorSessionOf<'defect' | 'check'>): (savedPhotos: readonly Photo[]) => Promise<boolean> {
  const { confirm } = useDialog();
  return (savedPhotos) => {
    // Photos that the form has removed or added are deleted too.
    const photoIds = new Set([...savedPhotos, ...photos].map(({ id }) => id));
    const photoCount = photoIds.size + pendingImages.length;
    const suffix = photoCount > 0 ? ` and its ${formatOwnedPhotos(photoCount)}` : '';
    return confirm({
      title: `Delete this ${form.kind}${suffix}?`,
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  };
}
