import { isLowOnSpace } from '../../storage/diskSpace';
import { deleteTemporaryFiles } from '../../storage/temporaryFiles';
import { launchStore } from '../launch';
import type { StoreContext } from '../storeContext';

export interface LifecycleActions {
  /** Loads the stored data and resolves after the orphan sweep. Call it again after a failure. */
  launch(): Promise<void>;
  handleBackground(): Promise<void>;
  retryFailedWrites(): Promise<void>;
}

export function createLifecycleActions(context: StoreContext): LifecycleActions {
  const { state, services, writeQueue, editorAccess } = context;
  let hasLaunched = false;

  async function refreshDiskSpace(): Promise<void> {
    state.setState({ isLowOnSpace: await isLowOnSpace(services.fileSystem) });
  }

  async function retryFailedWrites(): Promise<void> {
    await writeQueue.retryFailedWrites();
    await refreshDiskSpace();
  }

  return {
    async launch() {
      if (hasLaunched && state.getState().loadStatus !== 'failed') return;
      hasLaunched = true;
      await Promise.all([
        launchStore(context),
        deleteTemporaryFiles(services.fileSystem).then(refreshDiskSpace, refreshDiskSpace),
      ]);
    },
    async handleBackground() {
      const session = editorAccess.getSession();
      await (session ? editorAccess.writeSnapshot(session.id) : writeQueue.retryFailedWrites());
    },
    retryFailedWrites,
  };
}
