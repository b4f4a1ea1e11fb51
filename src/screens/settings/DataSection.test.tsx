import { screen, waitFor } from '@testing-library/react-native';

import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { findDialog, renderApp } from '../../../tests/support/renderApp';

const inspection = buildInspection({
  supplier: '宁波 Đồng Nai',
  defects: [buildDefect({ description: '=1+1' })],
});

async function openSettings(prepareDevice = () => undefined, inspections = [inspection]) {
  const app = await renderApp({ inspections });
  prepareDevice(app.device);
  await app.press('Settings');
  return app;
}

it('shows the space that photos and reports use, and the free space', async () => {
  await openSettings((device) => {
    device.writeFile(`${device.documentDirectoryUri}photos/a.jpg`, new Uint8Array(2_500_000));
    device.writeFile(`${device.documentDirectoryUri}reports/a.pdf`, new Uint8Array(40_000));
  });

  expect(await screen.findByLabelText('Photos: 2.5 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reports: 40 kB')).toBeOnTheScreen();
  expect(screen.getByLabelText('Free on this phone: 8.0 GB')).toBeOnTheScreen();
});

it('says Unknown when the phone does not report its free space', async () => {
  await openSettings((device) => (device.reportsAvailableByteCount = false));

  expect(await screen.findByLabelText('Free on this phone: Unknown')).toBeOnTheScreen();
});

it.each([
  ['inspections', '"Pending"'],
  ['defects', `"'=1+1"`],
])('shares the %s as UTF-8 CSV with a byte order mark', async (tableName, expectedCell) => {
  const { press, device } = await openSettings();

  await press(new RegExp(`Export ${tableName} as CSV`));
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));

  const { bytes, fileName, mimeType } = device.sharedFiles[0];
  expect(mimeType).toBe('text/csv');
  expect(fileName).toMatch(new RegExp(`^Lotmark ${tableName} 2027-01-\\d\\d\\.csv$`));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Buffer.from(bytes).toString()).toContain('"宁波 Đồng Nai"');
  expect(Buffer.from(bytes).toString()).toContain(expectedCell);
});

it('reports a full disk and shares no partial CSV', async () => {
  const { press, device } = await openSettings((device) => (device.availableByteCount = 100));

  await press(/Export defects as CSV/);

  expect((await findDialog()).getByText('Not enough storage')).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});

it('disables CSV without inspections', async () => {
  await openSettings(undefined, []);

  expect(await screen.findByRole('button', { name: /Export inspections as CSV/ })).toBeDisabled();
});
