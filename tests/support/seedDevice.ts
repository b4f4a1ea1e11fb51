import { createFakeImage } from '../../dev/fakes/fakeImage';
import type { FakeServices } from '../../dev/fakes/fakeServices';
import { seedRecords } from '../../dev/scenarios/seedRecords';
import { getAllPhotos, type Inspection } from '../../src/domain/inspection/inspection';
import type { Settings } from '../../src/domain/settings/settings';

export interface StoredData {
  /** Stored together with a file for each photo and report. */
  inspections?: Inspection[];
  settings?: Settings;
}

/** Writes to the fake device what an earlier run of the app would have left. */
export async function seedDevice(
  services: FakeServices,
  { inspections = [], settings }: StoredData,
) {
  const { device } = services;
  await seedRecords(services, inspections, settings);
  for (const { id, filePath, width, height } of inspections.flatMap(getAllPhotos)) {
    const image = createFakeImage({ label: id, width, height });
    device.writeFile(device.documentDirectoryUri + filePath, image);
  }
  for (const { id, filePath } of inspections.flatMap(({ exports }) => exports)) {
    device.writeFile(device.documentDirectoryUri + filePath, Buffer.from(`%PDF ${id}`));
  }
}
