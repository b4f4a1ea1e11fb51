import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Defect } from '../../../domain/defects/defect';
import { findDefect } from '../../../domain/defects/defectEdits';
import { getClassPlans, getSubsampleNote } from '../../../domain/inspection/classPlans';
import type { Inspection } from '../../../domain/inspection/inspection';
import { MAX_QUANTITY } from '../../../domain/inspection/limits';
import { getVerdict } from '../../../domain/inspection/verdict';
import { useAppStore } from '../../../providers/AppStoreProvider';
import { useServices } from '../../../providers/ServicesProvider';
import { useToast } from '../../../providers/ToastProvider';
import { findInspection } from '../../../store/appState';
import { INCREMENT_COLUMN_WIDTH } from './DefectRow';

const MAX_TOAST_DESCRIPTION_LENGTH = 40;

function shortenDescription(description: string): string {
  const characters = Array.from(description);
  return characters.length > MAX_TOAST_DESCRIPTION_LENGTH
    ? `${characters.slice(0, MAX_TOAST_DESCRIPTION_LENGTH).join('')}…`
    : description;
}

/** Repeats a rejection, because a screen reader may cut off the verdict to speak this message. */
function getIncrementMessage(inspection: Inspection, defect: Defect): string {
  const { severity, description, quantity } = defect;
  const classResult = getVerdict(inspection).classResults.find((row) => row.severity === severity);
  return [
    `${shortenDescription(description)}: now ${quantity}`,
    classResult?.state === 'overLimit' && 'The lot is rejected',
    classResult?.exceedsSampleSize && 'That is more units than the sample has',
    severity && getSubsampleNote(getClassPlans(inspection), severity),
  ]
    .filter(Boolean)
    .join('. ');
}

/** Returns a stable handler for +1, which saves at once and offers Undo. */
export function useDefectIncrement(): (defect: Defect) => void {
  const { state, actions } = useAppStore();
  const { haptics } = useServices();
  const { showToast, hideToast } = useToast();

  // Undo must not change a defect behind an open editor or report.
  useFocusEffect(useCallback(() => hideToast, [hideToast]));

  return useCallback(
    ({ id, inspectionId }) => {
      // Read from the store: the row may not have rendered since the previous tap.
      const previous = findInspection(state.getState(), inspectionId);
      void actions.changeDefectQuantity(inspectionId, id, 1);
      const inspection = findInspection(state.getState(), inspectionId);
      const defect = inspection && findDefect(inspection, id);
      if (!defect) return;

      // A toast over the +1 buttons would turn a second quick tap into Undo.
      const rightInset = INCREMENT_COLUMN_WIDTH;
      if (inspection === previous) {
        haptics.playEffect('warning');
        showToast({ message: `A defect’s quantity stops at ${MAX_QUANTITY}`, rightInset });
        return;
      }
      const undo = (): void => void actions.changeDefectQuantity(inspectionId, id, -1);
      haptics.playEffect('selection');
      showToast({
        message: getIncrementMessage(inspection, defect),
        action: { label: 'Undo', onPress: undo },
        rightInset,
      });
    },
    [state, actions, haptics, showToast],
  );
}
