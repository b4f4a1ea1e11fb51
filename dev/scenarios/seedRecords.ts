import type { Inspection } from '../../src/domain/inspection/inspection';
import type { Settings } from '../../src/domain/settings/settings';
import type { Services } from '../../src/services/types';
import { createRepository } from '../../src/storage/repository';

/** Writes the records as the app would have. It does not write their files. */
export async function seedRecords(
  { keyValueStorage }: Services,
  inspections: Inspection[],
  settings?: Settings,
): Promise<void> {
  const repository = createRepository(keyValueStorage);
  await Promise.all(inspections.map((inspection) => repository.writeInspection(inspection)));
  if (settings) await repository.writeSettings(settings);
  await repository.writeMarker();
}
