import { screen } from '@testing-library/react-native';

import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { buildDefect, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import {
  addPhoto,
  CHIP_ROW,
  getStoredDefects,
  openMugs,
  pressInDialog,
  saveForm,
} from '../../../tests/support/inspectorSteps';
import { changeAppState, flushUpdates } from '../../../tests/support/renderApp';

async function openStrip(photoCount = 0) {
  const photos = Array.from({ length: photoCount }, () => buildPhoto());
  const app = await openMugs({ defects: [buildDefect({ photos })] });
  await app.press(CHIP_ROW);
  await flushUpdates();
  return app;
}

describe('PhotoStrip', () => {
  it('shows a pending tile until the photo is stored', async () => {
    const app = await openStrip();
    const releaseResize = app.device.deferCalls(({ method }) => method === 'resizeImage');

    await addPhoto(app);
    expect(screen.getByLabelText('Adding photo')).toBeOnTheScreen();
    releaseResize();
    await flushUpdates();

    expect(screen.queryByLabelText('Adding photo')).toBeNull();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('disables Camera and Gallery at 10 photos', async () => {
    await openStrip(10);

    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
  });

  it('says so when the gallery returns more than fit', async () => {
    const app = await openStrip(9);
    app.device.pickerResults.push([createFakeImage(), createFakeImage()]);

    await addPhoto(app, 'Gallery');

    expect(screen.getByText('The limit is 10 photos')).toBeOnTheScreen();
  });

  it.each([
    ['Camera', 'camera', 'Camera access is off'],
    ['Gallery', 'gallery', 'Photo library access is off'],
  ])('offers Settings when %s is denied', async (label, source, expectedTitle) => {
    const app = await openStrip();
    app.device.permissions[source] = false;

    await addPhoto(app, label);
    await app.press('Open Settings');
    await flushUpdates();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(app.device.appSettingsOpenCount).toBe(1);
  });

  it('drops the permission message when access is granted in Settings', async () => {
    const app = await openStrip();
    app.device.permissions.camera = false;
    await addPhoto(app);

    app.device.permissions.camera = true;
    await changeAppState('active');

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });

  it('says so when the picker fails', async () => {
    const app = await openStrip();
    app.device.pickerResults.push(new Error('Picker failed'));

    await addPhoto(app, 'Gallery');

    expect(screen.getByText('No photo was added')).toBeOnTheScreen();
  });

  it('adds the photo on Retry when the disk was full', async () => {
    const app = await openStrip();
    app.device.truncatesImages = true;
    await addPhoto(app);
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

    app.device.truncatesImages = false;
    await app.press('Retry');
    await flushUpdates();

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('keeps reporting a failed photo when a later one is added', async () => {
    const app = await openStrip();
    app.device.truncatesImages = true;
    await addPhoto(app);

    app.device.truncatesImages = false;
    await addPhoto(app);

    expect(screen.getByText('1 photo is still not added')).toBeOnTheScreen();
  });
});

describe('Save with a photo that was not added', () => {
  async function saveWithFailedPhoto() {
    const app = await openStrip();
    await app.press('Minor', 'radio');
    app.device.truncatesImages = true;
    await addPhoto(app);
    await saveForm(app);
    return app;
  }

  it('keeps the defect without the photo after a confirmation', async () => {
    const app = await saveWithFailedPhoto();
    expect(screen.getByText('Save without 1 photo?')).toBeOnTheScreen();

    await pressInDialog(app, 'Save anyway');

    expect(getStoredDefects(app)).toMatchObject([{ severity: 'minor', photos: [] }]);
    expect([...app.device.files.keys()]).toEqual([]);
  });

  it('can still retry the photo after Keep editing', async () => {
    const app = await saveWithFailedPhoto();

    await pressInDialog(app, 'Keep editing');
    app.device.truncatesImages = false;
    await app.press('Retry');
    await saveForm(app);

    expect(getStoredDefects(app)).toMatchObject([{ photos: [{}] }]);
  });
});
