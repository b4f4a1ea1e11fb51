import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import {
  buildFullInspection,
  createBackupBytes,
  editArchive,
} from '../../../tests/store/backupHarness';
import { launchSeededStore } from '../../../tests/store/storeHarness';
import { flushUpdates, renderApp } from '../../../tests/support/renderApp';

const mugs = buildInspection();
const trays = buildFullInspection({ title: 'Bamboo trays' });
const rejectedMugs = buildInspection({ ...mugs, defects: [buildDefect({ quantity: 6 })] });
let bytes;

beforeAll(async () => {
  const source = await launchSeededStore([mugs, trays]);
  await source.actions.updateSettings({ company: 'Harbour QC' });
  bytes = await createBackupBytes(source);
});

async function openRestore(options = {}) {
  const app = await renderApp(options);
  if (options.inspections) await app.press('Settings');
  await app.press(/Restore from a backup/);
  return {
    ...app,
    chooseFile(file = bytes) {
      app.device.documentPickerResults.push(file);
      return app.press('Choose a backup file');
    },
  };
}

it('shows what will be added, then restores it from the empty list', async () => {
  const { press, chooseFile } = await openRestore();

  await chooseFile();
  expect(await screen.findByLabelText('2 inspections')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 photos')).toBeOnTheScreen();
  expect(screen.getByText('Settings: company.')).toBeOnTheScreen();
  await press('Restore');
  expect(await screen.findByText('2 inspections were added.')).toBeOnTheScreen();
  await press('Show inspections');

  expect(await screen.findByRole('button', { name: /^Bamboo trays/ })).toBeOnTheScreen();
});

it('offers no Restore the second time', async () => {
  const { press, chooseFile } = await openRestore();
  await chooseFile();
  await press('Restore');
  await press('Show inspections');

  await press('Settings');
  await press(/Restore from a backup/);
  await chooseFile();

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('adds nothing and deletes the extracted files when the user leaves the review', async () => {
  const { press, chooseFile, device } = await openRestore();
  await chooseFile();
  await screen.findByText('Will be added');

  await press('Back');
  await flushUpdates();

  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  expect([...device.files.keys()]).toEqual([]);
});

it('keeps only the version on the phone by default', async () => {
  const { press, chooseFile } = await openRestore({ inspections: [rejectedMugs] });

  await chooseFile();
  expect(await screen.findByRole('radio', { name: 'Keep the phone’s' })).toBeChecked();
  await press('Restore');
  await press('Show inspections');

  expect(await screen.findAllByRole('button', { name: /^Stoneware mugs/ })).toHaveLength(1);
});

it('adds a marked copy after Keep both', async () => {
  const { press, chooseFile } = await openRestore({ inspections: [rejectedMugs] });

  await chooseFile();
  await press('Keep both', 'radio');
  await press('Restore');
  await press('Show inspections');

  expect(await screen.findByRole('button', { name: /^Stoneware mugs.*Reject/ })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Stoneware mugs.*Pending.*Restored copy/ }),
  ).toBeOnTheScreen();
});

it('preselects Keep both when the record on the phone is unreadable', async () => {
  const services = createFakeServices();
  services.device.storedValues.set(`inspection:${mugs.id}`, '{');
  const { chooseFile } = await openRestore({ services });

  await chooseFile();

  expect(await screen.findByRole('radio', { name: 'Keep both' })).toBeChecked();
  expect(screen.getByText('Could not be read')).toBeOnTheScreen();
});

it.each([
  ['This is not a Lotmark backup', () => new Uint8Array(2_000)],
  ['This backup is incomplete', () => bytes.slice(0, -1_500)],
  ['This backup is damaged', () => editArchive(bytes, ({ entries }) => (entries[1].data[9] ^= 1))],
  [
    'This backup needs a newer Lotmark',
    () => editArchive(bytes, ({ manifest }) => (manifest.formatVersion = 2)),
  ],
  [
    'This backup is not safe to open',
    () => editArchive(bytes, ({ entries }) => (entries[1].header.name = '../a')),
  ],
  [
    'This backup holds a file that is too large',
    () => editArchive(bytes, ({ manifest }) => (manifest.files[0].byteCount = 1e9)),
  ],
  ['Could not read the file', () => new Error('The picker could not copy the file')],
])('says "%s" and offers another file', async (expectedTitle, createFile) => {
  const { chooseFile } = await openRestore();

  await chooseFile(await createFile());

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a backup file' })).toBeOnTheScreen();
});

it('shows progress, and returns to the start on Cancel', async () => {
  const { press, chooseFile, device } = await openRestore();
  const releaseCalls = device.deferCalls(({ method }) => method === 'getMd5');

  await chooseFile();
  await screen.findByRole('progressbar', { name: 'Checking the backup' });
  await press('Cancel');
  releaseCalls();

  expect(await screen.findByRole('button', { name: 'Choose a backup file' })).toBeOnTheScreen();
  expect(screen.queryByText('Could not read the file')).toBeNull();
});

it('stays on the screen while it restores', async () => {
  const { press, chooseFile, device } = await openRestore();
  await chooseFile();
  const releaseCalls = device.deferCalls(({ method }) => method === 'setItem');

  await press('Restore');
  await press('Back');
  releaseCalls();

  expect(await screen.findByText('Restore complete')).toBeOnTheScreen();
});

it('says how many inspections were added before a failure', async () => {
  const { press, chooseFile, device } = await openRestore();
  await chooseFile();
  device.failCalls(({ target }) => target === `inspection:${mugs.id}`);

  await press('Restore');

  expect(
    await screen.findByText('1 inspection was added. Restore the same backup again to finish.'),
  ).toBeOnTheScreen();
});
