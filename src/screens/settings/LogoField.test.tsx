import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeImage } from '../../../dev/fakes/fakeImage';
import { changeAppState, flushUpdates, renderApp } from '../../../tests/support/renderApp';
import { DEFAULT_SETTINGS, type Logo } from '../../domain/settings/settings';

const savedLogo = { dataUri: 'data:image/png;base64,AAAA', width: 320, height: 80 };

async function renderLogoField(logo: Logo | null = null) {
  const app = await renderApp({ settings: { ...DEFAULT_SETTINGS, logo } });
  await app.press('Settings');
  const getStoredLogo = () => JSON.parse(app.device.storedValues.get('settings')!).settings.logo;
  return { ...app, getStoredLogo };
}

describe('LogoField', () => {
  it('stores a PNG of at most 320 px that is still there after a relaunch', async () => {
    const { device, press, relaunch, getStoredLogo } = await renderLogoField();
    device.pickerResults.push([createFakeImage({ width: 1600, height: 400 })]);

    await press('Add logo');
    await screen.findByRole('img', { name: 'Your logo' });
    await relaunch();
    await press('Settings');

    expect(screen.getByRole('img', { name: 'Your logo' })).toBeOnTheScreen();
    expect(getStoredLogo()).toEqual({
      dataUri: expect.stringMatching(/^data:image\/png;base64,/),
      width: 320,
      height: 80,
    });
  });

  it('leaves no copy of the picture in the cache', async () => {
    const { device, press } = await renderLogoField();

    await press('Add logo');
    await screen.findByRole('img', { name: 'Your logo' });

    expect(device.listFilePaths(device.cacheDirectoryUri)).toEqual([]);
  });

  it('opens one picker when the button is pressed twice', async () => {
    const { device } = await renderLogoField();
    const button = screen.getByRole('button', { name: 'Add logo' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(device.pickerRequests).toEqual([{ source: 'gallery', selectionLimit: 1 }]);
  });

  it('keeps the logo when the picker is cancelled', async () => {
    const { device, press, getStoredLogo } = await renderLogoField(savedLogo);
    device.pickerResults.push('cancel');

    await press('Change logo');

    expect(getStoredLogo()).toEqual(savedLogo);
  });

  it.each([
    ['No logo was added', new Error('Cannot load the image')],
    ['Picture could not be read', [new Uint8Array([1, 2, 3])]],
  ])('shows "%s" and keeps the logo when picking fails', async (expectedTitle, pickerResult) => {
    const { device, press, getStoredLogo } = await renderLogoField(savedLogo);
    device.pickerResults.push(pickerResult);

    await press('Change logo');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(getStoredLogo()).toEqual(savedLogo);
  });

  it('shows "Not enough storage" and keeps the logo when the PNG is truncated', async () => {
    const { device, press, getStoredLogo } = await renderLogoField(savedLogo);
    device.truncatesImages = true;

    await press('Change logo');

    expect(await screen.findByText('Not enough storage')).toBeOnTheScreen();
    expect(getStoredLogo()).toEqual(savedLogo);
    expect(device.listFilePaths(device.cacheDirectoryUri)).toEqual([]);
  });

  it('offers the system settings when library access is denied', async () => {
    const { device, press } = await renderLogoField();
    device.permissions.gallery = false;

    await press('Add logo');
    await press('Open Settings');

    expect(screen.getByText('Photo library access is off')).toBeOnTheScreen();
    expect(device.appSettingsOpenCount).toBe(1);
  });

  it('removes the denied message when the user returns with access granted', async () => {
    const { device, press } = await renderLogoField();
    device.permissions.gallery = false;
    await press('Add logo');
    await screen.findByText('Photo library access is off');

    device.permissions.gallery = true;
    await changeAppState('active');

    expect(screen.queryByText('Photo library access is off')).toBeNull();
  });

  it('removes the logo', async () => {
    const { press, getStoredLogo } = await renderLogoField(savedLogo);

    await press('Remove logo');

    expect(getStoredLogo()).toBeNull();
  });

  it('restores the logo when its removal is undone', async () => {
    const { press, getStoredLogo } = await renderLogoField(savedLogo);
    await press('Remove logo');

    await press('Undo');

    expect(getStoredLogo()).toEqual(savedLogo);
  });
});
