import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unpackTar } from 'modern-tar';

import { getVerdict } from '../../src/domain/inspection/verdict';
import { getFileDigests, readJsonEntry, restoreBackupBytes } from './backupHarness';
import { launchFreshInstall } from './storeHarness';

describe('the version 1 backup', () => {
  const bytes = new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/backup-v1.tar')));
  let store, entries, manifest;

  beforeAll(async () => {
    const freshInstall = await launchFreshInstall();
    await restoreBackupBytes(freshInstall, bytes);
    store = await freshInstall.relaunch();
    entries = await unpackTar(bytes);
    manifest = readJsonEntry(entries, 'lotmark-manifest.json');
  });

  it('restores its inspections with their verdicts', () => {
    const { inspections } = store.getState();

    expect(manifest.formatVersion).toBe(1);
    expect(inspections.map((record) => [record.title, getVerdict(record).outcome])).toEqual([
      ['Stoneware mugs, 350 ml', 'accept'],
      ['Bamboo serving trays', 'reject'],
      ['LED desk lamps', 'accept'],
      ['Cotton tea towels', 'accept'],
    ]);
  });

  it('loses no field of a record', () => {
    const records = manifest.inspections.map(({ name }) => readJsonEntry(entries, name));

    expect(store.getState().inspections).toMatchObject(records);
  });

  it('restores every photo and report', () => {
    const expectedDigests = Object.fromEntries(manifest.files.map(({ name, md5 }) => [name, md5]));

    expect(getFileDigests(store)).toEqual(expectedDigests);
  });

  it('restores its settings', () => {
    expect(store.getState().settings.company).toBe('Harbour QC');
  });
});
