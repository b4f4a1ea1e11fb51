import { openSettings } from 'expo-linking';
import { hide } from 'expo-splash-screen';
import { Platform } from 'react-native';

import packageJson from '../../../package.json';
import { expoServices } from './expoServices';

jest.mock('expo-linking');
jest.mock('expo-splash-screen');
jest.mock('react-native-webview', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

describe('expoServices', () => {
  it('reports the version of package.json', () => {
    expect(expoServices.appVersion).toBe(packageJson.version);
  });

  it("opens the app's page in the system settings", async () => {
    await expoServices.systemSettings.openAppSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('rejects when the system settings cannot open', async () => {
    jest.mocked(openSettings).mockRejectedValueOnce(new Error('Unable to open app settings'));

    await expect(expoServices.systemSettings.openAppSettings()).rejects.toThrow('Unable to open');
  });

  it('hides the native splash screen', () => {
    expoServices.splashScreen.hide();

    expect(hide).toHaveBeenCalledTimes(1);
  });

  it("provides the platform's own date picker", () => {
    const expectedName = Platform.select({ android: 'AndroidDatePicker', ios: 'IosDatePicker' });

    expect(expoServices.DatePicker.name).toBe(expectedName);
  });

  it('reads the system clock', () => {
    jest.useFakeTimers({ now: new Date('2027-01-11T08:24:00Z') });
    const now = expoServices.clock.getNow();
    jest.useRealTimers();

    expect(now.toISOString()).toBe('2027-01-11T08:24:00.000Z');
  });
});
