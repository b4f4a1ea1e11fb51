import { getAllPhotos, type Inspection } from '../../src/domain/inspection/inspection';
import type { Photo } from '../../src/domain/photo/photo';
import type { Services } from '../../src/services/types';
import { buildDemoInspections, DEMO_SETTINGS } from './demoInspections';
import { seedRecords } from './seedRecords';

/** Runs in the browser and in Node. `writePhotoFiles` creates the file of each photo row. */
export async function seedDemo(
  services: Services,
  mugsStatus: Inspection['status'],
  writePhotoFiles: (photos: Photo[]) => Promise<void>,
): Promise<void> {
  const inspections = buildDemoInspections(services.clock.getNow(), mugsStatus);
  await writePhotoFiles(inspections.flatMap(getAllPhotos));
  await seedRecords(services, inspections, DEMO_SETTINGS);
}
