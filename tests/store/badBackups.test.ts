import fc from 'fast-check';
import { packTar } from 'modern-tar';

import { createFakeImage } from '../../dev/fakes/fakeImage';
import { buildInspection, buildPhoto } from '../builders/inspectionBuilders';
import {
  buildFullInspection,
  createBackupBytes,
  createEntry,
  editArchive,
  getDeviceSnapshot,
  getFileDigests,
  launchBackedUpStore,
  launchWithPhoto,
  openBackupBytes,
  replaceFirstRecord,
} from './backupHarness';
import { launchFreshInstall } from './storeHarness';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

let source, inspections, bytes;

beforeAll(async () => {
  inspections = [buildFullInspection(), buildFullInspection({ supplier: 'Đồng Nai' })];
  ({ source } = await launchBackedUpStore(inspections));
  await source.actions.updateSettings({ inspectorName: 'Lead inspector' });
  bytes = await createBackupBytes(source);
});

/** Returns the reason for a refusal, or 'restored'. Asserts that nothing else can happen. */
async function getOutcome(candidateBytes) {
  const store = await launchFreshInstall();
  const snapshot = getDeviceSnapshot(store);
  const { failure } = await openBackupBytes(store, candidateBytes);
  if (failure) {
    expect(getDeviceSnapshot(store)).toEqual(snapshot);
    return failure.reason;
  }
  await store.actions.restoreBackup(new Set());
  expect(store.getState().inspections).toEqual(source.getState().inspections);
  expect(store.getState().settings).toMatchObject({
    inspectorName: 'Lead inspector',
    lastBackupAt: '2027-01-11T02:00:00.000Z',
  });
  expect(getFileDigests(store)).toEqual(getFileDigests(source));
  return 'restored';
}

function flipBits(index, mask) {
  const changedBytes = bytes.slice();
  changedBytes[index] ^= mask;
  return changedBytes;
}

describe('a file that is not a backup', () => {
  it.each([
    ['an empty file', () => new Uint8Array()],
    ['a photo', () => createFakeImage({}, 5_000)],
    ['a zip file', () => new Uint8Array([0x50, 0x4b, 3, 4, ...bytes])],
    ['another tar file', () => packTar([createEntry('manifest.json', '{}')])],
  ])('is refused: %s', async (_, createBytes) => {
    expect(await getOutcome(await createBytes())).toBe('notBackup');
  });
});

describe('an edited backup', () => {
  it('is restored when it is only repacked', async () => {
    expect(await getOutcome(await editArchive(bytes, () => undefined))).toBe('restored');
  });

  it('is restored when zero blocks pad its end', async () => {
    expect(await getOutcome(new Uint8Array([...bytes, ...new Uint8Array(4096)]))).toBe('restored');
  });

  it.each([
    [
      'newerVersion',
      'has format version 2',
      ({ manifest }) => Object.assign(manifest, { formatVersion: 2, files: {} }),
    ],
    ['damaged', 'has a changed photo', ({ entries }) => (entries.at(-2).data[5] ^= 1)],
    ['damaged', 'lacks an entry', ({ entries }) => entries.splice(3, 1)],
    ['damaged', 'has an unlisted entry', ({ entries }) => entries.push(entries[3])],
    [
      'damaged',
      'lists an entry twice',
      ({ manifest, entries }) => {
        manifest.files.push(manifest.files[0]);
        entries.push(entries[3]);
      },
    ],
    [
      'damaged',
      'has a link in place of a photo',
      ({ entries }) => {
        entries[3] = {
          header: { ...entries[3].header, type: 'symlink', linkname: 'settings.json' },
        };
      },
    ],
    [
      'entryTooLarge',
      'lists a photo over 50 MB',
      ({ manifest }) => (manifest.files[0].byteCount = 50_000_001),
    ],
    [
      'entryTooLarge',
      'holds settings over 4 MB',
      ({ entries }) => (entries[0] = createEntry('settings.json', ' '.repeat(4_000_001))),
    ],
  ])('is refused as %s when it %s', async (expectedReason, _, edit) => {
    expect(await getOutcome(await editArchive(bytes, edit))).toBe(expectedReason);
  });

  describe.each([
    '../escape.jpg',
    'photos/../../escape.jpg',
    '/escape.jpg',
    '..\\escape.jpg',
    'C:escape',
  ])('with the name %s', (name) => {
    it('is refused when the manifest lists it', async () => {
      const edit = ({ manifest }) => (manifest.files[0].name = name);

      expect(await getOutcome(await editArchive(bytes, edit))).toBe('unsafeName');
    });

    it('is refused when only a tar header has it', async () => {
      const edit = ({ entries }) => entries.push(createEntry(name, 'content'));

      expect(await getOutcome(await editArchive(bytes, edit))).toBe('unsafeName');
    });
  });

  it.each([
    ['damaged', 'is invalid', { lotSize: 0 }],
    ['damaged', 'has another id than its name', { id: buildInspection().id }],
    [
      'damaged',
      'names a file outside the app',
      { generalPhotos: [buildPhoto({ filePath: '../a.jpg' })] },
    ],
    ['entryTooLarge', 'is over 2 MB', { remarks: '宁'.repeat(667_000) }],
  ])('is refused as %s when a record %s', async (expectedReason, _, overrides) => {
    const record = { ...source.getState().inspections[0], ...overrides };

    expect(await getOutcome(await replaceFirstRecord(bytes, record))).toBe(expectedReason);
  });
});

