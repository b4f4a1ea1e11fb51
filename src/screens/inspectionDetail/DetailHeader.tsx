import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuAction } from '../../components/MenuSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Inspection } from '../../domain/inspection/inspection';
import { getReinspectionOutcome } from '../../domain/inspection/inspectionCopies';
import { formatDate, formatShortDate } from '../../domain/text/dates';
import { useDeleteInspection } from '../../hooks/useDeleteInspection';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useActions } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';

function useMenuActions(inspection: Inspection): MenuAction[] {
  const navigation = useNavigation();
  const actions = useActions();
  const { openEditor } = useOpenEditor();
  const deleteInspection = useDeleteInspection();
  const inspectionId = inspection.id;

  const reinspect: MenuAction = {
    label: 'Re-inspect',
    description: 'Start a linked inspection; this one is kept',
    icon: 'repeat-outline',
    onPress: () => openEditor(() => actions.openReinspectionEditor(inspectionId)),
  };
  return [
    ...(getReinspectionOutcome(inspection) ? [reinspect] : []),
    {
      label: 'Duplicate',
      description: 'The same header, plan and checks, with no findings',
      icon: 'copy-outline',
      onPress: () => openEditor(() => actions.openDuplicateEditor(inspectionId)),
    },
    {
      label: 'Back up',
      description: 'One file with this inspection, its photos and reports',
      icon: 'archive-outline',
      onPress: () => navigation.navigate('Backup', { inspectionId }),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void deleteInspection(inspection, () => navigation.goBack()),
    },
  ];
}

export function DetailHeader({ inspection }: { inspection: Inspection }): ReactElement {
  const { id, title, supplier, reference, inspectionDate, reportNumber, status } = inspection;
  const { openHeaderEditor } = useActions();
  const { openEditor } = useOpenEditor();
  const shortDate = formatShortDate(inspectionDate, useServices().clock.getNow());
  const menuActions = useMenuActions(inspection);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={[supplier, reference, shortDate].filter(Boolean).join(' · ')}
        actions={
          <>
            {status === 'draft' && (
              <IconButton
                icon="create-outline"
                label="Edit header"
                onPress={() => openEditor(() => openHeaderEditor(id))}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label="More actions"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={title}
        message={[reportNumber, supplier, reference, formatDate(inspectionDate)]
          .filter(Boolean)
          .join(' · ')}
        actions={menuActions}
      />
    </>
  );
}
