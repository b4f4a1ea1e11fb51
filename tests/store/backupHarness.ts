import { createHash } from 'node:crypto';

import { packTar, unpackTar } from 'modern-tar';

import { createFakeImage } from '../../dev/fakes/fakeImage';
import { createCheck } from '../../src/domain/checks/check';
import { MANIFEST_CHECKSUM_NAME, MANIFEST_NAME } from '../../src/storage/backup/backupFormat';
import { buildDefect, buildInspection, buildPhoto } from '../builders/inspectionBuilders';
import { buildReportExport } from '../builders/reportBuilders';
import { getCachedFilePaths } from '../support/deviceFiles';
import { launchSeededStore } from './storeHarness';

/** An inspection with a file of every kind: four photos and a report. */
export function buildFullInspection(overrides = {}) {
  const inspection = buildInspection({
    defects: [buildDefect({ description: '外壳划痕', photos: [buildPhoto(), buildPhoto()] })],
    checks: [{ ...createCheck('packing', 'Packing'), photos: [buildPhoto()] }],
    generalPhotos: [buildPhoto()],
    ...overrides,
  });
  return { ...inspection, exports: [buildReportExport({ inspectionId: inspection.id })] };
}

export async function createBackupBytes(store, scope = { kind: 'everything' }) {
  const { file } = await store.actions.createBackup(scope);
  return store.device.readFile(file.uri);
}

/** Returns a phone that holds `inspections`, and a backup of it. */
export async function launchBackedUpStore(inspections = [buildFullInspection()]) {
  const source = await launchSeededStore(inspections);
  return { source, inspections, bytes: await createBackupBytes(source) };
}

export async function launchWithPhoto(byteCount) {
  const photo = buildPhoto();
  const store = await launchSeededStore([buildInspection({ generalPhotos: [photo] })]);
  const { device } = store;
  device.writeFile(device.documentDirectoryUri + photo.filePath, createFakeImage({}, byteCount));
  return store;
}

export function openBackupBytes(store, bytes, options = {}) {
  store.device.documentPickerResults.push(bytes);
  return store.actions.openBackup(options);
}

export async function restoreBackupBytes(store, bytes, keepBothIds = []) {
  const { status, failure } = await openBackupBytes(store, bytes);
  if (status !== 'ready') throw new Error(`The backup was refused: ${JSON.stringify(failure)}`);
  return store.actions.restoreBackup(new Set(keepBothIds));
}

export function getMd5(bytes) {
  return createHash('md5').update(bytes).digest('hex');
}

/** Returns the MD5 of each file in the document directory, by relative path. */
export function getFileDigests({ device }) {
  const getDigest = (path) => getMd5(device.readFile(device.documentDirectoryUri + path));
  return Object.fromEntries(device.listFilePaths().map((path) => [path, getDigest(path)]));
}

/** Everything that outlives the process, temporary files included. */
export function getDeviceSnapshot(store) {
  const { device } = store;
  return {
    values: Object.fromEntries(device.storedValues),
    files: getFileDigests(store),
    cachedPaths: getCachedFilePaths(store),
  };
}

export function readJsonEntry(entries, name) {
  return JSON.parse(Buffer.from(entries.find(({ header }) => header.name === name).data));
}

export function createEntry(name, text) {
  const data = new Uint8Array(Buffer.from(text));
  return { header: { name, size: data.length }, data };
}

/** Repacks `bytes` after `edit` has changed the manifest or the entries, with a valid checksum. */
export async function editArchive(bytes, edit) {
  const allEntries = await unpackTar(bytes);
  const manifest = readJsonEntry(allEntries, MANIFEST_NAME);
  const entries = allEntries.slice(2);
  edit({ manifest, entries });
  const text = JSON.stringify(manifest);
  return packTar([
    createEntry(MANIFEST_NAME, text),
    createEntry(MANIFEST_CHECKSUM_NAME, `${getMd5(text)}  ${MANIFEST_NAME}\n`),
    ...entries,
  ]);
}

/** Replaces the archive's first inspection with `record`, under a valid checksum. */
export function replaceFirstRecord(bytes, record) {
  return editArchive(bytes, ({ manifest, entries }) => {
    const { name } = manifest.inspections[0];
    entries[1] = createEntry(name, JSON.stringify(record));
    const { data } = entries[1];
    manifest.inspections[0] = { name, byteCount: data.length, md5: getMd5(data) };
  });
}
