import type { Defect } from '../../src/domain/defects/defect';
import type { Inspection } from '../../src/domain/inspection/inspection';
import type { Photo } from '../../src/domain/photo/photo';
import { buildDefect, buildPhoto } from '../../tests/builders/inspectionBuilders';
import { buildSamplePhoto, getSamplePhotoName } from './samplePhotos';
import { buildPastInspection } from './sampleRecords';

const PRODUCTS = [
  'Stoneware mugs',
  'Dinner plates',
  'Glass jars',
  'Table lamps',
  'Cutting boards',
  'Cushion covers',
  'Steel kettles',
];
const SUPPLIERS = [
  'Hengtai Ceramics',
  'Đồng Nai Homeware',
  '宁波明达电器',
  'Karur Textiles',
  'İzmir Cam',
  'Cirebon Rattan',
];
const DEFECT_TYPES = ['Chip', 'Crack', 'Scratch', 'Stain', 'Dent', 'Bubble', 'Rough edge'];
const DEFECT_POSITIONS = ['rim', 'base', 'handle', 'lid', 'side', 'corner'];

const HISTORY_DEFECT_COUNT = 20;
const PHOTO_COUNT_PER_DEFECT = 3;
/** Puts 1,000 inspections within four years. */
const DAY_COUNT_PER_INSPECTION = 1.46;

function createArray<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function getItem(items: string[], index: number): string {
  return items[index % items.length] ?? '';
}

function buildGeneratedDefect(index: number, photos: Photo[]): Defect {
  return buildDefect({
    description: `${getItem(DEFECT_TYPES, index)} on ${getItem(DEFECT_POSITIONS, index)}`,
    severity: index % 3 === 0 ? 'major' : 'minor',
    photos,
  });
}

function buildSampleDefect(index: number): Defect {
  const photos = createArray(PHOTO_COUNT_PER_DEFECT, (photoIndex) =>
    buildSamplePhoto(getSamplePhotoName(index + photoIndex)),
  );
  return buildGeneratedDefect(index, photos);
}

/** Returns inspections of 20 defects with 3 photos each, newest first. The first is a draft. */
export function buildInspectionHistory(now: Date, inspectionCount: number): Inspection[] {
  return createArray(inspectionCount, (index) =>
    buildPastInspection(now, Math.floor(index * DAY_COUNT_PER_INSPECTION), {
      title: `${getItem(PRODUCTS, index)}, lot ${index + 1}`,
      supplier: getItem(SUPPLIERS, index),
      reference: `PO ${20_000 - index}`,
      lotSize: index % 5 === 4 ? 1200 : 10_000,
      status: index === 0 ? 'draft' : 'completed',
      defects: createArray(HISTORY_DEFECT_COUNT, (defectIndex) =>
        buildSampleDefect(index + defectIndex),
      ),
    }),
  );
}

export function buildDefectBenchmark(now: Date, defectCount: number): Inspection {
  const defects = createArray(defectCount, (index) => {
    const defect = buildSampleDefect(index);
    return { ...defect, description: `${defect.description} ${index + 1}` };
  });
  return buildPastInspection(now, 0, { title: 'Defect benchmark', lotSize: 500_000, defects });
}

/** Every photo is 2,000 x 1,500. A defect has four, which is as many as a report prints. */
export function buildPhotoBenchmark(now: Date, photoCount: number): Inspection {
  const defects = createArray(Math.ceil(photoCount / 4), (index) =>
    buildGeneratedDefect(
      index,
      createArray(Math.min(4, photoCount - index * 4), () => buildPhoto()),
    ),
  );
  return buildPastInspection(now, 0, {
    title: 'Photo benchmark',
    lotSize: 35_000,
    status: 'completed',
    defects,
  });
}

/** Two of this supplier's last three lots were rejected on normal inspection. */
export function buildSwitchingHistory(now: Date): Inspection[] {
  return [7, 2, 6].map((quantity, index) =>
    buildPastInspection(now, 7 * (index + 1), {
      title: `Stoneware mugs, lot ${3 - index}`,
      reference: `PO ${4460 - index}`,
      status: 'completed',
      defects: [buildDefect({ severity: 'major', quantity })],
    }),
  );
}
