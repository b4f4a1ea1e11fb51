import { v7 as createId } from 'uuid';

import { getAllPhotos, type Inspection } from '../../src/domain/inspection/inspection';
import { INSPECTION_KEY_PREFIX, SETTINGS_KEY } from '../../src/storage/storedValues';
import type { BrowserServices } from '../browser/browserServices';
import { DEMO_SETTINGS } from './demoInspections';
import {
  buildLargeNumberInspection,
  buildLongTextInspections,
  LONG_TEXT_SETTINGS,
} from './extremeInspections';
import {
  crashDatePicker,
  denyPermission,
  disableSharing,
  rejectCall,
  rejectRecordReads,
  rejectWrites,
  replacePrinter,
  replaceRecordWrites,
  reportLowSpace,
  suspendCall,
  suspendChecksums,
  suspendRecordReads,
  type Fault,
} from './faults';
import {
  buildDefectBenchmark,
  buildInspectionHistory,
  buildPhotoBenchmark,
  buildSwitchingHistory,
} from './generatedInspections';
import { buildSamplePhoto, SAMPLE_PHOTO_NAMES } from './samplePhotos';
import type { ScenarioName } from './scenarioNames';
import { seedDemo } from './seedDemo';
import { seedMosaicFiles, seedSampleFiles, seedSampleRenditions } from './seedPhotoFiles';
import { seedRecords } from './seedRecords';

type Seed = (services: BrowserServices, count?: number) => Promise<void>;

interface Scenario {
  /** Without it, the app is a fresh install. */
  seed?: Seed;
  /** Applies after seeding. */
  fault?: Fault;
}

/** More than any first screen shows. Older inspections build their renditions on demand. */
const PREPARED_INSPECTION_COUNT = 20;

function createDemoSeed(mugsStatus: Inspection['status']): Seed {
  return (services) =>
    seedDemo(services, mugsStatus, (photos) => seedSampleFiles(services, photos));
}

function createSampleSeed(
  buildInspections: (now: Date, count?: number) => Inspection[],
  settings = DEMO_SETTINGS,
): Seed {
  return async (services, count) => {
    const inspections = buildInspections(services.clock.getNow(), count);
    await seedSampleFiles(services, inspections.flatMap(getAllPhotos));
    await seedSampleRenditions(
      services,
      inspections.slice(0, PREPARED_INSPECTION_COUNT).flatMap(getAllPhotos),
    );
    await seedRecords(services, inspections, settings);
  };
}

function createMosaicSeed(defaultPhotoCount: number): Seed {
  return async (services, count = defaultPhotoCount) => {
    const inspection = buildPhotoBenchmark(services.clock.getNow(), count);
    await seedMosaicFiles(services, getAllPhotos(inspection));
    await seedRecords(services, [inspection], DEMO_SETTINGS);
  };
}

const seedDraftDemo = createDemoSeed('draft');

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  demo: { seed: seedDraftDemo },
  'demo-completed': { seed: createDemoSeed('completed') },
  'inspections-1000': {
    seed: createSampleSeed((now, count = 1000) => buildInspectionHistory(now, count)),
  },
  'defects-300': {
    seed: createSampleSeed((now, count = 300) => [buildDefectBenchmark(now, count)]),
  },
  'photos-60': { seed: createMosaicSeed(60) },
  'photos-200': { seed: createMosaicSeed(200) },
  'long-text': { seed: createSampleSeed(buildLongTextInspections, LONG_TEXT_SETTINGS) },
  'large-numbers': { seed: createSampleSeed((now) => [buildLargeNumberInspection(now)]) },
  'switching-rule': { seed: createSampleSeed(buildSwitchingHistory) },
  'camera-denied': { seed: seedDraftDemo, fault: denyPermission('camera') },
  'library-denied': { seed: seedDraftDemo, fault: denyPermission('gallery') },
  'low-space': { seed: seedDraftDemo, fault: reportLowSpace },
  'storage-full': {
    // A full disk cannot build renditions, which a phone would already hold.
    seed: (services) =>
      seedDemo(services, 'draft', async (photos) => {
        await seedSampleFiles(services, photos);
        await seedSampleRenditions(services, photos);
      }),
    fault: rejectWrites,
  },
  'corrupt-record': {
    async seed(services) {
      await seedDraftDemo(services);
      await services.keyValueStorage.setItem(INSPECTION_KEY_PREFIX + createId(), '{"schemaVer');
    },
  },
  'corrupt-settings': {
    async seed(services) {
      await seedDraftDemo(services);
      await services.keyValueStorage.setItem(SETTINGS_KEY, '{"schemaVer');
    },
  },
  'store-unreadable': { seed: seedDraftDemo, fault: rejectRecordReads },
  'store-pending': { seed: seedDraftDemo, fault: suspendRecordReads },
  'screen-crash': { seed: seedDraftDemo, fault: crashDatePicker },
  'photos-missing': { seed: (services) => seedDemo(services, 'draft', () => Promise.resolve()) },
  'recovered-photos': {
    seed: (services) =>
      seedSampleFiles(
        services,
        SAMPLE_PHOTO_NAMES.map((name) => buildSamplePhoto(name)),
      ),
  },
  'sharing-unavailable': { seed: seedDraftDemo, fault: disableSharing },
  'print-failure': { seed: seedDraftDemo, fault: replacePrinter(rejectCall) },
  'write-failure': { fault: replaceRecordWrites(rejectCall) },
  'write-pending': { fault: replaceRecordWrites(suspendCall) },
  'checksum-pending': { seed: seedDraftDemo, fault: suspendChecksums },
  'print-pending': { seed: seedDraftDemo, fault: replacePrinter(suspendCall) },
};
