import { useCallback } from 'react';

import { getAllPhotos, type Inspection } from '../domain/inspection/inspection';
import { formatCount } from '../domain/text/numbers';
import { useActions } from '../providers/AppStoreProvider';
import { useDialog } from '../providers/DialogProvider';

/** `beforeDelete` runs once the user has confirmed, to leave a screen that shows the inspection. */
type DeleteInspection = (inspection: Inspection, beforeDelete?: () => void) => Promise<void>;

function formatConsequence(inspection: Inspection): string {
  const counts = {
    defect: inspection.defects.length,
    photo: getAllPhotos(inspection).length,
    report: inspection.exports.length,
  };
  const contents = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const contentList = [contents.slice(0, -1).join(', '), contents.at(-1)]
    .filter(Boolean)
    .join(' and ');
  const suffix = contentList ? `, with its ${contentList}` : '';
  return `“${inspection.title}” will be removed from this phone${suffix}. This cannot be undone.`;
}

/** Returns a function that asks for confirmation, then deletes an inspection and its files. */
export function useDeleteInspection(): DeleteInspection {
  const actions = useActions();
  const { confirm } = useDialog();
  return useCallback(
    async (inspection, beforeDelete) => {
      const isConfirmed = await confirm({
        title: 'Delete this inspection?',
        message: formatConsequence(inspection),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      beforeDelete?.();
      await actions.deleteInspection(inspection.id);
    },
    [actions, confirm],
  );
}
