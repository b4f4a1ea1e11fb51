import { useCallback, useEffect, useRef, useState } from 'react';

import { useActions } from '../../providers/AppStoreProvider';
import type { ExportProgress } from '../../report/pdf/exportMonitor';
import type { ExportFailure, ReadyReport } from '../../store/reportActions';

type ExportState =
  | { status: 'building'; progress: ExportProgress | null }
  | { status: 'ready' }
  | { status: ExportFailure };

interface ReportExportControl {
  state: ExportState;
  /** The last report that was ready. It outlasts a failed or cancelled Regenerate. */
  report: ReadyReport | null;
  /** Does nothing while an export is running. */
  regenerate: () => void;
  retry: () => void;
  cancel: () => void;
}

const STARTING_STATE: ExportState = { status: 'building', progress: null };

/** Exports on mount, and cancels on unmount. */
export function useReportExport(inspectionId: string): ReportExportControl {
  const actions = useActions();
  const [state, setState] = useState<ExportState>(STARTING_STATE);
  const [report, setReport] = useState<ReadyReport | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const startExport = useCallback(
    (shouldRegenerate: boolean): void => {
      const controller = new AbortController();
      const { signal } = controller;
      controllerRef.current = controller;
      const onProgress = (progress: ExportProgress): void => {
        if (!signal.aborted) setState({ status: 'building', progress });
      };
      void actions
        .exportReport(inspectionId, { signal, onProgress, shouldRegenerate })
        .then((result) => {
          if (signal.aborted) return;
          // Photo reads that outlast a failure must not report progress.
          controller.abort();
          if (result.status === 'ready') setReport(result);
          setState({ status: result.status });
        });
    },
    [actions, inspectionId],
  );

  useEffect(() => {
    startExport(false);
    return () => controllerRef.current?.abort();
  }, [startExport]);

  function restartExport(shouldRegenerate: boolean): void {
    if (!controllerRef.current?.signal.aborted) return;
    setState(STARTING_STATE);
    startExport(shouldRegenerate);
  }

  return {
    state,
    report,
    regenerate: () => restartExport(true),
    retry: () => restartExport(report !== null),
    cancel() {
      controllerRef.current?.abort();
      setState({ status: 'cancelled' });
    },
  };
}
