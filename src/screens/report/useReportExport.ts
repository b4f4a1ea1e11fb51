import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useActions } from '../../providers/AppStoreProvider';
import type { ExportProgress } from '../../report/pdf/exportMonitor';
import type { ExportFailure, ReadyReport } from '../../store/actions/reportActions';

type ExportStatus = 'building' | 'ready' | ExportFailure;

export type ProgressStore = StoreApi<ExportProgress | null>;

interface ReportExportControl {
  status: ExportStatus;
  /** A store of its own, so that each photo renders the progress card and not the screen. */
  progressStore: ProgressStore;
  /** The last report that was ready. It outlasts a failed or cancelled Regenerate. */
  report: ReadyReport | null;
  /** Does nothing while an export is running. */
  regenerate: () => void;
  retry: () => void;
  cancel: () => void;
}

/** Exports on mount, and cancels on unmount. */
export function useReportExport(inspectionId: string): ReportExportControl {
  const actions = useActions();
  const [status, setStatus] = useState<ExportStatus>('building');
  const [progressStore] = useState(() => createStore<ExportProgress | null>(() => null));
  const [report, setReport] = useState<ReadyReport | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const startExport = useCallback(
    (shouldRegenerate: boolean): void => {
      const controller = new AbortController();
      const { signal } = controller;
      controllerRef.current = controller;
      const onProgress = (progress: ExportProgress): void => {
        if (!signal.aborted) progressStore.setState(progress, true);
      };
      void actions
        .exportReport(inspectionId, { signal, onProgress, shouldRegenerate })
        .then((result) => {
          if (signal.aborted) return;
          // Photo reads that outlast a failure must not report progress.
          controller.abort();
          if (result.status === 'ready') setReport(result);
          setStatus(result.status);
        });
    },
    [actions, inspectionId, progressStore],
  );

  useEffect(() => {
    startExport(false);
    return () => controllerRef.current?.abort();
  }, [startExport]);

  function restartExport(shouldRegenerate: boolean): void {
    if (!controllerRef.current?.signal.aborted) return;
    progressStore.setState(null, true);
    setStatus('building');
    startExport(shouldRegenerate);
  }

  return {
    status,
    progressStore,
    report,
    regenerate: () => restartExport(true),
    retry: () => restartExport(report !== null),
    cancel() {
      controllerRef.current?.abort();
      setStatus('cancelled');
    },
  };
}
