import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fakes/fakeServices';
import { buildInspection } from '../tests/builders/inspectionBuilders';
import { findDialog, renderApp } from '../tests/support/renderApp';

describe('launch', () => {
  it('keeps the splash screen until the store has loaded', async () => {
    const services = createFakeServices();
    const hideSplash = jest.spyOn(services.splashScreen, 'hide');
    const resumeLoading = services.device.deferCalls(({ method }) => method === 'getAllKeys');
    await renderApp({ services });
    expect(screen.getByText('Opening your inspections…')).toBeOnTheScreen();
    expect(hideSplash).not.toHaveBeenCalled();

    resumeLoading();

    expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
    expect(hideSplash).toHaveBeenCalled();
  });

  it('opens the list on Retry after the store could not be read', async () => {
    const services = createFakeServices();
    const stopFailing = services.device.failCalls(({ method }) => method === 'getAllKeys');
    const { press } = await renderApp({
      services,
      inspections: [buildInspection({ title: 'Mugs' })],
    });
    expect(screen.getByText('Could not open your inspections')).toBeOnTheScreen();

    stopFailing();
    await press('Retry');

    expect(await screen.findByText('Mugs')).toBeOnTheScreen();
  });
});

describe('a crash in a form', () => {
  async function crashInspectionEditor() {
    const services = createFakeServices();
    services.DatePicker = () => {
      throw new Error('Injected render failure');
    };
    const app = await renderApp({ services });
    await app.press('New inspection');
    await app.user.type(await screen.findByLabelText('Title'), 'Mugs');
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await app.press(/^Inspection date/);
    consoleError.mockRestore();
    return app;
  }

  it('shows the crash screen, which returns to the list', async () => {
    const { press } = await crashInspectionEditor();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press('Back to inspections');

    expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  });

  it('restores the typed text on Continue', async () => {
    const { press } = await crashInspectionEditor();
    await press('Back to inspections');

    await press('Continue');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Mugs');
  });

  it('removes the unfinished form for good on Discard', async () => {
    const { user, press, relaunch } = await crashInspectionEditor();
    await press('Back to inspections');
    expect(screen.getByText('Unfinished inspection')).toBeOnTheScreen();

    await press('Discard');
    await user.press((await findDialog()).getByRole('button', { name: 'Discard' }));
    await relaunch();

    expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
    expect(screen.queryByText('Unfinished inspection')).toBeNull();
  });
});
