import dayjs from 'dayjs';

import { getAllPhotos, type Inspection } from '../../src/domain/inspection/inspection';
import type { ReportExport } from '../../src/domain/inspection/reportExport';
import type { Photo } from '../../src/domain/photo/photo';
import type { Services } from '../../src/services/types';
import { createRepository } from '../../src/storage/repository';
import { createAppStore } from '../../src/store/createAppStore';
import { buildDemoInspections, DEMO_SETTINGS } from './demoInspections';
import { seedRecords } from './seedRecords';

/** Exports, through the app, an earlier version in which the pinholes were classed as major. */
async function exportRejectedRevision(services: Services, mugs: Inspection): Promise<ReportExport> {
  const exportTime = dayjs(services.clock.getNow()).subtract(30, 'minute').toDate();
  await createRepository(services.keyValueStorage).writeInspection({
    ...mugs,
    completedAt: exportTime.toISOString(),
    signOff: null,
    defects: mugs.defects.map((defect) =>
      defect.description === 'Pinholes in glaze' ? { ...defect, severity: 'major' } : defect,
    ),
  });
  const { actions } = createAppStore({ ...services, clock: { getNow: () => exportTime } });
  await actions.launch();
  const result = await actions.exportReport(mugs.id);
  if (result.status !== 'ready') throw new Error(`Revision 1 has export status=${result.status}`);
  return result.reportExport;
}

/** Runs in the browser and in Node. `writePhotoFiles` creates the file of each photo row. */
export async function seedDemo(
  services: Services,
  mugsStatus: Inspection['status'],
  writePhotoFiles: (photos: Photo[]) => Promise<void>,
): Promise<void> {
  const inspections = buildDemoInspections(services.clock.getNow(), mugsStatus);
  await writePhotoFiles(inspections.flatMap(getAllPhotos));
  await seedRecords(services, inspections, DEMO_SETTINGS);
  if (mugsStatus === 'completed') {
    const [mugs] = inspections;
    const exports = [await exportRejectedRevision(services, mugs)];
    await createRepository(services.keyValueStorage).writeInspection({ ...mugs, exports });
  }
}
