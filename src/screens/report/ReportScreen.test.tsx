import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPhotos } from '../../../tests/builders/inspectionBuilders';
import { buildReportExport } from '../../../tests/builders/reportBuilders';
import { exportReport, openMugs } from '../../../tests/support/inspectorSteps';
import { findDialog, flushUpdates } from '../../../tests/support/renderApp';

const FILE_NAME = '2027-01-11 Stoneware mugs r1.pdf';

function openDetail(overrides = {}) {
  return openMugs({ status: 'completed', ...overrides });
}

async function openReport(overrides = {}) {
  const app = await openDetail(overrides);
  await exportReport(app);
  return app;
}

async function pressRepeatedly(name: string, pressCount: number) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
  });
  await flushUpdates();
}

afterEach(() => jest.useRealTimers());

describe('a finished report', () => {
  it('shows the cover, file name, page count and size', async () => {
    await openReport();

    expect(screen.getByTestId('html-view').props.html).toContain('ACCEPT');
    expect(screen.getByText(FILE_NAME)).toBeOnTheScreen();
    expect(screen.getByText(/^2 pages · \d+ kB · generated \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('opens one share sheet on a double tap', async () => {
    const { device } = await openReport();

    await pressRepeatedly('Share', 2);

    expect(device.sharedFiles).toMatchObject([{ fileName: FILE_NAME }]);
  });

  it('opens the stored file in the print preview', async () => {
    const { device, press } = await openReport();

    await press('View all pages');

    expect(device.printPreviewUris).toEqual([
      device.documentDirectoryUri + device.listFilePaths()[0],
    ]);
  });

  it('shows an error and keeps the file when sharing is unavailable', async () => {
    const { device, press } = await openReport();
    device.isSharingAvailable = false;

    await press('Share');

    expect((await findDialog()).getByText('Sharing is not available')).toBeOnTheScreen();
    expect(device.listFilePaths()).toHaveLength(1);
  });

  it('says that a draft is marked', async () => {
    await openReport({ status: 'draft' });

    expect(screen.getByText(/^Every page is marked as a draft/)).toBeOnTheScreen();
  });

  it('says how many photos are missing', async () => {
    const generalPhotos = buildPhotos(2);
    const { device, press } = await openDetail({ generalPhotos });
    device.deleteFile(device.documentDirectoryUri + generalPhotos[1].filePath);

    await press('Export PDF');

    expect(await screen.findByText(/^1 photo could not be read/)).toBeOnTheScreen();
  });

  it('builds the next revision and lists the earlier one when that is stale', async () => {
    await openReport({ exports: [buildReportExport()] });

    expect(screen.getByText('2027-01-11 Stoneware mugs r2.pdf')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Revision 1/ })).toHaveTextContent(/Reject/);
  });
});

describe('Regenerate', () => {
  it('prints once when it is tapped three times quickly', async () => {
    const { device } = await openReport();

    await pressRepeatedly('Regenerate', 3);

    expect(await screen.findByText(FILE_NAME)).toBeOnTheScreen();
    expect(device.printRequests).toHaveLength(2);
  });

  it('leaves the current file on offer when it fails', async () => {
    const { device, press } = await openReport();
    device.printResult = 'reject';

    await press('Regenerate');
    await screen.findByText('Could not create the PDF');
    await press('Share');

    expect(device.sharedFiles).toMatchObject([{ fileName: FILE_NAME }]);
  });
});

describe('an export in progress', () => {
  async function startSuspendedExport() {
    const generalPhotos = buildPhotos(3);
    const app = await openDetail({ generalPhotos });
    const resumeCalls = app.device.deferCalls(
      ({ method, target }) => method === 'readBase64' && target.includes(generalPhotos[2].id),
    );
    await app.press('Export PDF');
    await flushUpdates();
    return { ...app, resumeCalls };
  }

  it('counts the photos and offers no Share', async () => {
    await startSuspendedExport();

    expect(screen.getByText('Photo 2 of 3')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).not.toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('prints nothing after %s', async (buttonName) => {
    const { device, press, resumeCalls } = await startSuspendedExport();

    await press(buttonName);
    resumeCalls();
    await flushUpdates();

    expect(screen.queryByRole('progressbar', { name: 'Creating the PDF' })).not.toBeOnTheScreen();
    expect(device.printRequests).toEqual([]);
  });
});

describe('a failed export', () => {
  it('ends in an error with Retry when the print never settles', async () => {
    const { device, press } = await openDetail();
    device.printResult = 'hang';
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    jest.useRealTimers();

    expect(screen.getByText('Creating the PDF took too long')).toBeOnTheScreen();
    device.printResult = 'resolve';
    await press('Retry');
    expect(await screen.findByText(FILE_NAME)).toBeOnTheScreen();
  });

  it('says "Not enough storage" when the disk is full', async () => {
    const { device, press } = await openDetail();
    device.availableByteCount = 0;

    await press('Export PDF');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
  });
});
