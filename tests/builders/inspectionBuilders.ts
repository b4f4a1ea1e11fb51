import { v7 as createId } from 'uuid';

import { createStandardChecks, type Check } from '../../src/domain/checks/check';
import type { Defect } from '../../src/domain/defects/defect';
import type { Inspection } from '../../src/domain/inspection/inspection';
import { getPhotoFilePath, type Photo } from '../../src/domain/photo/photo';
import { getCodeLetter } from '../../src/domain/sampling/samplingPlan';

const CREATED_AT = '2027-01-11T02:00:00.000Z';

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createId();
  return {
    id,
    filePath: getPhotoFilePath(id),
    width: 2000,
    height: 1500,
    takenAt: CREATED_AT,
    source: 'camera',
    caption: '',
    annotations: [],
    ...overrides,
  };
}

export function buildPhotos(photoCount: number): Photo[] {
  return Array.from({ length: photoCount }, () => buildPhoto());
}

type DefectOverrides = Partial<Omit<Defect, 'photos'>> & { photos?: Photo[] };

/** `buildInspection` fills in `inspectionId`. */
export function buildDefect({ photos = [], ...overrides }: DefectOverrides = {}): Defect {
  const id = overrides.id ?? createId();
  return {
    id,
    inspectionId: '',
    severity: 'major',
    description: 'Chip on rim',
    quantity: 1,
    notes: '',
    photos: photos.map((photo, sortIndex) => ({ ...photo, defectId: id, sortIndex })),
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDefects(defectCount: number, photoCountPerDefect = 0): Defect[] {
  return Array.from({ length: defectCount }, () =>
    buildDefect({ photos: buildPhotos(photoCountPerDefect) }),
  );
}

/** Returns the standard checks with the overrides for each check id. */
export function buildChecks(overridesById: Record<string, Partial<Check>>): Check[] {
  return createStandardChecks().map((check) => ({ ...check, ...overridesById[check.id] }));
}

/** A draft of 1,000 units at level II: n 80, critical 0/1, major 5/6 and minor 7/8. */
export function buildInspection(overrides: Partial<Inspection> = {}): Inspection {
  const { id = createId(), lotSize = 1000, level = 'II', defects = [] } = overrides;
  return {
    id,
    reportNumber: `LM-270111-${id.slice(-4).toUpperCase()}`,
    title: 'Stoneware mugs',
    supplier: 'Hengtai Ceramics',
    reference: 'PO 4471',
    buyer: '',
    factoryLocation: '',
    inspectionDate: '2027-01-11',
    lotSize,
    level,
    inspectionType: 'normal',
    aqlCritical: 'zero',
    aqlMajor: '2.5',
    aqlMinor: '4.0',
    codeLetter: getCodeLetter(lotSize, level),
    status: 'draft',
    completedAt: overrides.status === 'completed' ? CREATED_AT : null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    checks: createStandardChecks(),
    cartonSample: null,
    generalPhotos: [],
    remarks: '',
    signOff: null,
    earlierInspection: null,
    restoredFrom: null,
    exports: [],
    ...overrides,
    defects: defects.map((defect) => ({ ...defect, inspectionId: id })),
  };
}
