import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import type { Inspection } from '../../domain/inspection/inspection';
import { useActions } from '../../providers/AppStoreProvider';
import { CameraFirstButtons } from './CameraFirstButtons';
import { AddCheckButton } from './checks/AddCheckButton';
import { AddPhotosButtons } from './photos/AddPhotosButtons';
import type { DetailSection } from './SectionTabs';
import { useCompletion } from './useCompletion';

function AddDefectButtons({ inspectionId }: { inspectionId: string }): ReactElement {
  const { openDefectEditor } = useActions();
  return (
    <CameraFirstButtons
      label="Add defect"
      cameraLabel="Add defect with photo"
      openAction={() => openDefectEditor(inspectionId)}
    />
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
  reopen: { flexGrow: 1 },
  export: { flexGrow: 4 },
});
