import {
  formatFailedChecks,
  getCheckSummary,
  HOLD_LABEL,
  isOnHold,
} from '../../domain/checks/checkSummary';
import {
  findCompletionBlocker,
  FORM_NAMES,
  type EditorSnapshot,
} from '../../domain/editor/editorSnapshot';
import { getClassPlans, getTotalSampleSize } from '../../domain/inspection/classPlans';
import type { Inspection } from '../../domain/inspection/inspection';
import { REFUSAL_MESSAGES } from '../../domain/inspection/refusal';
import { getVerdict, VERDICT_LABELS, type Verdict } from '../../domain/inspection/verdict';
import { formatCount, formatNumber } from '../../domain/text/numbers';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useAppStore } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useToast } from '../../providers/ToastProvider';

interface Completion {
  markComplete: () => Promise<void>;
  reopen: () => Promise<void>;
}

function getCompletionMessage(inspection: Inspection, verdict: Verdict): string {
  const sampleSize = getTotalSampleSize(getClassPlans(inspection));
  const { failedNames } = getCheckSummary(inspection.checks);
  const paragraphs = [
    verdict.outcome === 'accept'
      ? `Did you inspect all ${formatNumber(sampleSize)} units of the sample?`
      : `${verdict.reason}.`,
    ...verdict.warnings,
    isOnHold(verdict.outcome, inspection.checks) &&
      `${formatFailedChecks(failedNames)} The report will also say “${HOLD_LABEL}”.`,
    'The inspection becomes read-only until you reopen it.',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function useCompletion(inspection: Inspection): Completion {
  const { state, actions } = useAppStore();
  const dialog = useDialog();
  const { hideToast } = useToast();
  const { haptics } = useServices();
  const { openEditor } = useOpenEditor();

  async function offerUnfinishedForm({ id, form }: EditorSnapshot): Promise<void> {
    haptics.playEffect('warning');
    const isConfirmed = await dialog.confirm({
      title: `Unfinished ${FORM_NAMES[form.kind]}`,
      message: REFUSAL_MESSAGES.unfinishedForm,
      confirmLabel: 'Open the form',
    });
    if (isConfirmed) openEditor(() => actions.resumeEditor(id));
  }

  async function markComplete(): Promise<void> {
    hideToast();
    const blocker = findCompletionBlocker(state.getState().unfinishedEditors, inspection.id);
    if (blocker) return offerUnfinishedForm(blocker);

    const verdict = getVerdict({ ...inspection, status: 'completed' });
    if (verdict.unclassifiedCount > 0) {
      const subject = formatCount(verdict.unclassifiedCount, 'defect has', 'defects have');
      haptics.playEffect('warning');
      return dialog.showMessage({
        title: REFUSAL_MESSAGES.unclassifiedDefects,
        message: `${subject} no severity. Unclassified defects are first in the list: tap one to choose its severity.`,
      });
    }

    const choice = await dialog.choose({
      title: `Complete as ${VERDICT_LABELS[verdict.outcome]}?`,
      message: getCompletionMessage(inspection, verdict),
      actions: [
        { value: 'complete', label: verdict.outcome === 'accept' ? 'Yes, complete' : 'Complete' },
        { value: 'signOff', label: 'Complete with signatures' },
      ],
    });
    if (choice === 'signOff') openEditor(() => actions.openSignOffEditor(inspection.id));
    if (choice === 'complete') {
      const result = await actions.completeInspection(inspection.id);
      haptics.playEffect(result === 'saved' ? 'success' : 'warning');
    }
  }

  async function reopen(): Promise<void> {
    const isConfirmed =
      inspection.signOff === null ||
      (await dialog.confirm({
        title: 'Reopen and remove the signatures?',
        message:
          'The signatures and the factory’s comment are removed, because the findings can change.',
        confirmLabel: 'Reopen',
        isDestructive: true,
      }));
    if (isConfirmed) await actions.reopenInspection(inspection.id);
  }

  return { markComplete, reopen };
}
