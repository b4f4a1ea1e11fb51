import { v7 as createId, validate as isUuid } from 'uuid';

import { getContentHash } from '../contentHash';
import type { Inspection } from '../inspection/inspection';
import { getReportNumber } from '../inspection/inspectionEdits';
import { getReportFilePath } from '../inspection/reportExport';
import { getPhotoFilePath, type Photo } from '../photo/photo';

function copyPhoto<Row extends Photo>(photo: Row): Row {
  const id = createId();
  return { ...photo, id, filePath: getPhotoFilePath(id) };
}

/**
 * Returns a copy that shares no id and no file path with `original`. `getFilePaths` lists the
 * files of both in the same order.
 */
export function createRestoredCopy(original: Inspection): Inspection {
  const inspectionId = createId();
  return {
    ...original,
    id: inspectionId,
    reportNumber: getReportNumber(inspectionId, original.createdAt),
    defects: original.defects.map((defect) => {
      const defectId = createId();
      const photos = defect.photos.map((photo) => ({ ...copyPhoto(photo), defectId }));
      return { ...defect, id: defectId, inspectionId, photos };
    }),
    checks: original.checks.map((check) => ({
      ...check,
      // The id of a standard check is its kind.
      id: isUuid(check.id) ? createId() : check.id,
      photos: check.photos.map(copyPhoto),
    })),
    generalPhotos: original.generalPhotos.map(copyPhoto),
    exports: original.exports.map((reportExport) => {
      const id = createId();
      return { ...reportExport, id, inspectionId, filePath: getReportFilePath(id) };
    }),
    restoredFrom: { inspectionId: original.id, contentHash: getContentHash(original) },
  };
}
