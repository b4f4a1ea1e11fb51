import type { Inspection } from '../../src/domain/inspection/inspection';
import { seedDemo } from '../scenarios/seedDemo';
import { createFakeImage } from './fakeImage';
import type { FakeServices } from './fakeServices';

/** Stores the `demo` or `demo-completed` scenario on the fake device. Call it before launch. */
export function seedFakeDemo(
  services: FakeServices,
  mugsStatus: Inspection['status'],
): Promise<void> {
  const { device } = services;
  return seedDemo(services, mugsStatus, async (photos) => {
    for (const { filePath, width, height } of photos) {
      device.writeFile(device.documentDirectoryUri + filePath, createFakeImage({ width, height }));
    }
  });
}
