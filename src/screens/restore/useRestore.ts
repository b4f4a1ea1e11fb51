import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ProblemText } from '../../components/problemTexts';
import { useCancellableJob } from '../../hooks/useCancellableJob';
import { useActions } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useToast } from '../../providers/ToastProvider';
import type { RestorePreview } from '../../store/actions/restoreActions';
import { getOpenFailureText, getRestoreFailureText } from './restoreTexts';

type RestoreStep =
  | { name: 'choosing' }
  | { name: 'checking' | 'restoring'; fraction: number }
  | { name: 'reviewing'; preview: RestorePreview }
  | { name: 'failed'; problem: ProblemText }
  | { name: 'restored'; addedCount: number };

interface RestoreControl {
  step: RestoreStep;
  /** True while the system's picker is open or copies the chosen file, which can take a minute. */
  isPicking: boolean;
  openBackup: () => void;
  cancelCheck: () => void;
  restoreBackup: (keepBothIds: ReadonlySet<string>) => void;
}

export function useRestore(): RestoreControl {
  const actions = useActions();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const { runJob, cancelJob } = useCancellableJob();
  const [step, setStep] = useState<RestoreStep>({ name: 'choosing' });
  const [isPicking, setIsPicking] = useState(false);

  useEffect(() => () => void actions.closeBackup(), [actions]);
  usePreventRemove(step.name === 'restoring', () =>
    showToast({ message: 'Wait until the restore finishes' }),
  );

  function showProblem(problem: ProblemText): void {
    haptics.playEffect('warning');
    setStep({ name: 'failed', problem });
  }

  async function openBackup(signal: AbortSignal): Promise<void> {
    setIsPicking(true);
    const onProgress = (fraction: number): void => setStep({ name: 'checking', fraction });
    const result = await actions.openBackup({ signal, onProgress });
    setIsPicking(false);
    if (result.status === 'ready') setStep({ name: 'reviewing', preview: result.preview });
    else if (result.status === 'failed') showProblem(getOpenFailureText(result.failure));
    else setStep({ name: 'choosing' });
  }

  async function restoreBackup(keepBothIds: ReadonlySet<string>): Promise<void> {
    const onProgress = (fraction: number): void => setStep({ name: 'restoring', fraction });
    onProgress(0);
    const { addedCount, failure } = await actions.restoreBackup(keepBothIds, onProgress);
    if (failure) return showProblem(getRestoreFailureText(failure, addedCount));
    haptics.playEffect('success');
    setStep({ name: 'restored', addedCount });
  }

  return {
    step,
    isPicking,
    openBackup: () => runJob(openBackup),
    cancelCheck: cancelJob,
    restoreBackup: (keepBothIds) => runJob(() => restoreBackup(keepBothIds)),
  };
}
