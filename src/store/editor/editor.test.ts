import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { flushBackgroundWork, launchSeededStore } from '../../../tests/store/storeHarness';

const FIELDS = { severity: 'major', description: 'Dent', quantity: 1, notes: '' };

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

async function openBlankDefect(overrides = {}) {
  const inspection = buildInspection(overrides);
  const store = await launchSeededStore([inspection]);
  store.actions.openDefectEditor(inspection.id);
  return store;
}

async function addPhoto({ actions }, source = 'camera') {
  await actions.pickEditorPhotos(source);
  await flushBackgroundWork();
}

const isResize = ({ method }) => method === 'resizeImage';

describe('snapshots', () => {
  it('persists the form 400 ms after typing stops', async () => {
    const store = await openBlankDefect();
    const { id, form } = store.getState().editor;

    store.actions.setEditorValues(id, { ...form.values, description: 'Den' });
    jest.advanceTimersByTime(400);
    await flushBackgroundWork();

    const { getState } = await store.relaunch();
    expect(getState().editor.form.values.description).toBe('Den');
  });

  it('persists the form before Settings opens', async () => {
    const store = await openBlankDefect();

    await store.actions.openAppSettings();

    const { getState } = await store.relaunch();
    expect(getState().editor.form.kind).toBe('defect');
  });

  it('does not reopen a saved form whose snapshot could not be removed', async () => {
    const store = await openBlankDefect();
    await addPhoto(store);
    const stopFailing = store.device.failCalls(({ method }) => method === 'removeItem');

    await store.actions.saveDefectEditor(FIELDS);
    await flushBackgroundWork();
    stopFailing();

    const { getState } = await store.relaunch();
    expect(getState().editor).toBeNull();
    expect(getState().inspections[0].defects).toHaveLength(1);
  });

  it('reopens a form with its photo when its save never reached storage', async () => {
    const store = await openBlankDefect();
    await addPhoto(store);
    store.device.rejectsStorageWrites = true;

    await store.actions.saveDefectEditor(FIELDS);
    store.device.rejectsStorageWrites = false;

    const { getState, device } = await store.relaunch();
    expect(device.listFilePaths()).toEqual([getState().editor.photos[0].filePath]);
  });

  it('moves the photos of a form to recovery when its inspection is not in storage', async () => {
    const store = await openBlankDefect();
    await addPhoto(store);
    store.device.storedValues.delete(`inspection:${store.getState().editor.inspectionId}`);

    const { getState } = await store.relaunch();

    expect(getState().recoveredFileNames).toHaveLength(1);
  });
});

describe('photo imports', () => {
  it('imports a photo after a kill during its resize', async () => {
    const store = await openBlankDefect();
    const release = store.device.deferCalls(isResize);
    await addPhoto(store);
    store.services.kill();
    release();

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

  it('stays open when a photo fails after Save is tapped', async () => {
    const store = await openBlankDefect();
    store.device.truncatesImages = true;
    const release = store.device.deferCalls(isResize);
    await addPhoto(store);

    const result = store.actions.saveDefectEditor(FIELDS);
    release();

    expect(await result).toBe('photoFailed');
    expect(store.getState().editor.photoProblem).toBe('storageFull');
  });

  it('leaves no file when the form is discarded during a resize', async () => {
    const store = await openBlankDefect();
    const release = store.device.deferCalls(isResize);
    await addPhoto(store);

    store.actions.discardEditor();
    release();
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

  it('opens one picker when Camera is double-tapped', async () => {
    const { actions, device } = await openBlankDefect();

    await Promise.all([actions.pickEditorPhotos('camera'), actions.pickEditorPhotos('camera')]);

    expect(device.pickerRequests).toHaveLength(1);
  });

  it('clears the permission message once the permission is granted', async () => {
    const store = await openBlankDefect();
    store.device.permissions.camera = false;
    await addPhoto(store);

    store.device.permissions.camera = true;
    await store.actions.refreshPhotoPermission();

    expect(store.getState().editor.photoProblem).toBeNull();
  });
});

it('refuses a 301st defect and keeps the form open', async () => {
  const defects = Array.from({ length: 300 }, () => buildDefect());
  const { actions, getState } = await openBlankDefect({ defects });

  expect(await actions.saveDefectEditor(FIELDS)).toBe('defectLimit');
  expect(getState().editor).not.toBeNull();
});
