import { useNavigation } from '@react-navigation/native';

import { isRefusal, REFUSAL_MESSAGES } from '../domain/inspection/refusal';
import { useDialog } from '../providers/DialogProvider';
import { useServices } from '../providers/ServicesProvider';
import type { ChangeResult } from '../store/records';

interface FormExit {
  /** Does nothing on the second of two quick taps. */
  goBack: () => void;
  /** Leaves the screen unless `result` is a refusal, which it explains. */
  handleSaveResult: (result: ChangeResult, leaveScreen?: () => void) => Promise<void>;
}

export function useFormExit(): FormExit {
  const navigation = useNavigation();
  const { showMessage } = useDialog();
  const { haptics } = useServices();

  function goBack(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    goBack,
    async handleSaveResult(result, leaveScreen = goBack) {
      haptics.playEffect(result === 'saved' ? 'success' : 'warning');
      if (!isRefusal(result)) return leaveScreen();
      await showMessage({ title: 'Not saved', message: REFUSAL_MESSAGES[result] });
    },
  };
}
