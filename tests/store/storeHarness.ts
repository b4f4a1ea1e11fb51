import { createFakeServices } from '../../dev/fakes/fakeServices';
import { createAppStore } from '../../src/store/createAppStore';
import { seedDevice } from '../support/seedDevice';

/** The fakes settle in microtasks, so one macrotask lets all background work finish. */
export function flushBackgroundWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Returns the services of a phone that has been launched before and holds `inspections`. */
export async function createSeededServices(inspections = []) {
  const services = createFakeServices();
  await seedDevice(services, { inspections });
  return services;
}

export async function launchStore(services) {
  const { state, actions } = createAppStore(services);
  await actions.launch();
  await flushBackgroundWork();
  return {
    services,
    device: services.device,
    actions,
    getState: state.getState,
    relaunch: () => launchStore(services.relaunch()),
  };
}

export async function launchSeededStore(inspections = []) {
  return launchStore(await createSeededServices(inspections));
}

export function launchFreshInstall() {
  return launchStore(createFakeServices());
}
