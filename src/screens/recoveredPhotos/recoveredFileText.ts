import { formatCount } from '../../domain/text/numbers';
import { isRecoveredReport } from '../../storage/recoveredFiles';

/** Returns "3 photos", "1 report" or "3 photos and 1 report". */
export function formatRecoveredCount(fileNames: readonly string[]): string {
  const reportCount = fileNames.filter(isRecoveredReport).length;
  const photoCount = fileNames.length - reportCount;
  return [
    photoCount > 0 && formatCount(photoCount, 'photo'),
    reportCount > 0 && formatCount(reportCount, 'report'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function getRecoveredFileLabel(fileName: string, index: number): string {
  return `${isRecoveredReport(fileName) ? 'Report' : 'Photo'} ${index + 1}`;
}
