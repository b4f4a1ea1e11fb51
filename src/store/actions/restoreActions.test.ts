import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { seedFakeDemo } from '../../../dev/fakes/seedFakeDemo';
import { buildInspection, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import {
  buildFullInspection,
  createBackupBytes,
  getDeviceSnapshot,
  getFileDigests,
  launchBackedUpStore,
  openBackupBytes,
  restoreBackupBytes,
} from '../../../tests/store/backupHarness';
import {
  createSeededServices,
  flushBackgroundWork,
  launchFreshInstall,
  launchSeededStore,
  launchStore,
} from '../../../tests/store/storeHarness';
import { getHtmlText } from '../../../tests/support/reportText';
import { getFilePaths } from '../../domain/inspection/inspection';
import { createAppStore } from '../createAppStore';

function getDigests(store, inspection) {
  const digests = getFileDigests(store);
  return getFilePaths(inspection).map((filePath) => digests[filePath]);
}

function findCopy(store) {
  return store.getState().inspections.find(({ restoredFrom }) => restoredFrom);
}

/** Returns a phone whose only inspection was completed after the backup was made. */
async function launchWithConflict() {
  const { source: store, bytes, inspections } = await launchBackedUpStore();
  await store.actions.completeInspection(inspections[0].id);
  return { store, bytes, original: inspections[0], id: inspections[0].id };
}

describe('restoring the demo scenario into a fresh install', () => {
  let source, target;

  async function getReportTexts({ actions, device, getState }) {
    const texts = [];
    for (const { id } of getState().inspections) {
      await actions.exportReport(id, { shouldRegenerate: true });
      texts.push(getHtmlText(device.printRequests.at(-1).html));
    }
    return texts;
  }

  beforeEach(async () => {
    const services = createFakeServices();
    await seedFakeDemo(services, 'draft');
    source = await launchStore(services);
    await getReportTexts(source);
    await flushBackgroundWork();
    const freshInstall = await launchFreshInstall();
    await restoreBackupBytes(freshInstall, await createBackupBytes(source));
    target = await freshInstall.relaunch();
  });

  it('gives equal records and settings', () => {
    expect(target.getState().inspections.length).toBeGreaterThan(3);
    expect(target.getState().inspections).toEqual(source.getState().inspections);
    expect(target.getState().settings).toEqual({
      ...source.getState().settings,
      lastBackupAt: '2027-01-11T02:00:00.000Z',
    });
  });

  it('gives byte-identical photos and reports', () => {
    expect(Object.keys(getFileDigests(target)).length).toBeGreaterThan(10);
    expect(getFileDigests(target)).toEqual(getFileDigests(source));
  });

  it('gives the same report text', async () => {
    const texts = await getReportTexts(target);

    expect(texts[0]).toContain('Stoneware mugs');
    expect(texts).toEqual(await getReportTexts(source));
  });
});

describe('openBackup', () => {
  it('changes nothing until the restore is confirmed', async () => {
    const { bytes } = await launchBackedUpStore();
    const store = await launchFreshInstall();
    const snapshot = getDeviceSnapshot(store);

    const { preview } = await openBackupBytes(store, bytes);
    await store.actions.closeBackup();

    expect(preview.additions).toHaveLength(1);
    expect(getDeviceSnapshot(store)).toEqual(snapshot);
  });

  it('is cancelled when no file is picked', async () => {
    const store = await launchFreshInstall();

    expect(await store.actions.openBackup()).toEqual({ status: 'cancelled' });
  });

  it('leaves no file when cancelled part-way', async () => {
    const { bytes } = await launchBackedUpStore();
    const store = await launchFreshInstall();
    const controller = new AbortController();
    store.device.beforeCall = ({ target }) => void (target.endsWith('.jpg') && controller.abort());

    const result = await openBackupBytes(store, bytes, { signal: controller.signal });

    expect(result).toEqual({ status: 'cancelled' });
    expect(getDeviceSnapshot(store).cachedPaths).toEqual([]);
  });

  it('refuses before extracting photos when free space is insufficient', async () => {
    const { bytes } = await launchBackedUpStore();
    const store = await launchFreshInstall();
    store.device.availableByteCount = 5_000_000;

    const { failure } = await openBackupBytes(store, bytes);

    expect(failure).toEqual({ reason: 'storageFull', missingByteCount: expect.any(Number) });
  });

  it('keeps neither the archive nor the files that the phone already has', async () => {
    const { source, bytes } = await launchBackedUpStore();
    const store = await source.relaunch();

    await openBackupBytes(store, bytes);

    expect(getDeviceSnapshot(store).cachedPaths).toEqual([expect.stringMatching(/scratch$/)]);
  });

  it('reports a failed read as a failure of the phone, not of the file', async () => {
    const { bytes } = await launchBackedUpStore();
    const store = await launchFreshInstall();
    let readCount = 0;
    store.device.failCalls(({ method }) => method === 'read' && (readCount += 1) > 1);

    expect((await openBackupBytes(store, bytes)).failure).toEqual({ reason: 'failed' });
  });
});

describe('restoreBackup', () => {
  it('restores a photo that spans many chunks', async () => {
    const photo = buildPhoto();
    const source = await launchSeededStore([buildInspection({ generalPhotos: [photo] })]);
    const image = Uint8Array.from({ length: 3_000_001 }, (_, index) => index % 251);
    source.device.writeFile(source.device.documentDirectoryUri + photo.filePath, image);
    const store = await launchFreshInstall();

    await restoreBackupBytes(store, await createBackupBytes(source));

    expect(getFileDigests(store)).toEqual(getFileDigests(source));
  });

  it('changes nothing the second time', async () => {
    const { bytes } = await launchBackedUpStore();
    const store = await launchFreshInstall();
    await restoreBackupBytes(store, bytes);
    const snapshot = getDeviceSnapshot(store);

    expect(await restoreBackupBytes(store, bytes)).toEqual({ addedCount: 0, failure: null });
    expect(getDeviceSnapshot(store)).toEqual(snapshot);
  });

  it('adds one copy when called twice at once', async () => {
    const { store, bytes, id } = await launchWithConflict();
    await openBackupBytes(store, bytes);

    await Promise.all([1, 2].map(() => store.actions.restoreBackup(new Set([id]))));

    expect(store.getState().inspections).toHaveLength(2);
  });

  it('leaves a differing inspection as it is unless both are kept', async () => {
    const { store, bytes } = await launchWithConflict();
    const snapshot = getDeviceSnapshot(store);

    await restoreBackupBytes(store, bytes);

    expect(getDeviceSnapshot(store)).toEqual(snapshot);
  });

  it('keeps the files of a copy when the original is deleted', async () => {
    const { store, bytes, id, original } = await launchWithConflict();
    const expectedDigests = getDigests(store, original);
    await restoreBackupBytes(store, bytes, [id]);

    await store.actions.deleteInspection(id);
    const relaunched = await store.relaunch();

    expect(findCopy(relaunched).status).toBe('draft');
    expect(getDigests(relaunched, findCopy(relaunched))).toEqual(expectedDigests);
  });

  it('keeps the files of the original when its copy is deleted', async () => {
    const { store, bytes, id } = await launchWithConflict();
    const expectedDigests = getFileDigests(store);
    await restoreBackupBytes(store, bytes, [id]);

    await store.actions.deleteInspection(findCopy(store).id);
    await flushBackgroundWork();

    expect(getFileDigests(store)).toEqual(expectedDigests);
  });

  it('recognises a kept copy the second time', async () => {
    const { store, bytes, id } = await launchWithConflict();
    await restoreBackupBytes(store, bytes, [id]);

    const { preview } = await openBackupBytes(await store.relaunch(), bytes);

    expect(preview).toMatchObject({ additions: [], conflicts: [], presentCount: 1 });
  });

  it('restores a photo that an identical record has lost', async () => {
    const { source: store, bytes, inspections } = await launchBackedUpStore();
    const expectedDigests = getFileDigests(store);
    const { device } = store;
    device.deleteFile(device.documentDirectoryUri + inspections[0].generalPhotos[0].filePath);

    await restoreBackupBytes(store, bytes);

    expect(getFileDigests(store)).toEqual(expectedDigests);
  });

  it('gives a lost photo to both the original and its copy', async () => {
    const { store, bytes, id, original } = await launchWithConflict();
    const expectedDigests = getDigests(store, original);
    store.device.deleteFile(store.device.documentDirectoryUri + original.generalPhotos[0].filePath);

    await restoreBackupBytes(store, bytes, [id]);

    expect(getDigests(store, original)).toEqual(expectedDigests);
    expect(getDigests(store, findCopy(store))).toEqual(expectedDigests);
  });

  it('restores an inspection whose photo was missing from the backup', async () => {
    const inspection = buildFullInspection();
    const source = await launchSeededStore([inspection]);
    source.device.deleteFile(source.device.documentDirectoryUri + getFilePaths(inspection)[0]);
    const store = await launchFreshInstall();

    const { preview } = await openBackupBytes(store, await createBackupBytes(source));
    await store.actions.restoreBackup(new Set());

    expect(preview.missingFileCount).toBe(1);
    expect(store.getState().inspections).toEqual([inspection]);
  });

  it('adds a copy beside an unreadable record and leaves its value and files', async () => {
    const { source, bytes, inspections } = await launchBackedUpStore();
    const key = `inspection:${inspections[0].id}`;
    source.device.storedValues.set(key, '{"schemaVer');
    const store = await source.relaunch();
    const digests = getFileDigests(store);

    await restoreBackupBytes(store, bytes, [inspections[0].id]);

    expect(store.getState().inspections).toEqual([findCopy(store)]);
    expect(store.device.storedValues.get(key)).toBe('{"schemaVer');
    expect(getFileDigests(store)).toMatchObject(digests);
  });

  it('adds a copy when another inspection owns one of its file paths', async () => {
    const { bytes, inspections } = await launchBackedUpStore();
    const { generalPhotos } = inspections[0];
    const store = await launchSeededStore([buildInspection({ generalPhotos })]);
    const digests = getFileDigests(store);

    await restoreBackupBytes(store, bytes);

    expect(findCopy(store).restoredFrom.inspectionId).toBe(inspections[0].id);
    expect(getFileDigests(store)).toMatchObject(digests);
  });

  it('leaves a different file that an unreadable record may own', async () => {
    const { bytes, inspections } = await launchBackedUpStore();
    const services = await createSeededServices();
    const { device } = services;
    device.storedValues.set(`inspection:${buildInspection().id}`, '{');
    device.writeFile(
      device.documentDirectoryUri + getFilePaths(inspections[0])[0],
      createFakeImage(),
    );
    const store = await launchStore(services);
    const digests = getFileDigests(store);

    await restoreBackupBytes(store, bytes);

    expect(getFileDigests(store)).toMatchObject(digests);
  });

  it('keeps the files of an inspection whose failed deletion is retried during the restore', async () => {
    const { source: store, bytes, inspections } = await launchBackedUpStore();
    const expectedDigests = getFileDigests(store);
    store.device.rejectsStorageWrites = true;
    await store.actions.deleteInspection(inspections[0].id);
    store.device.rejectsStorageWrites = false;
    store.device.beforeCall = async ({ method }) => {
      if (method !== 'setItem') return;
      void store.actions.retryFailedWrites();
      await flushBackgroundWork();
    };

    await restoreBackupBytes(store, bytes);
    const relaunched = await store.relaunch();

    expect(relaunched.getState().inspections).toEqual(inspections);
    expect(getFileDigests(relaunched)).toEqual(expectedDigests);
  });

  it('shows the inspections that were added before a write failed', async () => {
    const { bytes } = await launchBackedUpStore([buildFullInspection(), buildFullInspection()]);
    const store = await launchFreshInstall();
    let writeCount = 0;
    store.device.failCalls(({ method }) => method === 'setItem' && (writeCount += 1) === 2);

    const result = await restoreBackupBytes(store, bytes);

    expect(result).toEqual({ addedCount: 1, failure: { reason: 'failed' } });
    expect(store.getState().inspections).toHaveLength(1);
  });

  it('leaves each inspection whole or absent after a kill at any call, and finishes when repeated', async () => {
    const { source, bytes } = await launchBackedUpStore([
      buildFullInspection(),
      buildFullInspection(),
    ]);
    const observedCounts = new Set();

    for (let killIndex = 0, isKilled = true; isKilled; killIndex += 1) {
      const store = await launchFreshInstall();
      let callIndex = -1;
      store.device.beforeCall = () =>
        void ((callIndex += 1) === killIndex && store.services.kill());
      await Promise.race([restoreBackupBytes(store, bytes), store.services.killed]);
      isKilled = callIndex >= killIndex;
      store.device.beforeCall = () => undefined;
      const relaunched = await store.relaunch();

      const { inspections } = relaunched.getState();
      observedCounts.add(inspections.length);
      expect(store.device.listFilePaths()).toEqual(inspections.flatMap(getFilePaths).sort());
      await restoreBackupBytes(relaunched, bytes);
      expect(relaunched.getState().inspections).toEqual(source.getState().inspections);
      expect(getFileDigests(relaunched)).toEqual(getFileDigests(source));
    }

    expect([...observedCounts]).toEqual([0, 1, 2]);
  });
});

it('keeps every restored file when the sweep of a lost store is still running', async () => {
  const { source, bytes, inspections } = await launchBackedUpStore();
  source.device.storedValues.clear();
  const services = source.services.relaunch();
  const resumeSweep = services.device.deferCalls(
    ({ method, target }) => method === 'deleteFile' && target.includes('/Documents/photos/'),
  );
  const { actions } = createAppStore(services);
  void actions.launch();
  await flushBackgroundWork();

  const result = restoreBackupBytes({ actions, device: services.device }, bytes);
  await flushBackgroundWork();
  resumeSweep();
  await result;
  await flushBackgroundWork();

  expect(services.device.listFilePaths()).toEqual(
    expect.arrayContaining(getFilePaths(inspections[0])),
  );
});
