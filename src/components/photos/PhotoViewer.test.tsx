import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildDefect, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import {
  CHIP_ROW,
  getStoredDefects,
  openMugs,
  pressInDialog,
  saveForm,
} from '../../../tests/support/inspectorSteps';
import { flushUpdates } from '../../../tests/support/renderApp';

const ARROW = { kind: 'arrow', start: { x: 0.25, y: 0.2 }, end: { x: 0.75, y: 0.5 } };
const CIRCLE = { ...ARROW, kind: 'circle' };

/** The stage is 400 x 600, so a 4:3 photo spans y from 150 to 450. */
async function openViewer({
  photos,
  openedName = /^Photo 1/,
  status = 'draft',
  isMissing = false,
}) {
  const app = await openMugs({ status, defects: [buildDefect({ photos })] });
  if (isMissing) app.device.deleteFile(app.device.documentDirectoryUri + photos[0].filePath);
  await app.press(CHIP_ROW);
  await flushUpdates();
  await app.press(openedName);
  fireEvent(screen.getByTestId('photo-stage'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
  await flushUpdates();
  return app;
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

function dragArrow(endState = State.END) {
  return fireGesture('annotation-drag', [
    { state: State.BEGAN, x: 100, y: 210 },
    { state: State.ACTIVE, x: 120, y: 220 },
    { state: endState, x: 300, y: 300 },
  ]);
}

async function saveAnnotations(app) {
  await app.press('Close');
  await saveForm(app);
  return getStoredDefects(app)[0].photos.map(({ annotations }) => annotations);
}

describe('paging', () => {
  it('opens on the pressed photo', async () => {
    await openViewer({ photos: [buildPhoto(), buildPhoto(), buildPhoto()], openedName: 'Photo 2' });

    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  });

  it('moves on Next photo, which stops at the last', async () => {
    const app = await openViewer({ photos: [buildPhoto(), buildPhoto()] });

    await app.press('Next photo');
    await flushUpdates();

    expect(screen.getByRole('img', { name: 'Photo 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });
});

describe('Delete', () => {
  it('shows the previous photo when the last is deleted', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    const app = await openViewer({ photos, openedName: 'Photo 2' });

    await app.press('Delete');
    await pressInDialog(app, 'Delete photo');

    expect(screen.getByText('1 / 1')).toBeOnTheScreen();
  });

  it('closes the viewer and keeps the file until Save when the only photo is deleted', async () => {
    const photo = buildPhoto();
    const app = await openViewer({ photos: [photo] });

    await app.press('Delete');
    await pressInDialog(app, 'Delete photo');

    expect(screen.queryByTestId('photo-viewer')).toBeNull();
    expect(app.device.listFilePaths()).toEqual([photo.filePath]);
  });

  it('is the only tool when the file is missing', async () => {
    await openViewer({ photos: [buildPhoto()], isMissing: true });

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Arrow' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });

  it('is absent, with the tools, when the inspection is completed', async () => {
    await openViewer({ photos: [buildPhoto()], status: 'completed' });

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('mark-up', () => {
  it('stores a drag on the visible photo in coordinates relative to it', async () => {
    const app = await openViewer({ photos: [buildPhoto(), buildPhoto()], openedName: 'Photo 2' });

    await app.press('Arrow', 'switch');
    await dragArrow();

    expect(await saveAnnotations(app)).toEqual([[], [ARROW]]);
  });

  it('stores nothing when the drag is cancelled', async () => {
    const app = await openViewer({ photos: [buildPhoto()] });

    await app.press('Arrow', 'switch');
    await dragArrow(State.CANCELLED);

    expect(await saveAnnotations(app)).toEqual([[]]);
  });

  it('centres a circle on a tap', async () => {
    const app = await openViewer({ photos: [buildPhoto()] });

    await app.press('Circle', 'switch');
    await fireGesture('annotation-tap', [{ state: State.ACTIVE, x: 100, y: 210 }]);

    expect(await saveAnnotations(app)).toMatchObject([
      [{ kind: 'circle', start: { x: 0.25, y: 0.2 } }],
    ]);
  });

  it('removes the last mark on Undo', async () => {
    const app = await openViewer({ photos: [buildPhoto({ annotations: [ARROW, CIRCLE] })] });

    await app.press('Undo');

    expect(await saveAnnotations(app)).toEqual([[ARROW]]);
  });

  it('leaves the file untouched', async () => {
    const photo = buildPhoto();
    const app = await openViewer({ photos: [photo] });
    const uri = app.device.documentDirectoryUri + photo.filePath;
    const originalBytes = app.device.readFile(uri);

    await app.press('Arrow', 'switch');
    await dragArrow();
    await saveAnnotations(app);

    expect(app.device.readFile(uri)).toBe(originalBytes);
  });

  it('is discarded with the form', async () => {
    const app = await openViewer({
      photos: [buildPhoto()],
    });
    await app.press('Arrow', 'switch');
    await dragArrow();

    await app.press('Close');
    await app.press('Cancel');
    await pressInDialog(app, 'Discard');

    expect(getStoredDefects(app)).toMatchObject([{ photos: [{ annotations: [] }] }]);
  });
});
