import { buildDefect, buildInspection, buildPhoto } from '../../tests/builders/inspectionBuilders';
import {
  flushBackgroundWork,
  launchSeededStore,
  getPhotoFilePaths,
} from '../../tests/store/storeHarness';

describe('completing and reopening', () => {
  it('refuses to complete an inspection with an unclassified defect', async () => {
    const inspection = buildInspection({ defects: [buildDefect({ severity: null })] });
    const { actions } = await launchSeededStore([inspection]);

    expect(await actions.completeInspection(inspection.id)).toBe('unclassifiedDefects');
  });

  it('refuses a change to a completed inspection', async () => {
    const defect = buildDefect();
    const inspection = buildInspection({ status: 'completed', defects: [defect] });
    const { actions, getState } = await launchSeededStore([inspection]);

    await actions.changeDefectQuantity(inspection.id, defect.id, 1);

    expect(getState().inspections).toEqual([inspection]);
  });

  it('removes the sign-off on reopening', async () => {
    const signer = { name: 'Inspector', signature: [[{ x: 0.5, y: 0.5 }]] };
    const signedAt = '2027-01-11T02:00:00.000Z';
    const signOff = { inspector: signer, factory: signer, factoryComment: '', signedAt };
    const inspection = buildInspection({ status: 'completed', signOff });
    const { actions, getState } = await launchSeededStore([inspection]);

    await actions.reopenInspection(inspection.id);

    expect(getState().inspections[0]).toMatchObject({ status: 'draft', signOff: null });
  });
});

describe('deleting an inspection', () => {
  it('deletes its photos and renditions and no others', async () => {
    const [deletedPhoto, otherPhoto] = [buildPhoto(), buildPhoto()];
    const deleted = buildInspection({ defects: [buildDefect({ photos: [deletedPhoto] })] });
    const other = buildInspection({ generalPhotos: [otherPhoto] });
    const { actions, device } = await launchSeededStore([deleted, other]);
    await actions.getPhotoUri(deletedPhoto, 'thumbnail');

    await actions.deleteInspection(deleted.id);
    await flushBackgroundWork();

    expect([...device.files.keys()]).toEqual([device.documentDirectoryUri + otherPhoto.filePath]);
  });

  it('deletes no file when the write fails', async () => {
    const photo = buildPhoto();
    const inspection = buildInspection({ generalPhotos: [photo] });
    const { actions, device } = await launchSeededStore([inspection]);
    device.rejectsStorageWrites = true;

    await actions.deleteInspection(inspection.id);
    await flushBackgroundWork();

    expect(getPhotoFilePaths({ device })).toEqual([photo.filePath]);
  });

  it('deletes the files when the failed write is retried', async () => {
    const inspection = buildInspection({ generalPhotos: [buildPhoto()] });
    const { actions, device } = await launchSeededStore([inspection]);
    device.rejectsStorageWrites = true;
    await actions.deleteInspection(inspection.id);

    device.rejectsStorageWrites = false;
    await actions.retryFailedWrites();
    await flushBackgroundWork();

    expect(getPhotoFilePaths({ device })).toEqual([]);
  });
});

describe('failed writes', () => {
  it('keeps the change in memory and reports the failure', async () => {
    const inspection = buildInspection();
    const { actions, device, getState } = await launchSeededStore([inspection]);
    device.rejectsStorageWrites = true;

    const result = await actions.completeInspection(inspection.id);

    expect(result).toBe('unwritten');
    expect(getState().hasFailedWrites).toBe(true);
    expect(getState().inspections[0].status).toBe('completed');
  });

  it('retries on the next change to another inspection', async () => {
    const [first, second] = [buildInspection(), buildInspection()];
    const store = await launchSeededStore([first, second]);
    store.device.rejectsStorageWrites = true;
    await store.actions.completeInspection(first.id);

    store.device.rejectsStorageWrites = false;
    await store.actions.completeInspection(second.id);
    await flushBackgroundWork();

    const { getState } = await store.relaunch();
    expect(getState().inspections.map(({ status }) => status)).toEqual(['completed', 'completed']);
  });

  it.each([
    [199_000_000, true],
    [201_000_000, false],
  ])('with %d bytes free, sets isLowOnSpace to %s', async (availableByteCount, expected) => {
    const { actions, device, getState } = await launchSeededStore();
    device.availableByteCount = availableByteCount;

    await actions.retryFailedWrites();

    expect(getState().isLowOnSpace).toBe(expected);
  });
});
