import { useState } from 'react';

import { SHARE_PROBLEM_TEXTS } from '../../components/problemTexts';
import type { BackupScope } from '../../domain/backup/backupScope';
import { useCancellableJob } from '../../hooks/useCancellableJob';
import { useActions } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { BackupFailure } from '../../storage/backup/backupErrors';
import type { BackupFile } from '../../store/actions/backupActions';

type BackupStep =
  | { name: 'choosing'; failure: BackupFailure | null }
  | { name: 'writing'; fraction: number }
  | { name: 'ready'; file: BackupFile; wasShared: boolean };

interface BackupControl {
  step: BackupStep;
  startBackup: (scope: BackupScope) => void;
  cancelBackup: () => void;
  shareBackup: (file: BackupFile) => void;
}

export function useBackup(): BackupControl {
  const actions = useActions();
  const { haptics } = useServices();
  const { showMessage } = useDialog();
  const { runJob, cancelJob } = useCancellableJob();
  const [step, setStep] = useState<BackupStep>({ name: 'choosing', failure: null });

  async function createBackup(scope: BackupScope, signal: AbortSignal): Promise<void> {
    const onProgress = (fraction: number): void => setStep({ name: 'writing', fraction });
    onProgress(0);
    const result = await actions.createBackup(scope, { signal, onProgress });
    if (result.status === 'ready') {
      haptics.playEffect('success');
      setStep({ name: 'ready', file: result.file, wasShared: false });
    } else {
      setStep({ name: 'choosing', failure: result.status === 'failed' ? result.failure : null });
    }
  }

  async function shareBackup(file: BackupFile): Promise<void> {
    const problem = SHARE_PROBLEM_TEXTS[await actions.shareBackup(file)];
    if (problem) void showMessage(problem);
    else setStep({ name: 'ready', file, wasShared: true });
  }

  return {
    step,
    startBackup: (scope) => runJob((signal) => createBackup(scope, signal)),
    cancelBackup: cancelJob,
    shareBackup: (file) => runJob(() => shareBackup(file)),
  };
}
