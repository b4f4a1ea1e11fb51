import { throwIfAborted, type JobMonitor } from './jobMonitor';
import { yieldToEventLoop } from './yieldToEventLoop';

/** A timer can take a whole frame, so yielding after every chunk would halve the throughput. */
const YIELD_INTERVAL_MS = 50;

/** Most file calls block JavaScript, so a long job calls `advance` between them. */
export interface ProgressTracker {
  setTotal(totalCount: number): void;
  /** Reports and yields at intervals. Rejects once the signal is aborted. */
  advance(completedCount: number): Promise<void>;
}

export function createProgressTracker({ signal, onProgress }: JobMonitor): ProgressTracker {
  let total = Infinity;
  let completed = 0;
  let lastYieldTime = Date.now();

  return {
    setTotal(totalCount) {
      total = Math.max(totalCount, 1);
    },
    async advance(completedCount) {
      completed += completedCount;
      if (Math.abs(Date.now() - lastYieldTime) >= YIELD_INTERVAL_MS) {
        onProgress?.(Math.min(completed / total, 1));
        await yieldToEventLoop();
        lastYieldTime = Date.now();
      }
      throwIfAborted(signal);
    },
  };
}
