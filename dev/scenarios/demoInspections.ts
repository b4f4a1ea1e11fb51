import type { Inspection } from '../../src/domain/inspection/inspection';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings/settings';
import { buildDefect } from '../../tests/builders/inspectionBuilders';
import { buildMugsInspection } from './mugsInspection';
import { buildSamplePhoto } from './samplePhotos';
import { buildChecks, buildPastInspection } from './sampleRecords';

export const DEMO_SETTINGS: Settings = { ...DEFAULT_SETTINGS, company: 'Harbour QC' };

function buildTraysInspection(now: Date): Inspection {
  const inspection = buildPastInspection(now, 4, {
    title: 'Bamboo serving trays',
    supplier: 'Đồng Nai Homeware',
    buyer: 'Northway Home',
    reference: 'PO 4418',
    lotSize: 1200,
    status: 'completed',
    defects: [
      buildDefect({ description: 'Mould on underside', severity: 'critical' }),
      buildDefect({ description: 'Loose handle', severity: 'major', quantity: 4 }),
      buildDefect({ description: 'Split along grain', severity: 'major', quantity: 2 }),
      buildDefect({ description: 'Scratch', severity: 'minor', quantity: 3 }),
    ],
  });
  const coverPhoto = buildSamplePhoto('carton_stack', { takenAt: inspection.createdAt });
  return { ...inspection, generalPhotos: [coverPhoto] };
}

function buildLampsInspection(now: Date): Inspection {
  const measurement = {
    nominal: '8',
    lowerTolerance: '0.5',
    upperTolerance: '0.5',
    unit: 'W',
    readings: ['7.9', '8.1', '8.2', '7.8', '8.5'],
  };
  return buildPastInspection(now, 7, {
    title: 'LED desk lamps',
    supplier: '宁波明达电器',
    reference: 'PO 4390',
    lotSize: 2400,
    status: 'completed',
    defects: [
      buildDefect({ description: 'Switch sticks', severity: 'major', quantity: 2 }),
      buildDefect({ description: 'Scratch', severity: 'minor', quantity: 4 }),
    ],
    checks: buildChecks({
      approvedSample: { result: 'pass' },
      functionAndSafety: { result: 'pass', note: 'Power draw at full brightness.', measurement },
    }),
  });
}

function buildTowelsInspection(now: Date): Inspection {
  return buildPastInspection(now, 13, {
    title: 'Cotton tea towels',
    supplier: 'Karur Textiles',
    reference: 'PO 4377',
    lotSize: 12_000,
    status: 'completed',
    defects: [
      buildDefect({ description: 'Open seam', severity: 'major', quantity: 3 }),
      buildDefect({ description: 'Loose thread', severity: 'minor', quantity: 9 }),
    ],
    checks: buildChecks({ labels: { result: 'fail', note: 'The barcode does not scan.' } }),
  });
}

/** Returns the demo's inspections, newest first. The first is the mugs. */
export function buildDemoInspections(
  now: Date,
  mugsStatus: Inspection['status'],
): [Inspection, ...Inspection[]] {
  return [
    buildMugsInspection(now, mugsStatus),
    buildTraysInspection(now),
    buildLampsInspection(now),
    buildTowelsInspection(now),
  ];
}
