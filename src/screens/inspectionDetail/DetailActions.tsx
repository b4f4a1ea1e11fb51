import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { Inspection } from '../../domain/inspection/inspection';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useActions } from '../../providers/AppStoreProvider';
import { AddCheckButton } from './checks/AddCheckButton';
import type { DetailSection } from './detailSections';
import { AddPhotosButtons } from './photos/AddPhotosButtons';
import { useCompletion } from './useCompletion';

function AddDefectButtons({ inspectionId }: { inspectionId: string }): ReactElement {
  const { openDefectEditor } = useActions();
  const { openEditor, openEditorWithCamera } = useOpenEditor();
  const openBlankForm = (): boolean => openDefectEditor(inspectionId);
  return (
    <>
      <IconButton
        icon="camera"
        label="Add defect with photo"
        variant="tinted"
        onPress={() => void openEditorWithCamera(openBlankForm)}
        style={styles.camera}
      />
      <Button
        label="Add defect"
        icon="add"
        onPress={() => openEditor(openBlankForm)}
        style={styles.fill}
      />
    </>
  );
}

function CompletedButtons({ inspection }: { inspection: Inspection }): ReactElement {
  const navigation = useNavigation();
  const { reopen } = useCompletion(inspection);
  return (
    <>
      <Button
        label="Reopen"
        icon="lock-open-outline"
        variant="outlined"
        size="main"
        onPress={() => void reopen()}
        style={styles.reopen}
      />
      <Button
        label="Export PDF"
        icon="document-text-outline"
        onPress={() => navigation.navigate('Report', { inspectionId: inspection.id })}
        style={styles.export}
      />
    </>
  );
}

const ADD_BUTTONS = {
  defects: AddDefectButtons,
  checks: AddCheckButton,
  photos: AddPhotosButtons,
};

interface DetailActionsProps {
  inspection: Inspection;
  section: DetailSection;
}

/** The contents of the bottom bar. */
export function DetailActions({ inspection, section }: DetailActionsProps): ReactElement {
  if (inspection.status === 'completed') return <CompletedButtons inspection={inspection} />;
  const AddButtons = ADD_BUTTONS[section];
  return <AddButtons inspectionId={inspection.id} />;
}

const styles = StyleSheet.create({
  camera: { width: 72 },
  fill: { flex: 1 },
  reopen: { flexGrow: 1 },
  export: { flexGrow: 4 },
});
