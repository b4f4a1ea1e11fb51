import { createFakeImage } from '../../dev/fakes/fakeImage';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { getFilePaths } from '../../src/domain/inspection/inspection';
import { createRepository } from '../../src/storage/repository';
import { createAppStore } from '../../src/store/createAppStore';

/** The fakes settle in microtasks, so one macrotask lets all background work finish. */
export function flushBackgroundWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Returns the services of a phone that has been launched before and holds `inspections`. */
export async function createSeededServices(inspections = []) {
  const services = createFakeServices();
  const { device } = services;
  const repository = createRepository(services.keyValueStorage);
  await repository.writeMarker();
  for (const inspection of inspections) {
    await repository.writeInspection(inspection);
    for (const filePath of getFilePaths(inspection)) {
      device.writeFile(device.documentDirectoryUri + filePath, createFakeImage());
    }
  }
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

export function getPhotoFilePaths({ device }) {
  return device.listFilePaths().filter((filePath) => filePath.startsWith('photos/'));
}
