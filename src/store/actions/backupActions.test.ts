import { execFileSync } from 'node:child_process';

import { unpackTar } from 'modern-tar';

import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import {
  buildFullInspection,
  createBackupBytes,
  getMd5,
  launchBackedUpStore,
  launchWithPhoto,
  readJsonEntry,
} from '../../../tests/store/backupHarness';
import {
  createSeededServices,
  flushBackgroundWork,
  launchSeededStore,
  launchStore,
} from '../../../tests/store/storeHarness';
import { getCachedFilePaths } from '../../../tests/support/deviceFiles';
import { getFilePaths } from '../../domain/inspection/inspection';
import { createAppStore } from '../createAppStore';

const EVERYTHING = { kind: 'everything' };

describe('createBackup', () => {
  it('writes an archive that the system tar lists', async () => {
    const { bytes, inspections } = await launchBackedUpStore();

    const listing = execFileSync('tar', ['-tf', '-'], { input: bytes, encoding: 'utf8' });

    expect(listing.trim().split(/\r?\n/)).toEqual([
      'lotmark-manifest.json',
      'lotmark-manifest.md5',
      'settings.json',
      `inspections/${inspections[0].id}.json`,
      ...getFilePaths(inspections[0]),
    ]);
  });

  it('lists the size and MD5 of every entry in the manifest', async () => {
    const entries = await unpackTar((await launchBackedUpStore()).bytes);

    const { settings, inspections, files } = readJsonEntry(entries, 'lotmark-manifest.json');

    expect([settings, ...inspections, ...files]).toEqual(
      entries.slice(2).map(({ header, data }) => ({
        name: header.name,
        byteCount: data.length,
        md5: getMd5(data),
      })),
    );
  });

  it('holds only the inspections and files of the scope', async () => {
    const inspections = [buildFullInspection(), buildFullInspection()];
    const store = await launchSeededStore(inspections);

    const scope = { kind: 'inspection', inspectionId: inspections[1].id };
    const entries = await unpackTar(await createBackupBytes(store, scope));

    expect(entries.slice(3).map(({ header }) => header.name)).toEqual([
      `inspections/${inspections[1].id}.json`,
      ...getFilePaths(inspections[1]),
    ]);
  });

  it('includes the inspections that are still loading', async () => {
    const services = await createSeededServices(
      Array.from({ length: 40 }, () => buildInspection()),
    );
    const { actions } = createAppStore(services);

    const [, { file }] = await Promise.all([actions.launch(), actions.createBackup(EVERYTHING)]);

    expect(file.inspectionCount).toBe(40);
  });

  it('fails when the store cannot be read', async () => {
    const services = await createSeededServices([buildInspection()]);
    services.device.failCalls(({ method }) => method === 'getAllKeys');
    const { actions } = await launchStore(services);

    expect((await actions.createBackup(EVERYTHING)).status).toBe('failed');
  });

  it('counts the missing files and unreadable records that it leaves out', async () => {
    const inspection = buildFullInspection();
    const services = await createSeededServices([inspection]);
    const { device } = services;
    device.deleteFile(device.documentDirectoryUri + inspection.generalPhotos[0].filePath);
    device.storedValues.set(`inspection:${buildInspection().id}`, '{');
    const { actions } = await launchStore(services);

    const { file } = await actions.createBackup(EVERYTHING);

    expect(file).toMatchObject({ inspectionCount: 1, missingFileCount: 1, unreadableCount: 1 });
  });

  it('refuses before writing when free space is insufficient', async () => {
    const store = await launchWithPhoto(2_000_000);
    store.device.availableByteCount = 11_000_000;
    store.device.failCalls(({ method }) => method === 'openWriter' || method === 'writeBytes');

    const { failure } = await store.actions.createBackup(EVERYTHING);

    expect(failure).toEqual({ reason: 'storageFull', missingByteCount: 1_001_920 });
  });

  it('reports a full disk and leaves no file when the disk fills part-way', async () => {
    const store = await launchWithPhoto(2_000_000);
    store.device.beforeCall = ({ method }) => {
      if (method === 'openWriter') store.device.availableByteCount = 500_000;
    };

    const { failure } = await store.actions.createBackup(EVERYTHING);

    expect(failure).toEqual({ reason: 'storageFull', missingByteCount: null });
    expect(getCachedFilePaths(store)).toEqual([]);
  });

  it('fails and leaves no file when a photo cannot be read', async () => {
    const store = await launchWithPhoto(1_000);
    store.device.failCalls(({ method, target }) => method === 'read' && target.endsWith('.jpg'));

    const { failure } = await store.actions.createBackup(EVERYTHING);

    expect(failure).toEqual({ reason: 'failed' });
    expect(getCachedFilePaths(store)).toEqual([]);
  });

  it('stops within a chunk and leaves no file when cancelled', async () => {
    const store = await launchWithPhoto(2_000_000);
    const controller = new AbortController();
    let photoReadCount = 0;
    store.device.beforeCall = ({ method, target }) => {
      if (method !== 'read' || !target.endsWith('.jpg')) return;
      photoReadCount += 1;
      controller.abort();
    };

    const result = await store.actions.createBackup(EVERYTHING, { signal: controller.signal });

    expect(result).toEqual({ status: 'cancelled' });
    expect(photoReadCount).toBe(1);
    expect(getCachedFilePaths(store)).toEqual([]);
  });

  it('stops reading ahead while a write to the archive is pending', async () => {
    const store = await launchWithPhoto(20_000_000);
    const controller = new AbortController();
    let readCount = 0;
    store.device.beforeCall = ({ method }) => void (readCount += Number(method === 'read'));
    const releaseWrites = store.device.deferCalls(({ method }) => method === 'write');
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

    const backup = store.actions.createBackup(EVERYTHING, { signal: controller.signal });
    await flushBackgroundWork();
    const pendingReadCount = readCount;
    jest.useRealTimers();
    controller.abort();
    releaseWrites();
    await backup;

    // Two reads for each of the four JSON entries, then 8 MiB of the photo.
    expect(pendingReadCount).toBe(8 + 32);
  });

  it('keeps only the latest backup file', async () => {
    const { source } = await launchBackedUpStore();
    source.device.now = new Date('2027-02-01T12:00:00.000Z');

    await source.actions.createBackup(EVERYTHING);

    expect(getCachedFilePaths(source)).toEqual([expect.stringMatching(/2027-02-0\d\.tar$/)]);
  });

  it('has its file deleted by the next launch', async () => {
    const { source } = await launchBackedUpStore();

    expect(getCachedFilePaths(await source.relaunch())).toEqual([]);
  });
});

