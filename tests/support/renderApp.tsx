import { act, render, screen, userEvent, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createFakeServices, type FakeServices } from '../../dev/fakes/fakeServices';
import { App } from '../../src/App';
import { seedDevice, type StoredData } from './seedDevice';

/** Lets the promises of the fakes settle, and renders the result. */
export async function flushUpdates() {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve, 0)));
}

export async function changeAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([, listener], index) => {
      const isRemoved = results[index]!.value.remove.mock.calls.length > 0;
      if (!isRemoved) listener(status);
    });
  });
  await flushUpdates();
}

/** Waits for the app's dialog and returns queries that are limited to it. */
export async function findDialog() {
  return within(await screen.findByTestId('dialog'));
}

async function launchApp(services: FakeServices) {
  render(<App services={services} />);
  await flushUpdates();
}

/**
 * Renders the whole app on fakes. Without options it is a fresh install. Pass `services` to
 * prepare the device before launch.
 */
export async function renderApp({
  services = createFakeServices(),
  ...storedData
}: StoredData & { services?: FakeServices } = {}) {
  if (storedData.inspections || storedData.settings) await seedDevice(services, storedData);
  await launchApp(services);

  const user = userEvent.setup();
  let runningServices = services;
  return {
    user,
    device: services.device,
    /** Waits for the control with this accessible name, and presses it. */
    press: async (name: string | RegExp, role = 'button') => {
      await user.press(await screen.findByRole(role, { name }));
    },
    /** Kills the process and launches the app again on the same device. */
    relaunch: async () => {
      runningServices = runningServices.relaunch();
      screen.unmount();
      await launchApp(runningServices);
    },
  };
}
