import { screen } from '@testing-library/react-native';

import { buildInspection, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { flushBackgroundWork, launchSeededStore } from '../../../tests/store/storeHarness';
import { getPhotoFilePaths } from '../../../tests/support/deviceFiles';
import {
  addPhoto,
  deletePhoto,
  enterText,
  getStoredInspections,
  openMugsSection,
  pressInDialog,
  saveForm,
} from '../../../tests/support/inspectorSteps';
import { changeAppState, flushUpdates, renderApp } from '../../../tests/support/renderApp';

async function openEditor(generalPhotos) {
  const app = await openMugsSection(/^Photos/, { generalPhotos });
  await app.press('Add photos');
  return app;
}

const getStoredCaptions = (app) =>
  getStoredInspections(app)[0].generalPhotos.map(({ caption }) => caption);

describe('general photos', () => {
  it('shows a first photo as the cover, with its caption', async () => {
    const app = await openMugsSection(/^Photos/);

    await addPhoto(app, 'Take a general photo');
    await enterText('Caption for photo 1', ' Warehouse ');
    await saveForm(app);

    expect(screen.getByRole('button', { name: 'Photo 1, Warehouse, cover' })).toBeOnTheScreen();
  });

  it('moves the chosen cover to the front', async () => {
    const app = await openEditor(['A', 'B', 'C'].map((caption) => buildPhoto({ caption })));

    await app.press('Make cover: photo 3');
    await saveForm(app);

    expect(getStoredCaptions(app)).toEqual(['C', 'A', 'B']);
  });

  it('refuses a caption of 201 characters and keeps it on screen', async () => {
    const app = await openEditor([buildPhoto()]);

    await enterText('Caption for photo 1', 'x'.repeat(201));
    await saveForm(app);

    expect(screen.getByText('Shorten this to 200 characters or fewer')).toBeOnTheScreen();
    expect(getStoredCaptions(app)).toEqual(['']);
  });

  it('deletes a removed photo’s file on Save', async () => {
    const app = await openEditor([buildPhoto()]);

    await deletePhoto(app, 1);
    expect(getPhotoFilePaths(app)).toHaveLength(1);
    await saveForm(app);

    expect(getPhotoFilePaths(app)).toEqual([]);
  });

  it('deletes a new photo’s file on Discard', async () => {
    const app = await openEditor([]);

    await addPhoto(app);
    await app.press('Cancel');
    await pressInDialog(app, 'Discard');

    expect(getPhotoFilePaths(app)).toEqual([]);
  });

  it('disables Camera at 50 photos', async () => {
    await openEditor(Array.from({ length: 50 }, () => buildPhoto()));
    await flushUpdates();

    expect(screen.getByLabelText('Camera')).toBeDisabled();
  });

  it('returns with a new photo and its caption after a kill', async () => {
    const app = await openEditor([]);
    await addPhoto(app);
    await enterText('Caption for photo 1', 'Warehouse');

    await changeAppState('background');
    await app.relaunch();

    expect(await screen.findByLabelText('Caption for photo 1')).toHaveDisplayValue('Warehouse');
  });

  it('keeps the photo of an unfinished form when the camera is cancelled', async () => {
    const inspection = buildInspection();
    const store = await launchSeededStore([inspection]);
    store.actions.openPhotosEditor(inspection.id);
    await store.actions.pickEditorPhotos('camera');
    await flushBackgroundWork();
    // The newer form reopens at launch, which leaves the older one unfinished.
    store.actions.openRemarksEditor(inspection.id);
    await store.actions.handleBackground();
    const app = await renderApp({ services: store.services.relaunch() });
    await app.press('Cancel');
    await pressInDialog(app, 'Discard');
    await app.press(/^Photos/, 'tab');

    app.device.pickerResults.push('cancel');
    await addPhoto(app, 'Take a general photo');

    expect(getPhotoFilePaths(app)).toHaveLength(1);
  });

  it('can be viewed but not changed on a completed inspection', async () => {
    const overrides = { status: 'completed', generalPhotos: [buildPhoto()] };
    const { press } = await openMugsSection(/^Photos/, overrides);

    await press('Photo 1, cover');

    expect(screen.getByTestId('photo-viewer')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Delete|Edit|Add)/)).toBeNull();
  });
});
