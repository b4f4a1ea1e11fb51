import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuSheet, type MenuAction } from '../../../components/MenuSheet';
import type { CartonSample } from '../../../domain/cartons/cartonSample';
import { useActions } from '../../../providers/AppStoreProvider';
import { useDialog } from '../../../providers/DialogProvider';

interface CartonMenuProps {
  inspectionId: string;
  sample: CartonSample;
  isOpen: boolean;
  onClose: () => void;
}

export function CartonMenu({ inspectionId, sample, ...sheetProps }: CartonMenuProps): ReactElement {
  const navigation = useNavigation();
  const { removeCartons } = useActions();
  const { confirm } = useDialog();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove the cartons?',
      message: 'The numbers and their ticks are lost, and the report will not list them.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeCartons(inspectionId);
  }

  const replaceAction: MenuAction = {
    label: 'Replace a carton',
    description: 'For one that you cannot reach',
    icon: 'swap-horizontal',
    onPress: () => navigation.navigate('CartonReplacement', { inspectionId }),
  };
  const actions: MenuAction[] = [
    ...(sample.cartons.length < sample.cartonCount ? [replaceAction] : []),
    {
      label: 'Change the carton count',
      description: 'Draws new numbers',
      icon: 'shuffle',
      onPress: () => navigation.navigate('CartonCount', { inspectionId }),
    },
    {
      label: 'Remove the cartons',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void confirmRemoval(),
    },
  ];
  return <MenuSheet {...sheetProps} title="Cartons" actions={actions} />;
}
