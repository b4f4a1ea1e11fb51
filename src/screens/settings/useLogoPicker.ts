import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useActions } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { LogoProblem } from '../../store/logoActions';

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
  const isOpenRef = useRef(false);

  useEffect(() => {
    if (problem !== 'libraryDenied') return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      void imagePicker.hasPermission('gallery').then((isGranted) => isGranted && setProblem(null));
    });
    return () => subscription.remove();
  }, [problem, imagePicker]);

  async function openPicker(): Promise<void> {
    if (isOpenRef.current) return;
    isOpenRef.current = true;
    setIsPicking(true);
    setProblem(null);
    setProblem(await pickLogo());
    setIsPicking(false);
    isOpenRef.current = false;
  }

  return { isPicking, problem, openPicker: () => void openPicker() };
}