describe('a large bad file', () => {
  async function countReads(editBytes) {
    const archiveBytes = editBytes(await createBackupBytes(await launchWithPhoto(12_000_000)));
    const store = await launchFreshInstall();
    let readCount = 0;
    store.device.beforeCall = ({ method }) => void (readCount += Number(method === 'read'));
    const { failure } = await openBackupBytes(store, archiveBytes);
    return { reason: failure.reason, readCount };
  }

  it('is refused as truncated without reading to its end', async () => {
    const { reason, readCount } = await countReads((archive) => archive.subarray(0, 11_000_000));

    expect(reason).toBe('truncated');
    expect(readCount).toBeLessThan(10);
  });

  it('is not read further after a damaged header', async () => {
    const { reason, readCount } = await countReads((archive) => {
      archive[Buffer.from(archive).lastIndexOf('photos/')] ^= 1;
      return archive;
    });

    expect(reason).toBe('damaged');
    expect(readCount).toBeLessThan(10);
  });
});

describe('a backup with arbitrary damage', () => {
  const getIndexArbitrary = () => fc.noBias(fc.nat(bytes.length - 1));

  it('refuses every truncation as truncated', () =>
    fc.assert(
      fc.asyncProperty(getIndexArbitrary(), async (length) => {
        const expectedReason = length < 'lotmark-manifest.json'.length ? 'notBackup' : 'truncated';

        expect(await getOutcome(bytes.slice(0, length))).toBe(expectedReason);
      }),
      PROPERTY_OPTIONS,
    ));

  it('refuses a truncation at each block boundary', async () => {
    for (let length = 512; length < bytes.length; length += 512) {
      expect(await getOutcome(bytes.slice(0, length))).toBe('truncated');
    }
  });

  it('refuses a changed byte anywhere, or restores exactly', () =>
    fc.assert(
      fc.asyncProperty(
        getIndexArbitrary(),
        fc.integer({ min: 1, max: 255 }),
        async (index, mask) => {
          expect(['restored', 'damaged', 'truncated', 'notBackup']).toContain(
            await getOutcome(flipBits(index, mask)),
          );
        },
      ),
      PROPERTY_OPTIONS,
    ));

  it('refuses a changed byte in the manifest as damaged', () => {
    const manifestEnd = bytes.indexOf(0, 512);
    return fc.assert(
      fc.asyncProperty(fc.noBias(fc.integer({ min: 512, max: manifestEnd - 1 })), async (index) => {
        expect(await getOutcome(flipBits(index, 2))).toBe('damaged');
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });

  it('refuses a range that is removed, zeroed or replaced, or restores exactly', () => {
    const replacementArbitrary = fc.oneof(
      fc.uint8Array({ maxLength: 64 }),
      fc.nat(2048).map((length) => new Uint8Array(length)),
    );
    return fc.assert(
      fc.asyncProperty(
        getIndexArbitrary(),
        fc.option(fc.nat(2048)),
        replacementArbitrary,
        async (start, removedCount, replacement) => {
          const end = start + (removedCount ?? replacement.length);
          const parts = [bytes.subarray(0, start), replacement, bytes.subarray(end)];

          expect(await getOutcome(new Uint8Array(Buffer.concat(parts)))).not.toBe('failed');
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
