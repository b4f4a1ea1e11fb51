import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { addPhoto, DEFECT_FIELDS, openBlankDefect } from '../../../tests/store/editorHarness';
import { flushBackgroundWork, launchSeededStore } from '../../../tests/store/storeHarness';
import { createBlankSignOffValues } from '../../domain/signOff/signOffForm';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const isRecordWrite = ({ method, target }) =>
  method === 'setItem' && target.startsWith('inspection:');

async function launchWithDefect() {
  const defect = buildDefect();
  const inspection = buildInspection({ defects: [defect] });
  const store = await launchSeededStore([inspection]);
  return { ...store, inspectionId: inspection.id, defectId: defect.id };
}

async function openDefectAndAddPhoto({ actions, inspectionId }, defectId?) {
  actions.openDefectEditor(inspectionId, defectId);
  await addPhoto({ actions });
}

describe('the snapshot of a form', () => {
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

    await store.actions.saveDefectEditor(DEFECT_FIELDS);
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

    await store.actions.saveDefectEditor(DEFECT_FIELDS);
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

describe('a kill after record writes failed', () => {
  it('recovers only the newer form when one defect was saved twice', async () => {
    const store = await launchWithDefect();
    const stopFailing = store.device.failCalls(isRecordWrite);
    await openDefectAndAddPhoto(store, store.defectId);
    await store.actions.saveDefectEditor(DEFECT_FIELDS);
    await openDefectAndAddPhoto(store, store.defectId);
    await store.actions.saveDefectEditor(DEFECT_FIELDS);
    stopFailing();

    const { getState } = await store.relaunch();

    expect(getState().editor.photos).toHaveLength(2);
    expect(getState().unfinishedEditors).toEqual([]);
  });

  it('recovers the saved form, not a later one that was discarded', async () => {
    const store = await launchWithDefect();
    const stopFailing = store.device.failCalls(isRecordWrite);
    await openDefectAndAddPhoto(store, store.defectId);
    await store.actions.saveDefectEditor(DEFECT_FIELDS);
    store.actions.openDefectEditor(store.inspectionId, store.defectId);
    store.actions.updateEditorPhotos(() => []);
    await store.actions.handleBackground();
    store.actions.discardEditor();
    await flushBackgroundWork();
    stopFailing();

    const { getState } = await store.relaunch();

    expect(getState().editor.photos).toHaveLength(1);
  });

  it('creates the inspection with its checks when its header form is recovered', async () => {
    const store = await launchSeededStore();
    const stopFailing = store.device.failCalls(isRecordWrite);
    store.actions.openNewInspectionEditor();
    const { inspectionId, form } = store.getState().editor;
    const header = { ...form.values, title: 'Trays', lotSize: 1000 };
    await store.actions.saveInspectionEditor(header);
    store.actions.openHeaderEditor(inspectionId);
    await store.actions.saveInspectionEditor(header);
    stopFailing();

    const { actions, getState } = await store.relaunch();
    await actions.saveInspectionEditor(header);

    expect(getState().inspections[0].checks).toHaveLength(6);
  });

  it('keeps a photo among the recovered files when no stored value lists it', async () => {
    const store = await launchWithDefect();
    store.device.rejectsStorageWrites = true;
    await openDefectAndAddPhoto(store);
    await store.actions.saveDefectEditor(DEFECT_FIELDS);
    await flushBackgroundWork();
    store.device.rejectsStorageWrites = false;

    const { getState, device } = await store.relaunch();

    expect(getState().recoveredFileNames).toHaveLength(1);
    expect(device.listFilePaths()).toHaveLength(1);
  });
});

it('reopens the form that had the camera open, although a newer one is unfinished', async () => {
  const store = await launchWithDefect();
  await openDefectAndAddPhoto(store);
  const editorId = store.getState().editor.id;
  await openDefectAndAddPhoto(store);
  store.actions.resumeEditor(editorId);
  store.device.pickerResults.push({ pending: [createFakeImage()] });
  void store.actions.pickEditorPhotos('camera');
  await flushBackgroundWork();

  const { getState } = await store.relaunch();

  expect(getState().editor).toMatchObject({ id: editorId, photos: [{}, {}] });
});

describe('an inspection with an unfinished defect', () => {
  async function launchWithUnfinishedDefect() {
    const store = await launchWithDefect();
    await openDefectAndAddPhoto(store);
    store.actions.suspendEditor();
    return store;
  }

  it('cannot be completed', async () => {
    const { actions, inspectionId } = await launchWithUnfinishedDefect();

    expect(await actions.completeInspection(inspectionId)).toBe('unfinishedForm');
  });

  it('cannot be signed off', async () => {
    const { actions, inspectionId } = await launchWithUnfinishedDefect();
    actions.openSignOffEditor(inspectionId);

    expect(await actions.saveSignOffEditor(createBlankSignOffValues('Lead inspector'))).toBe(
      'unfinishedForm',
    );
  });
});
