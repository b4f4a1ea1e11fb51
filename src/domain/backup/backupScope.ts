import { getAllPhotos, type Inspection } from '../inspection/inspection';
import { getSafeFileNamePart } from '../text/fileName';

/** A date range covers inspection dates, YYYY-MM-DD, and includes both ends. */
export type BackupScope =
  | { kind: 'everything' }
  | { kind: 'dateRange'; firstDate: string; lastDate: string }
  | { kind: 'inspection'; inspectionId: string };

export interface ContentCounts {
  inspectionCount: number;
  photoCount: number;
  reportCount: number;
}

export function selectInspections(
  inspections: readonly Inspection[],
  scope: BackupScope,
): readonly Inspection[] {
  switch (scope.kind) {
    case 'everything':
      return inspections;
    case 'dateRange':
      return inspections.filter(
        ({ inspectionDate }) =>
          inspectionDate >= scope.firstDate && inspectionDate <= scope.lastDate,
      );
    case 'inspection':
      return inspections.filter(({ id }) => id === scope.inspectionId);
  }
}

export function countContents(inspections: readonly Inspection[]): ContentCounts {
  return {
    inspectionCount: inspections.length,
    photoCount: inspections.reduce((sum, inspection) => sum + getAllPhotos(inspection).length, 0),
    reportCount: inspections.reduce((sum, { exports }) => sum + exports.length, 0),
  };
}

/** Returns a name such as "Lotmark backup 2027-01-11.tar". `inspections` are those of `scope`. */
export function getBackupFileName(
  scope: BackupScope,
  inspections: readonly Inspection[],
  today: string,
): string {
  const label = scope.kind === 'dateRange' ? `${scope.firstDate} to ${scope.lastDate}` : today;
  const title = scope.kind === 'inspection' ? getSafeFileNamePart(inspections[0]?.title ?? '') : '';
  return `${`Lotmark backup ${label} ${title}`.trim()}.tar`;
}
