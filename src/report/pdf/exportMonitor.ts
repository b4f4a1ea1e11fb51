export type ExportProgress =
  { stage: 'photos'; preparedCount: number; photoCount: number } | { stage: 'pages' };

/** Lets the caller follow and cancel an export. */
export interface ExportMonitor {
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled({ signal }: ExportMonitor): void {
  if (signal?.aborted) throw new Error('The export was cancelled: signal.aborted=true');
}
