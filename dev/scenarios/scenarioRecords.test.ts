import { getFilePaths } from '../../src/domain/inspection/inspection';
import { getVerdict } from '../../src/domain/inspection/verdict';
import { createRepository } from '../../src/storage/repository';
import { createFakeServices } from '../fakes/fakeServices';
import { seedFakeDemo } from '../fakes/seedFakeDemo';
import { DEMO_SETTINGS } from './demoInspections';
import { buildLargeNumberInspection, buildLongTextInspections } from './extremeInspections';
import {
  buildDefectBenchmark,
  buildInspectionHistory,
  buildPhotoBenchmark,
  buildSwitchingHistory,
} from './generatedInspections';
import { seedRecords } from './seedRecords';

const NOW = new Date('2027-01-11T08:24:00.000Z');

async function readInspections(services) {
  const repository = createRepository(services.keyValueStorage);
  const { values } = await repository.readInspections((await repository.readIndex()).inspectionIds);
  return values.map(({ inspection }) => inspection);
}

describe('the demo', () => {
  it('lists the mugs first, as pending, when they are a draft', async () => {
    const services = createFakeServices();

    await seedFakeDemo(services, 'draft');

    const inspections = await readInspections(services);
    expect(
      inspections.map((inspection) => [inspection.title, getVerdict(inspection).outcome]),
    ).toEqual([
      ['Stoneware mugs, 350 ml', 'pending'],
      ['Bamboo serving trays', 'reject'],
      ['LED desk lamps', 'accept'],
      ['Cotton tea towels', 'accept'],
    ]);
  });

  it('accepts the mugs after a rejected revision 1 when they are completed', async () => {
    const services = createFakeServices();

    await seedFakeDemo(services, 'completed');

    const [mugs] = await readInspections(services);
    expect(getVerdict(mugs).outcome).toBe('accept');
    expect(mugs.exports).toMatchObject([{ revision: 1, verdictAtExport: 'reject' }]);
  });

  it('stores exactly the files that its records reference', async () => {
    const services = createFakeServices();

    await seedFakeDemo(services, 'completed');

    const inspections = await readInspections(services);
    expect(services.device.listFilePaths()).toEqual(inspections.flatMap(getFilePaths).sort());
  });
});

describe('generated records', () => {
  it.each([
    ['inspections-1000', buildInspectionHistory(NOW, 10)],
    ['defects-300', [buildDefectBenchmark(NOW, 300)]],
    ['photos-60', [buildPhotoBenchmark(NOW, 60)]],
    ['long-text', buildLongTextInspections(NOW)],
    ['large-numbers', [buildLargeNumberInspection(NOW)]],
    ['switching-rule', buildSwitchingHistory(NOW)],
  ])('load unchanged and newest first in %s', async (_, inspections) => {
    const services = createFakeServices();

    await seedRecords(services, inspections, DEMO_SETTINGS);

    expect(await readInspections(services)).toEqual(inspections);
  });
});
