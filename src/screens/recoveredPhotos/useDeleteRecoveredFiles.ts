import { useActions } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { formatRecoveredCount } from './recoveredFileText';

/** Returns a function that asks for confirmation, then deletes recovered files. */
export function useDeleteRecoveredFiles(): (fileNames: readonly string[]) => Promise<void> {
  const actions = useActions();
  const { confirm, showMessage } = useDialog();
  return async (fileNames) => {
    const isConfirmed = await confirm({
      title: `Delete ${formatRecoveredCount(fileNames)}?`,
      message: 'This cannot be undone. Share anything you still need first.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && !(await actions.deleteRecoveredFiles(fileNames))) {
      await showMessage({
        title: 'Not everything was deleted',
        message: 'What remains is still shown here. Try again.',
      });
    }
  };
}
