import { screen, within } from '@testing-library/react-native';

import { createFakeImage, decodeFakeImage } from '../../dev/fakes/fakeImage';
import { buildDefect, buildPhoto } from '../builders/inspectionBuilders';
import { getPhotoFilePaths } from '../support/deviceFiles';
import {
  addPhoto,
  CHIP_ROW,
  deletePhoto,
  enterText,
  exportReport,
  getStoredDefects,
  MUGS_CARD,
  openMugs,
  pressInDialog,
  saveForm,
} from '../support/inspectorSteps';
import { flushUpdates } from '../support/renderApp';
import { getHtmlText } from '../support/reportText';

const savedPhoto = buildPhoto();

async function editDefectWithPhoto() {
  const app = await openMugs({ defects: [buildDefect({ photos: [savedPhoto] })] });
  await app.press(CHIP_ROW);
  return app;
}

async function openBlankDefect() {
  const app = await openMugs();
  await app.press('Add defect');
  return app;
}

const getStoredPhotos = (app) => getStoredDefects(app).flatMap(({ photos }) => photos);
const getViewerImages = () =>
  within(screen.getByTestId('photo-viewer')).getAllByTestId('photo-image');

it('keeps the saved photo and deletes the new one when a replacement is discarded', async () => {
  const app = await editDefectWithPhoto();
  await deletePhoto(app, 1);
  await addPhoto(app);

  await app.press('Cancel');
  await pressInDialog(app, 'Discard');

  expect(getStoredPhotos(app)).toMatchObject([savedPhoto]);
  expect(getPhotoFilePaths(app)).toEqual([savedPhoto.filePath]);
});

it('leaves only the new file when a replacement is saved', async () => {
  const app = await editDefectWithPhoto();
  await deletePhoto(app, 1);
  await addPhoto(app);

  await saveForm(app);

  const [newPhoto] = getStoredPhotos(app);
  expect(newPhoto.id).not.toBe(savedPhoto.id);
  expect(getPhotoFilePaths(app)).toEqual([newPhoto.filePath]);
});

it('leaves exactly the 2 files of another defect when one with 3 photos is deleted', async () => {
  const otherPhotos = [buildPhoto(), buildPhoto()];
  const app = await openMugs({
    defects: [
      buildDefect({ photos: [buildPhoto(), buildPhoto(), buildPhoto()] }),
      buildDefect({ description: 'Scratch', photos: otherPhotos }),
    ],
  });

  await app.press(CHIP_ROW);
  await app.press('Delete defect');
  await pressInDialog(app, 'Delete');

  expect(getPhotoFilePaths(app)).toEqual(otherPhotos.map(({ filePath }) => filePath));
});

it('saves a photo that is still being resized when Save is tapped', async () => {
  const app = await editDefectWithPhoto();
  const finishResize = app.device.deferCalls(({ method }) => method === 'resizeImage');
  await addPhoto(app);

  await saveForm(app);
  finishResize();
  await flushUpdates();
  await app.relaunch();

  expect(getStoredPhotos(app)).toHaveLength(2);
  expect(getPhotoFilePaths(app)).toEqual(getStoredPhotos(app).map(({ filePath }) => filePath));
});

it('saves nothing when Cancel and Discard follow a Save that waits for a photo', async () => {
  const app = await editDefectWithPhoto();
  const finishResize = app.device.deferCalls(({ method }) => method === 'resizeImage');
  await addPhoto(app);
  await saveForm(app);

  await app.press('Cancel');
  finishResize();
  await flushUpdates();
  await pressInDialog(app, 'Discard');

  expect(getStoredPhotos(app)).toMatchObject([savedPhoto]);
});

it('keeps the severity and description when a photo is added', async () => {
  const app = await openBlankDefect();
  await app.press('Major', 'radio');
  await enterText('Description', 'Dent');

  await addPhoto(app);

  expect(screen.getByRole('radio', { name: 'Major' })).toBeChecked();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dent');
});

describe('with a missing photo file', () => {
  async function openMugsWithMissingPhoto() {
    const app = await openMugs({ defects: [buildDefect({ photos: [savedPhoto] })] });
    app.device.deleteFile(app.device.documentDirectoryUri + savedPhoto.filePath);
    return app;
  }

  it('shows a placeholder that can be deleted', async () => {
    const app = await openMugsWithMissingPhoto();
    await app.press(CHIP_ROW);
    expect(await screen.findByText('Missing')).toBeOnTheScreen();

    await deletePhoto(app, 1);
    await saveForm(app);

    expect(getStoredPhotos(app)).toEqual([]);
  });

  it('notes the missing photo in the report', async () => {
    const html = await exportReport(await openMugsWithMissingPhoto());

    expect(getHtmlText(html)).toContain('Photo missing');
  });
});

it.each([
  ['saved', 1],
  ['unsaved', 2],
])('displays and deletes the %s photo full screen', async (_state, photoNumber) => {
  const app = await editDefectWithPhoto();
  await addPhoto(app);
  const filePath = getPhotoFilePaths(app)[photoNumber - 1];

  await app.press(`Photo ${photoNumber}`);
  await flushUpdates();
  expect(getViewerImages().map(({ props }) => props.source.uri)).toContain(
    app.device.documentDirectoryUri + filePath,
  );
  await app.press('Close');
  await deletePhoto(app, photoNumber);
  await saveForm(app);

  expect(getPhotoFilePaths(app)).toHaveLength(1);
  expect(getPhotoFilePaths(app)).not.toContain(filePath);
});

it('displays photos and sweeps none after the document directory moves', async () => {
  const app = await openMugs({ defects: [buildDefect({ photos: [savedPhoto] })] });

  app.device.moveDocumentDirectory();
  await app.relaunch();
  await app.press(MUGS_CARD);
  await app.press(CHIP_ROW);
  await app.press('Photo 1');
  await flushUpdates();

  expect(getViewerImages().map(({ props }) => props.source.uri)).toContain(
    `file:///container-updated/Documents/${savedPhoto.filePath}`,
  );
  expect(getPhotoFilePaths(app)).toEqual([savedPhoto.filePath]);
});

it('shows a photo error and keeps the text when the picker rejects', async () => {
  const app = await openBlankDefect();
  await enterText('Description', 'Half ty');
  app.device.pickerResults.push(new Error('Asset is not available offline'));

  await addPhoto(app, 'Gallery');

  expect(screen.getByText('No photo was added')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Half ty');
});

it('reports full storage, keeps 2 photos and leaves no partial file when the third is truncated', async () => {
  const app = await openBlankDefect();
  await addPhoto(app);
  await addPhoto(app);
  app.device.truncatesImages = true;

  await addPhoto(app);

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  expect(getPhotoFilePaths(app)).toHaveLength(2);
  expect(() => [...app.device.files.values()].forEach(decodeFakeImage)).not.toThrow();
});

it.each([
  [
    { width: 4000, height: 3000, orientation: 6 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('stores an imported %j upright as %j', async (image, expectedSize) => {
  const app = await openBlankDefect();
  app.device.pickerResults.push([createFakeImage(image)]);

  await addPhoto(app, 'Gallery');
  await enterText('Description', 'Dent');
  await saveForm(app);

  const [photo] = getStoredPhotos(app);
  const file = app.device.readFile(app.device.documentDirectoryUri + photo.filePath);
  expect(photo).toMatchObject(expectedSize);
  expect(decodeFakeImage(file)).toMatchObject({ ...expectedSize, orientation: 1 });
});
