import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { findDialog, flushUpdates, renderApp } from '../../../tests/support/renderApp';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await app.press('Settings');
  const getStoredSettings = () => JSON.parse(app.device.storedValues.get('settings')!).settings;
  return { ...app, getStoredSettings };
}

async function changeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

describe('report details', () => {
  it('keeps each text when the app is killed with the field still focused', async () => {
    const { press, relaunch } = await renderSettings();
    await changeText('Inspector name', 'Kiểm hàng viên');
    await changeText('Company', 'Harbour QC <宁波>');
    await changeText('Contact', '+84 28 5555 0142');

    await relaunch();
    await press('Settings');

    expect(screen.getByLabelText('Inspector name')).toHaveDisplayValue('Kiểm hàng viên');
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Harbour QC <宁波>');
    expect(screen.getByLabelText('Contact')).toHaveDisplayValue('+84 28 5555 0142');
  });

  it('stores trimmed text and keeps the spaces in the field while the user types', async () => {
    const { user, getStoredSettings } = await renderSettings();

    await user.type(screen.getByLabelText('Company'), 'Harbour QC ');

    expect(screen.getByLabelText('Company').props.value).toBe('Harbour QC ');
    expect(getStoredSettings().company).toBe('Harbour QC');
  });

  it('shows an error and keeps the stored text when the text is too long', async () => {
    const { getStoredSettings } = await renderSettings();
    await changeText('Company', 'Harbour QC');

    await changeText('Company', 'x'.repeat(201));

    expect(screen.getByText('Shorten this to 200 characters or fewer')).toBeOnTheScreen();
    expect(screen.getByText('201/200')).toBeOnTheScreen();
    expect(getStoredSettings().company).toBe('Harbour QC');
  });

  it('leaves without a question when every text is saved', async () => {
    const { press } = await renderSettings();
    await changeText('Company', 'Harbour QC');

    await press('Back');

    expect(screen.queryByLabelText('Company')).toBeNull();
  });

  it.each([
    ['Keep editing', 1],
    ['Discard', 0],
  ])('asks on Back when a text is too long, and obeys %s', async (buttonName, fieldCount) => {
    const { press, user } = await renderSettings();
    await changeText('Contact', 'x'.repeat(201));

    await press('Back');
    await user.press((await findDialog()).getByRole('button', { name: buttonName }));

    expect(screen.queryAllByLabelText('Contact')).toHaveLength(fieldCount);
  });

  it('stores the paper size when Letter is chosen', async () => {
    const { press, getStoredSettings } = await renderSettings();

    await press('Letter', 'radio');

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
    expect(getStoredSettings().paperSize).toBe('letter');
  });
});

describe('default plan', () => {
  it('starts a new inspection with the chosen level and AQL', async () => {
    const { press } = await renderSettings();
    await press('S-4', 'radio');
    await press('Major, AQL 2.5');
    await press('1.5', 'radio');

    await press('Back');
    await press('New inspection');

    expect(await screen.findByRole('button', { name: 'Major, AQL 1.5' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'S-4' })).toBeChecked();
  });

  it('refuses the change when it would leave no class inspected', async () => {
    const { press, getStoredSettings } = await renderSettings({
      settings: {
        ...DEFAULT_SETTINGS,
        defaultPlan: { level: 'II', aqlCritical: 'none', aqlMajor: '2.5', aqlMinor: 'none' },
      },
    });

    await press('Major, AQL 2.5');
    await press('Not inspected', 'radio');

    expect(await screen.findByText(/at least one class/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Major, AQL 2.5' })).toBeOnTheScreen();
    expect(getStoredSettings().defaultPlan.aqlMajor).toBe('2.5');
  });
});

describe('SettingsScreen', () => {
  it('shows the version', async () => {
    await renderSettings();

    expect(screen.getByText('Lotmark 1.0.0')).toBeOnTheScreen();
  });

  it("says that an iPhone's own backup includes the data", async () => {
    await renderSettings();

    expect(screen.getByText(/that backup includes your inspections and photos/)).toBeOnTheScreen();
  });

  it('keeps the text and says so when the write fails', async () => {
    const { device } = await renderSettings();
    device.rejectsStorageWrites = true;

    await changeText('Company', 'Harbour QC');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Harbour QC');
  });

  it('warns and leaves the stored value untouched when the settings cannot be read', async () => {
    const services = createFakeServices();
    services.device.storedValues.set('settings', '{"schemaVersion":2}');
    await renderSettings({ services });

    await changeText('Company', 'Harbour QC');

    expect(screen.getByText('Your saved settings could not be read')).toBeOnTheScreen();
    expect(services.device.storedValues.get('settings')).toBe('{"schemaVersion":2}');
  });
});
