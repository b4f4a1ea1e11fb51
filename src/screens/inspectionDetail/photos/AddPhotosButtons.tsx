import type { ReactElement } from 'react';

import { useActions } from '../../../providers/AppStoreProvider';
import { CameraFirstButtons } from '../CameraFirstButtons';

export function AddPhotosButtons({ inspectionId }: { inspectionId: string }): ReactElement {
  const { openPhotosEditor } = useActions();
  return (
    <CameraFirstButtons
      label="Add photos"
      cameraLabel="Take a general photo"
      openAction={() => openPhotosEditor(inspectionId)}
    />
  );
}
