import { createCheck } from '../../src/domain/checks/check';
import type { Inspection } from '../../src/domain/inspection/inspection';
import {
  MAX_CARTON_COUNT,
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_QUANTITY,
  MAX_SHORT_TEXT_LENGTH,
} from '../../src/domain/inspection/limits';
import { SEVERITIES } from '../../src/domain/inspection/severity';
import { MAX_LOT_SIZE } from '../../src/domain/sampling/parameters';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings/settings';
import { buildDefect } from '../../tests/builders/inspectionBuilders';
import { buildSamplePhoto, SAMPLE_PHOTO_NAMES } from './samplePhotos';
import { buildChecks, buildPastInspection, buildSignature } from './sampleRecords';

function repeatText(text: string, length = MAX_SHORT_TEXT_LENGTH): string {
  return ''.padEnd(length, text).trim();
}

const LONG_NOTE = repeatText(
  'Found in cartons from the bottom layer of the second pallet, mostly near the handle. ',
  MAX_LONG_TEXT_LENGTH,
);

export const LONG_TEXT_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  inspectorName: repeatText('Inspectora jefe de cerámica y artículos de mesa '),
  company: repeatText('Harbour Quality Control and Supply Chain Assurance '),
  contact: repeatText('inspections.south-china@harbour-qc.example '),
};

/** Returns a draft, "Long draft…", and a rejected, signed inspection, "Long completed…". */
export function buildLongTextInspections(now: Date): Inspection[] {
  const signer = { name: LONG_TEXT_SETTINGS.inspectorName, signature: buildSignature(9) };
  const signOff = {
    inspector: signer,
    factory: signer,
    factoryComment: LONG_NOTE,
    signedAt: now.toISOString(),
  };
  return (['draft', 'completed'] as const).map((status, dayCount) =>
    buildPastInspection(now, dayCount, {
      title: repeatText(
        `Long ${status} inspection of hand-glazed stoneware mugs with a printed logo `,
      ),
      supplier: repeatText(
        'Chaozhou Hengtai Ceramics Manufacturing and Export Company 潮州恒泰陶瓷 ',
      ),
      reference: repeatText('PO4471-NORTHWAY-2027-'),
      buyer: repeatText('Northway Home and Garden Retail Group '),
      factoryLocation: repeatText('المنطقة الصناعية الثالثة '),
      status,
      defects: [
        buildDefect({
          description: repeatText(
            'Chip on the rim beside the handle that exposes the unglazed body ',
          ),
          quantity: status === 'draft' ? 2 : 6,
          notes: LONG_NOTE,
          photos: SAMPLE_PHOTO_NAMES.slice(0, MAX_PHOTO_COUNT).map((name) =>
            buildSamplePhoto(name),
          ),
        }),
        buildDefect({ description: repeatText('W'), severity: 'minor' }),
      ],
      checks: [
        ...buildChecks({ packing: { result: 'fail', note: LONG_NOTE } }),
        {
          ...createCheck(
            'dropTest',
            repeatText('Drop test on one corner, three edges and six faces '),
          ),
          result: 'fail',
        },
      ],
      generalPhotos: [
        buildSamplePhoto('product', { caption: repeatText('The product as packed ') }),
      ],
      remarks: LONG_NOTE,
      signOff: status === 'completed' ? signOff : null,
    }),
  );
}

export function buildLargeNumberInspection(now: Date): Inspection {
  const sampledCartonCount = Math.ceil(Math.sqrt(MAX_CARTON_COUNT));
  const quantities = { ordered: MAX_LOT_SIZE, made: MAX_LOT_SIZE, packed: MAX_LOT_SIZE };
  return buildPastInspection(now, 0, {
    title: 'Steel washers, M6',
    supplier: 'Haiyan Fasteners',
    lotSize: MAX_LOT_SIZE,
    level: 'III',
    aqlMajor: '0.65',
    aqlMinor: '1000',
    defects: SEVERITIES.flatMap((severity) =>
      Array.from({ length: 11 }, (_, index) =>
        buildDefect({
          description: `Burr, ${severity} type ${index + 1}`,
          severity,
          quantity: MAX_QUANTITY,
        }),
      ),
    ),
    checks: buildChecks({ quantity: { result: 'pass', quantities } }),
    cartonSample: {
      cartonCount: MAX_CARTON_COUNT,
      cartons: Array.from({ length: sampledCartonCount }, (_, index) => ({
        number: Math.round(((index + 1) * MAX_CARTON_COUNT) / sampledCartonCount),
        isOpened: index < 100,
        replacedNumber: null,
      })),
    },
  });
}
