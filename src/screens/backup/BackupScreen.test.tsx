import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { buildInspection, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { findDialog, flushUpdates, renderApp } from '../../../tests/support/renderApp';

const mugs = buildInspection({ generalPhotos: [buildPhoto(), buildPhoto()] });
const trays = buildInspection({ title: 'Bamboo trays', inspectionDate: '2026-06-01' });

async function openBackup(options = {}) {
  const app = await renderApp({ inspections: [mugs, trays], ...options });
  await app.press('Settings');
  await app.press(/Back up/);
  return app;
}

async function selectDate({ press }, label, date) {
  await press(new RegExp(`^${label},`));
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
}

it('shares one file and records the date after the user confirms', async () => {
  const { press, device } = await openBackup();
  expect(screen.getByLabelText('2 photos')).toBeOnTheScreen();

  await press('Create backup');
  await press('Save or share');
  await press('Yes, it is saved');

  expect(device.sharedFiles).toMatchObject([
    { fileName: expect.stringMatching(/^Lotmark backup .*\.tar$/) },
  ]);
  expect(await screen.findByText(/^Last full backup \d+ Jan 2027$/)).toBeOnTheScreen();
});

it('records no date when the user leaves without confirming', async () => {
  const { press } = await openBackup();

  await press('Create backup');
  await press('Save or share');
  await screen.findByText('Was the backup saved?');
  await press('Back');

  expect(await screen.findByText('No full backup yet')).toBeOnTheScreen();
});

it('backs up a date range and records it as partial', async () => {
  const { press } = await openBackup();

  await press('Date range', 'radio');
  expect(screen.getByLabelText('1 inspection')).toBeOnTheScreen();
  await press('Create backup');
  await press('Save or share');
  await press('Yes, it is saved');

  expect(await screen.findByText(/^No full backup yet\. Some inspections on/)).toBeOnTheScreen();
});

it('refuses a range that ends before it starts', async () => {
  const app = await openBackup();

  await app.press('Date range', 'radio');
  await selectDate(app, 'To', '2026-01-01');

  expect(screen.getByText('Choose a date on or after From')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create backup' })).toBeDisabled();
});

it('backs up one inspection from its menu', async () => {
  const { press, device } = await renderApp({ inspections: [mugs, trays] });

  await press(/^Bamboo trays/);
  await press('More actions');
  await press(/Back up/);
  await press('Create backup');
  await press('Save or share');

  expect(screen.getByText(/^1 inspection · /)).toBeOnTheScreen();
  expect(device.sharedFiles[0].fileName).toMatch(/ Bamboo trays\.tar$/);
});

it('shows progress, and returns to the options on Cancel', async () => {
  const { press, device } = await openBackup();
  const releaseCalls = device.deferCalls(({ method }) => method === 'getMd5');

  await press('Create backup');
  expect(screen.getByRole('progressbar', { name: 'Creating the backup' })).toBeOnTheScreen();
  await press('Cancel');
  releaseCalls();

  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  expect(screen.queryByText('Could not create the backup')).toBeNull();
});

it('stops and deletes its files when the user leaves', async () => {
  const { press, device } = await openBackup();
  const releaseCalls = device.deferCalls(({ method }) => method === 'getMd5');

  await press('Create backup');
  await press('Back');
  releaseCalls();
  await screen.findByText('No full backup yet');
  await flushUpdates();

  expect(device.listFilePaths(`${device.cacheDirectoryUri}temporary/`)).toEqual([]);
});

it('says how much space is missing', async () => {
  const { press, device } = await openBackup();
  device.availableByteCount = 4_000_000;

  await press('Create backup');

  expect(
    await screen.findByText('Free up about 6.0 MB on the phone, or back up a shorter date range.'),
  ).toBeOnTheScreen();
});

it('says what is left out', async () => {
  const services = createFakeServices();
  const { device } = services;
  device.storedValues.set(`inspection:${buildInspection().id}`, '{');
  const { press } = await openBackup({ services });
  device.deleteFile(device.documentDirectoryUri + mugs.generalPhotos[1].filePath);

  await press('Create backup');

  expect(await screen.findByText('1 inspection is left out')).toBeOnTheScreen();
  expect(screen.getByText('1 photo or report is left out')).toBeOnTheScreen();
});

it('does not ask whether the file was saved when sharing is unavailable', async () => {
  const { press, device } = await openBackup();
  device.isSharingAvailable = false;

  await press('Create backup');
  await press('Save or share');

  expect((await findDialog()).getByText('Sharing is not available')).toBeOnTheScreen();
  expect(screen.queryByText('Was the backup saved?', { hidden: true })).toBeNull();
});
