import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useActions } from '../../../providers/AppStoreProvider';

export function AddPhotosButtons({ inspectionId }: { inspectionId: string }): ReactElement {
  const { openPhotosEditor } = useActions();
  const { openEditor, openEditorWithCamera } = useOpenEditor();
  const openForm = (): boolean => openPhotosEditor(inspectionId);
  return (
    <>
      <IconButton
        icon="camera"
        label="Take a general photo"
        variant="tinted"
        onPress={() => void openEditorWithCamera(openForm)}
        style={styles.camera}
      />
      <Button
        label="Add photos"
        icon="add"
        onPress={() => openEditor(openForm)}
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  camera: { width: 72 },
  add: { flex: 1 },
});
