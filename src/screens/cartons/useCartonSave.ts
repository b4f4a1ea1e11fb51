import { useNavigation } from '@react-navigation/native';

import { isRefusal, REFUSAL_MESSAGES } from '../../domain/inspection/refusal';
import { useDialog } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { ChangeResult } from '../../store/records';

interface CartonSave {
  goBack: () => void;
  /** Leaves the screen unless `changeResult` is a refusal, which it explains. */
  finishSave: (changeResult: Promise<ChangeResult>) => Promise<void>;
}

export function useCartonSave(): CartonSave {
  const navigation = useNavigation();
  const { showMessage } = useDialog();
  const { haptics } = useServices();

  function goBack(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    goBack,
    async finishSave(changeResult) {
      const result = await changeResult;
      haptics.playEffect(result === 'saved' ? 'success' : 'warning');
      if (isRefusal(result))
        await showMessage({ title: 'Not saved', message: REFUSAL_MESSAGES[result] });
      else goBack();
    },
  };
}
