import { screen } from '@testing-library/react-native';

import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { findDialog, flushUpdates, renderApp } from '../../../tests/support/renderApp';

/** Launches with two photos and a report beside an empty store. */
async function openRecoveredPhotos() {
  const services = createFakeServices();
  const { device } = services;
  for (const filePath of ['photos/c.jpg', 'photos/b.jpg', 'reports/a.pdf']) {
    device.files.set(device.documentDirectoryUri + filePath, createFakeImage());
  }
  const app = await renderApp({ services });
  await screen.findByText('2 photos and 1 report recovered');
  await app.press('View');
  return {
    ...app,
    confirmDeletion: async () => {
      await app.user.press((await findDialog()).getByRole('button', { name: 'Delete' }));
      await flushUpdates();
    },
  };
}

describe('RecoveredPhotosScreen', () => {
  it.each([
    ['Photo 2', { fileName: 'b.jpg', mimeType: 'image/jpeg' }],
    ['Report 3', { fileName: 'a.pdf', mimeType: 'application/pdf' }],
  ])('shares the file of %s', async (name, expectedFile) => {
    const { press, device } = await openRecoveredPhotos();

    await press(name);
    await press('Share');

    expect(device.sharedFiles).toMatchObject([expectedFile]);
  });

  it('says so when sharing is unavailable', async () => {
    const { press, device } = await openRecoveredPhotos();
    device.isSharingAvailable = false;

    await press('Photo 1');
    await press('Share');

    expect((await findDialog()).getByText('Sharing is not available')).toBeOnTheScreen();
  });

  it('closes the sheet on Close', async () => {
    const { press } = await openRecoveredPhotos();
    await press('Photo 1');

    await press('Close');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('deletes only the open photo', async () => {
    const { press, confirmDeletion, device } = await openRecoveredPhotos();

    await press('Photo 1');
    await press('Delete');
    await confirmDeletion();

    expect(device.listFilePaths()).toEqual(['recovered/a.pdf', 'recovered/b.jpg']);
  });

  it('shows the empty state after Delete all', async () => {
    const { press, confirmDeletion, device } = await openRecoveredPhotos();

    await press('Delete all');
    await confirmDeletion();

    expect(screen.getByText('No recovered photos')).toBeOnTheScreen();
    expect(device.listFilePaths()).toEqual([]);
  });

  it('reports a file that could not be deleted', async () => {
    const { press, confirmDeletion, device } = await openRecoveredPhotos();
    device.failCalls(({ method, target }) => method === 'deleteFile' && target.endsWith('b.jpg'));

    await press('Delete all');
    await confirmDeletion();

    expect((await findDialog()).getByText('Not everything was deleted')).toBeOnTheScreen();
    expect(screen.getByText('1 photo')).toBeOnTheScreen();
  });
});
