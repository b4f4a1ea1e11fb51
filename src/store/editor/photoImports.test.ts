import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { buildInspection, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import {
  addPhoto,
  DEFECT_FIELDS,
  isResizeCall,
  openBlankDefect,
} from '../../../tests/store/editorHarness';
import { flushBackgroundWork, launchSeededStore } from '../../../tests/store/storeHarness';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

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

describe('importing a photo', () => {
  it('imports a photo after a kill during its resize', async () => {
    const store = await openBlankDefect();
    const finishResize = store.device.deferCalls(isResizeCall);
    await addPhoto(store);
    store.services.kill();
    finishResize();

    const { getState } = await store.relaunch();

    expect(getState().editor.photos).toHaveLength(1);
  });

  it('adds a photo on retry once there is space', async () => {
    const store = await openBlankDefect();
    store.device.truncatesImages = true;
    await addPhoto(store);

    store.device.truncatesImages = false;
    store.actions.retryFailedImages();
    await flushBackgroundWork();

    expect(store.getState().editor).toMatchObject({ photos: [{}], photoProblem: null });
  });

  it('leaves no file when the form is discarded during a resize', async () => {
    const store = await openBlankDefect();
    const finishResize = store.device.deferCalls(isResizeCall);
    await addPhoto(store);

    store.actions.discardEditor();
    finishResize();
    await flushBackgroundWork();

    expect([...store.device.files.keys()]).toEqual([]);
  });

  it('keeps 10 photos when the picker returns 12', async () => {
    const store = await openBlankDefect();
    store.device.pickerResults.push(Array.from({ length: 12 }, () => createFakeImage()));

    await addPhoto(store, 'gallery');

    expect(store.getState().editor.photos).toHaveLength(10);
    expect(store.getState().editor.photoProblem).toBe('limitExceeded');
  });

  it('keeps only the stored photo and its rendition, not the picked copy', async () => {
    const store = await openBlankDefect();

    await addPhoto(store);

    const { id } = store.getState().editor.photos[0];
    expect([...store.device.files.keys()].sort()).toEqual([
      `file:///container/Caches/renditions/standard-${id}.jpg`,
      `file:///container/Documents/photos/${id}.jpg`,
    ]);
  });

  it('recovers a photo after a kill when the snapshot that lists it was not written', async () => {
    const store = await openBlankDefect();
    const finishResize = store.device.deferCalls(isResizeCall);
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
    await addPhoto(store, 'gallery');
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
});

describe('a picker that has not returned yet', () => {
  it('adds its photo to the defect when Save is tapped meanwhile', async () => {
    const store = await openBlankDefect();
    const finishPick = await startSlowPick(store);

    void store.actions.saveDefectEditor(DEFECT_FIELDS);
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
