import { createSerialQueue } from '../storage/serialQueue';

/** Writes the current in-memory value, whatever it is when the task runs, so it can be retried. */
type WriteTask = () => Promise<void>;

export interface WriteQueue {
  /** Resolves to false if the write failed. Also retries the writes that failed earlier. */
  enqueueWrite(key: string, task: WriteTask): Promise<boolean>;
  /** Runs `task` after the queued writes. A failure is ignored: the next launch repeats the work. */
  enqueueCleanup(task: () => Promise<void>): Promise<void>;
  retryFailedWrites(): Promise<void>;
}

export function createWriteQueue(onSettled: (hasFailedWrites: boolean) => void): WriteQueue {
  const runInOrder = createSerialQueue();
  const failedTasks = new Map<string, WriteTask>();

  async function runWrite(key: string, task: WriteTask): Promise<boolean> {
    try {
      await task();
      failedTasks.delete(key);
    } catch {
      failedTasks.set(key, task);
    }
    onSettled(failedTasks.size > 0);
    return !failedTasks.has(key);
  }

  function retryWrites(keys: string[]): Promise<void> {
    return runInOrder(async () => {
      for (const key of keys) {
        const task = failedTasks.get(key);
        if (task) await runWrite(key, task);
      }
    });
  }

  return {
    enqueueWrite(key, task) {
      const result = runInOrder(() => runWrite(key, task));
      void retryWrites([...failedTasks.keys()].filter((failedKey) => failedKey !== key));
      return result;
    },
    enqueueCleanup: (task) => runInOrder(task).catch(() => undefined),
    retryFailedWrites: () => retryWrites([...failedTasks.keys()]),
  };
}
