import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/fakeServices';
import { buildInspection } from '../../tests/builders/inspectionBuilders';
import { exportReport, MUGS_CARD, pressInDialog } from '../../tests/support/inspectorSteps';
import { renderApp } from '../../tests/support/renderApp';

const TITLE = 'Your saved settings could not be read';

function launchWithUnreadableSettings() {
  const services = createFakeServices();
  services.device.storedValues.set('settings', '{"schemaVer');
  return renderApp({ services, inspections: [buildInspection({ status: 'completed' })] });
}

describe('UnreadableSettingsNotice', () => {
  it('shows on the list', async () => {
    await launchWithUnreadableSettings();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('shows above a report', async () => {
    const app = await launchWithUnreadableSettings();
    await app.press(MUGS_CARD);

    await exportReport(app);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('is gone after a restart when the settings were replaced', async () => {
    const app = await launchWithUnreadableSettings();
    await app.press('Replace settings');
    await pressInDialog(app, 'Replace');

    await app.relaunch();

    expect(screen.getByRole('button', { name: MUGS_CARD })).toBeOnTheScreen();
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});
