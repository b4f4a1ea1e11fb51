import { useEffect, useRef } from 'react';

interface CancellableJob {
  /** Does nothing while a job is running, so that a double tap starts one. */
  runJob: (job: (signal: AbortSignal) => Promise<void>) => void;
  cancelJob: () => void;
}

/** Runs one job at a time, and aborts its signal when the component unmounts. */
export function useCancellableJob(): CancellableJob {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    runJob(job) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      void job(controllerRef.current.signal).finally(() => {
        controllerRef.current = null;
      });
    },
    cancelJob: () => controllerRef.current?.abort(),
  };
}
