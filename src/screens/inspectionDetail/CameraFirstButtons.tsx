import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useOpenEditor } from '../../hooks/useOpenEditor';

interface CameraFirstButtonsProps {
  label: string;
  cameraLabel: string;
  /** Opens an editor in the store, and returns whether it did. */
  openAction: () => boolean;
}

/** Two ways into one editor: through the camera, or directly. */
export function CameraFirstButtons({
  label,
  cameraLabel,
  openAction,
}: CameraFirstButtonsProps): ReactElement {
  const { openEditor, openEditorWithCamera } = useOpenEditor();
  return (
    <>
      <IconButton
        icon="camera"
        label={cameraLabel}
        variant="tinted"
        onPress={() => void openEditorWithCamera(openAction)}
        style={styles.camera}
      />
      <Button label={label} icon="add" onPress={() => openEditor(openAction)} style={styles.add} />
    </>
  );
}

const styles = StyleSheet.create({
  camera: { width: 72 },
  add: { flex: 1 },
});
