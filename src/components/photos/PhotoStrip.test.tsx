import { screen } from '@testing-library/react-native';

import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { buildDefect, buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { renderDetail } from '../../../tests/support/defectEditorSteps';
import { changeAppState, flushUpdates } from '../../../tests/support/renderApp';

async function openStrip(photoCount = 0) {
  const photos = Array.from({ length: photoCount }, () => buildPhoto());
  const app = await renderDetail({ defects: [buildDefect({ photos })] });
  await app.press(/^Chip on rim,/);
  return app;
}

describe('PhotoStrip', () => {
  it('shows a pending tile until the photo is stored', async () => {
    const { press, device } = await openStrip();
    const releaseResize = device.deferCalls(({ method }) => method === 'resizeImage');

    await press('Camera');
    expect(screen.getByLabelText('Adding photo')).toBeOnTheScreen();
    releaseResize();
    await flushUpdates();

    expect(screen.queryByLabelText('Adding photo')).toBeNull();
    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('disables Camera and Gallery at 10 photos', async () => {
    await openStrip(10);

    expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeDisabled();
  });

  it('says so when the gallery returns more than fit', async () => {
    const { press, device } = await openStrip(9);
    device.pickerResults.push([createFakeImage(), createFakeImage()]);

    await press('Gallery');

    expect(screen.getByText('The limit is 10 photos')).toBeOnTheScreen();
  });

  it.each([
    ['Camera', 'camera', 'Camera access is off'],
    ['Gallery', 'gallery', 'Photo library access is off'],
  ])('offers Settings when %s is denied', async (label, source, expectedTitle) => {
    const { press, device } = await openStrip();
    device.permissions[source] = false;

    await press(label);
    await press('Open Settings');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(device.appSettingsOpenCount).toBe(1);
  });

  it('drops the permission message when access is granted in Settings', async () => {
    const { press, device } = await openStrip();
    device.permissions.camera = false;
    await press('Camera');

    device.permissions.camera = true;
    await changeAppState('active');

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });

  it('says so when the picker fails', async () => {
    const { press, device } = await openStrip();
    device.pickerResults.push(new Error('Picker failed'));

    await press('Gallery');

    expect(screen.getByText('No photo was added')).toBeOnTheScreen();
  });

  it('adds the photo on Retry when the disk was full', async () => {
    const { press, device } = await openStrip();
    device.truncatesImages = true;
    await press('Camera');
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

    device.truncatesImages = false;
    await press('Retry');

    expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  });

  it('keeps reporting a failed photo when a later one is added', async () => {
    const { press, device } = await openStrip();
    device.truncatesImages = true;
    await press('Camera');

    device.truncatesImages = false;
    await press('Camera');

    expect(screen.getByText('1 photo is still not added')).toBeOnTheScreen();
  });
});
