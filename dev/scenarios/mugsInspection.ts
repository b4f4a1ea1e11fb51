import dayjs from 'dayjs';
import { v7 as createId } from 'uuid';

import type { Check } from '../../src/domain/checks/check';
import type { Defect } from '../../src/domain/defects/defect';
import type { Inspection } from '../../src/domain/inspection/inspection';
import { buildDefect } from '../../tests/builders/inspectionBuilders';
import { buildSamplePhoto, type SamplePhotoName } from './samplePhotos';
import { buildChecks, buildPastInspection, buildSignature } from './sampleRecords';

const CARTON_NUMBERS = [4, 17, 23, 38, 51, 66, 72, 89, 97, 108, 121, 130];
const OPENED_CARTON_COUNT_IN_DRAFT = 7;

type DefectRow = Partial<Defect> & { minutesAgo: number; photoNames: SamplePhotoName[] };

function getTimestamp(now: Date, minutesAgo: number): string {
  return dayjs(now).subtract(minutesAgo, 'minute').toISOString();
}

function buildMugDefects(now: Date, isCompleted: boolean): Defect[] {
  const rows: DefectRow[] = [
    {
      description: 'Chip on rim',
      severity: 'major',
      quantity: 3,
      notes: 'About 12 mm wide. Cartons 17 and 51.',
      minutesAgo: 312,
      photoNames: ['rim_chip_1', 'rim_chip_2'],
    },
    {
      description: 'Pinholes in glaze',
      severity: 'minor',
      quantity: 4,
      minutesAgo: 192,
      photoNames: ['glaze_pinholes_1', 'glaze_pinholes_2'],
    },
    {
      description: 'Crack in body',
      severity: 'major',
      quantity: 2,
      minutesAgo: 252,
      photoNames: ['body_crack_1', 'body_crack_2'],
    },
    {
      description: 'Dark spots inside',
      severity: 'minor',
      quantity: 2,
      minutesAgo: 132,
      photoNames: ['iron_spot'],
    },
    {
      description: 'Logo tilted and smeared',
      severity: isCompleted ? 'minor' : null,
      minutesAgo: 72,
      photoNames: ['logo_misprint'],
    },
  ];
  return rows.map(({ minutesAgo, photoNames, ...overrides }) =>
    buildDefect({
      ...overrides,
      createdAt: getTimestamp(now, minutesAgo),
      updatedAt: getTimestamp(now, minutesAgo),
      photos: photoNames.map((name, index) =>
        buildSamplePhoto(name, { takenAt: getTimestamp(now, minutesAgo - index) }),
      ),
    }),
  );
}

function buildMugChecks(now: Date, isCompleted: boolean): Check[] {
  const takenAt = getTimestamp(now, 340);
  const grossWeight = {
    note: 'Gross weight checked against the mark.',
    measurement: {
      nominal: '9.6',
      lowerTolerance: '0.3',
      upperTolerance: '0.3',
      unit: 'kg',
      readings: ['9.55', '9.62', '9.7', '9.48', '9.66'],
    },
  };
  return buildChecks({
    quantity: { result: 'pass', quantities: { ordered: 3200, made: 3200, packed: 3200 } },
    packing: {
      result: 'fail',
      note: '3 cartons crushed',
      photos: [buildSamplePhoto('carton_crushed', { takenAt })],
    },
    shippingMarks: {
      result: 'pass',
      photos: [buildSamplePhoto('shipping_mark', { takenAt })],
      ...(isCompleted ? grossWeight : {}),
    },
  });
}

/** The visit ends at `now`. The draft has one unclassified defect and five unopened cartons. */
export function buildMugsInspection(now: Date, status: Inspection['status']): Inspection {
  const isCompleted = status === 'completed';
  const takenAt = getTimestamp(now, 352);
  const completedAt = getTimestamp(now, 4);
  const signOff = {
    inspector: { name: 'Lead inspector', signature: buildSignature(6) },
    factory: { name: 'Factory manager', signature: buildSignature(8) },
    factoryComment: 'We will repack the three cartons before loading.',
    signedAt: completedAt,
  };
  return buildPastInspection(now, 0, {
    id: `${createId({ msecs: Date.parse(takenAt) }).slice(0, -4)}7f3a`,
    title: 'Stoneware mugs, 350 ml',
    supplier: 'Hengtai Ceramics',
    factoryLocation: 'Chaozhou',
    buyer: 'Northway Home',
    reference: 'PO 4471',
    lotSize: 3200,
    status,
    completedAt: isCompleted ? completedAt : null,
    defects: buildMugDefects(now, isCompleted),
    checks: buildMugChecks(now, isCompleted),
    cartonSample: {
      cartonCount: 134,
      cartons: CARTON_NUMBERS.map((number, index) => ({
        number,
        isOpened: isCompleted || index < OPENED_CARTON_COUNT_IN_DRAFT,
        replacedNumber: null,
      })),
    },
    generalPhotos: [
      buildSamplePhoto('product', { takenAt, caption: 'Product as packed' }),
      buildSamplePhoto('carton_stack', { takenAt, caption: 'Cartons in the warehouse' }),
      buildSamplePhoto('shipping_mark', { takenAt, caption: 'Carton 17 before opening' }),
    ],
    remarks:
      'Three cartons on the bottom layer are crushed at one corner. The factory has offered to repack them before loading.',
    signOff: isCompleted ? signOff : null,
  });
}
