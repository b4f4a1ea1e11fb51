/** Lets the caller follow and cancel a long job. By default, progress is a fraction from 0 to 1. */
export interface JobMonitor<Progress = number> {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('Aborted: signal.aborted=true');
}