describe('the date of the last backup', () => {
  it('stays unset after sharing alone', async () => {
    const store = await launchSeededStore([buildInspection()]);
    const { file } = await store.actions.createBackup(EVERYTHING);

    await store.actions.shareBackup(file);

    expect(store.device.sharedFiles).toMatchObject([{ mimeType: 'application/x-tar' }]);
    expect(store.getState().settings.lastBackupAt).toBeNull();
  });

  it('is the creation time of the confirmed file, after a relaunch too', async () => {
    const store = await launchSeededStore([buildInspection()]);
    const { file } = await store.actions.createBackup(EVERYTHING);
    store.device.now = new Date('2027-01-12T00:00:00.000Z');

    await store.actions.confirmBackupSaved(file);

    const { settings } = (await store.relaunch()).getState();
    expect(settings.lastBackupAt).toBe('2027-01-11T02:00:00.000Z');
  });

  it('is recorded as partial when the file leaves an inspection out', async () => {
    const inspection = buildInspection();
    const store = await launchSeededStore([inspection, buildInspection()]);
    const scope = { kind: 'inspection', inspectionId: inspection.id };

    await store.actions.confirmBackupSaved((await store.actions.createBackup(scope)).file);

    expect(store.getState().settings).toMatchObject({
      lastBackupAt: null,
      lastPartialBackupAt: '2027-01-11T02:00:00.000Z',
    });
  });
});
