import type { ReactElement } from 'react';

import { getPhotoLimit } from '../../domain/editor/editorSnapshot';
import { formatCount } from '../../domain/text/numbers';
import { useActions } from '../../providers/AppStoreProvider';
import {
  getFreePhotoSlotCount,
  type EditorSession,
  type PhotoProblem,
} from '../../store/editor/editorSession';
import type { IconName } from '../Icon';
import { Notice } from '../Notice';

interface ProblemText {
  title: string;
  message: string;
  icon?: IconName;
}

function getProblemText(problem: PhotoProblem, failedCount: number, limit: number): ProblemText {
  const notAdded = `${formatCount(failedCount, 'photo was', 'photos were')} not added.`;
  switch (problem) {
    case 'cameraDenied':
      return {
        title: 'Camera access is off',
        message: 'Gallery still works.',
        icon: 'videocam-off-outline',
      };
    case 'libraryDenied':
      return {
        title: 'Photo library access is off',
        message: 'Camera still works.',
        icon: 'eye-off-outline',
      };
    case 'pickerFailed':
      return {
        title: 'No photo was added',
        message:
          'Tap Camera or Gallery to try again. A photo kept in the cloud needs a connection.',
      };
    case 'storageFull':
      return {
        title: 'Not enough storage',
        message: `${notAdded} Free up some space, then retry.`,
      };
    case 'unreadable':
      return { title: 'Photo could not be read', message: `${notAdded} Retry, or use another.` };
    case 'limitExceeded':
      return {
        title: `The limit is ${limit} photos`,
        message: 'The extra ones were not added. Delete a photo to make room.',
      };
  }
}

/** Says why the open editor did not get a photo. Draws nothing if there is no problem. */
export function PhotoProblemNotice({ session }: { session: EditorSession }): ReactElement | null {
  const actions = useActions();
  const failedCount = session.failedImages.length;
  const hasRoom = getFreePhotoSlotCount(session) > 0;
  const retryActions =
    failedCount > 0 && hasRoom
      ? [{ label: 'Retry', onPress: () => actions.retryFailedImages() }]
      : [];
  const problem = session.photoProblem === 'limitExceeded' && hasRoom ? null : session.photoProblem;

  if (problem === null) {
    // A later pick clears `photoProblem`, but Save would still leave the failed images behind.
    const title = `${formatCount(failedCount, 'photo is', 'photos are')} still not added`;
    return failedCount > 0 ? <Notice isAlert title={title} actions={retryActions} /> : null;
  }
  const isDenied = problem === 'cameraDenied' || problem === 'libraryDenied';
  const settingsAction = { label: 'Open Settings', onPress: () => void actions.openAppSettings() };
  return (
    <Notice
      isAlert
      {...getProblemText(problem, failedCount, getPhotoLimit(session.form))}
      actions={isDenied ? [settingsAction] : retryActions}
    />
  );
}
