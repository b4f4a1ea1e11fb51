import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { buildInspection, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { flushBackgroundWork, launchSeededStore } from '../../../tests/store/storeHarness';

const FIELDS = { severity: 'major', description: 'Dent', quantity: 1, notes: '' };

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

async function openBlankDefect() {
  const inspection = buildInspection();
  const store = await launchSeededStore([inspection]);
  store.actions.openDefectEditor(inspection.id);
  return store;
}

async function addPhoto({ actions }) {
  await actions.pickEditorPhotos('camera');
  await flushBackgroundWork();
}

/** Opens the gallery, and returns a function that delivers its result. */
async function startSlowPick({ actions, services }) {
  const { pickImages } = services.imagePicker;
  let deliverResult;
  jest.spyOn(services.imagePicker, 'pickImages').mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => (deliverResult = resolve));
    return pickImages(...parameters);
  });
  void actions.pickEditorPhotos('gallery');
  await flushBackgroundWork();
  return () => {
    deliverResult();
    return flushBackgroundWork();
  };
}

describe('a picker that has not returned yet', () => {
  it('adds its photo to the defect when Save is tapped meanwhile', async () => {
    const store = await openBlankDefect();
    const finishPick = await startSlowPick(store);

    void store.actions.saveDefectEditor(FIELDS);
    await flushBackgroundWork();
    await finishPick();

    expect(store.getState().inspections[0].defects).toMatchObject([{ photos: [{}] }]);
  });

  it('adds its photo to the unfinished form when the screen crashes meanwhile', async () => {
    const store = await openBlankDefect();
    const finishPick = await startSlowPick(store);

    store.actions.suspendEditor();
    await finishPick();

    const { getState } = await store.relaunch();
    expect(getState().editor.photos).toHaveLength(1);
  });

  it('leaves no file when the form is discarded meanwhile', async () => {
    const store = await openBlankDefect();
    const finishPick = await startSlowPick(store);

    store.actions.discardEditor();
    await finishPick();

    expect([...store.device.files.keys()]).toEqual([]);
  });

  it('keeps its form open when an unfinished form is resumed meanwhile', async () => {
    const store = await openBlankDefect();
    const { id, inspectionId } = store.getState().editor;
    await addPhoto(store);
    store.actions.openDefectEditor(inspectionId);
    await startSlowPick(store);

    expect(store.actions.resumeEditor(id)).toBe(false);
  });
});

it('does not open the camera when its form is discarded first', async () => {
  const { actions, device } = await openBlankDefect();

  const result = actions.pickEditorPhotos('camera');
  actions.discardEditor();
  await result;

  expect(device.pickerRequests).toEqual([]);
});

it('refuses a save when the form changes while Save waits for a photo', async () => {
  const store = await openBlankDefect();
  const { id, form } = store.getState().editor;
  const finishResize = store.device.deferCalls(({ method }) => method === 'resizeImage');
  await addPhoto(store);

  const result = store.actions.saveDefectEditor(FIELDS);
  store.actions.setEditorValues(id, { ...form.values, quantity: '6' });
  finishResize();

  expect(await result).toBe('changedWhileSaving');
  expect(store.getState().editor.form.values.quantity).toBe('6');
});

it('stays open on Save when a photo failed earlier', async () => {
  const store = await openBlankDefect();
  store.device.truncatesImages = true;
  await addPhoto(store);

  expect(await store.actions.saveDefectEditor(FIELDS)).toBe('photoFailed');
});

it('recovers a photo after a kill when the snapshot that lists it was not written', async () => {
  const store = await openBlankDefect();
  const finishResize = store.device.deferCalls(({ method }) => method === 'resizeImage');
  await addPhoto(store);
  store.device.rejectsStorageWrites = true;
  finishResize();
  await flushBackgroundWork();
  store.device.rejectsStorageWrites = false;

  const { getState } = await store.relaunch();

  expect(getState().editor).toMatchObject({ photos: [{}], failedImages: [] });
});

it('keeps a pending camera result for a retry when a failed photo takes the last slot', async () => {
  const store = await openBlankDefect();
  store.device.pickerResults.push(Array.from({ length: 9 }, () => createFakeImage()));
  await store.actions.pickEditorPhotos('gallery');
  await flushBackgroundWork();
  store.device.truncatesImages = true;
  await addPhoto(store);
  store.device.truncatesImages = false;
  store.device.pickerResults.push({ pending: [createFakeImage()] });
  void addPhoto(store);
  await flushBackgroundWork();

  const { actions, getState } = await store.relaunch();
  actions.updateEditorPhotos((photos) => photos.slice(1));
  actions.retryFailedImages();
  await flushBackgroundWork();

  expect(getState().editor.photos).toHaveLength(10);
});

describe('a cleared cache', () => {
  it('imports a photo while a thumbnail is still being rebuilt', async () => {
    const photo = buildPhoto();
    const inspection = buildInspection({ generalPhotos: [photo] });
    const store = await launchSeededStore([inspection]);
    store.device.deferCalls(
      ({ method, target }) => method === 'resizeImage' && target.endsWith(photo.filePath),
    );
    void store.actions.getPhotoUri(photo, 'thumbnail');
    await flushBackgroundWork();

    store.actions.openDefectEditor(inspection.id);
    await addPhoto(store);

    expect(store.getState().editor.photos).toHaveLength(1);
  });
});
