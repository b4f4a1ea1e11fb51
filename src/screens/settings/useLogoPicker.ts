import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useCancellableJob } from '../../hooks/useCancellableJob';
import { useActions } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { LogoProblem } from '../../store/actions/logoActions';

interface LogoPicker {
  isPicking: boolean;
  /** Why the last attempt gave no logo. */
  problem: LogoProblem | null;
  openPicker: () => void;
}

export function useLogoPicker(): LogoPicker {
  const { pickLogo } = useActions();
  const { imagePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [problem, setProblem] = useState<LogoProblem | null>(null);
  // A second tap can arrive before `isPicking` renders, and iOS would drop the first picker's result.
  const { runJob } = useCancellableJob();

  useEffect(() => {
    if (problem !== 'libraryDenied') return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      void imagePicker.hasPermission('gallery').then((isGranted) => isGranted && setProblem(null));
    });
    return () => subscription.remove();
  }, [problem, imagePicker]);

  async function openPicker(): Promise<void> {
    setIsPicking(true);
    setProblem(null);
    setProblem(await pickLogo());
    setIsPicking(false);
  }

  return { isPicking, problem, openPicker: () => runJob(openPicker) };
}
