import { buildDefect, buildInspection, buildPhoto } from '../../tests/builders/inspectionBuilders';
import { flushBackgroundWork, launchSeededStore } from '../../tests/store/storeHarness';
import { getPhotoFilePaths } from '../../tests/support/deviceFiles';

it('leaves a completed inspection unchanged when an action edits it', async () => {
  const defect = buildDefect();
  const inspection = buildInspection({ status: 'completed', defects: [defect] });
  const { actions, getState } = await launchSeededStore([inspection]);

  await actions.changeDefectQuantity(inspection.id, defect.id, 1);

  expect(getState().inspections).toEqual([inspection]);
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
});
