import {
  buildChecks,
  buildDefects,
  buildInspection,
  buildPhotos,
} from '../../tests/builders/inspectionBuilders';
import { selectPhotos } from './photoSelection';

describe('selectPhotos', () => {
  it('selects 4 photos of a defect, and all check and general photos', () => {
    const inspection = buildInspection({
      defects: buildDefects(1, 6),
      checks: buildChecks({ packing: { photos: buildPhotos(10) } }),
      generalPhotos: buildPhotos(50),
    });

    expect(selectPhotos(inspection).photos).toHaveLength(64);
  });

  it('selects the standard rendition for 100 photos', () => {
    const inspection = buildInspection({ defects: buildDefects(25, 4) });

    expect(selectPhotos(inspection).renditionSize).toBe('standard');
  });

  it('selects the compact rendition when a general photo is the 101st', () => {
    const inspection = buildInspection({
      defects: buildDefects(25, 4),
      generalPhotos: buildPhotos(1),
    });

    expect(selectPhotos(inspection).renditionSize).toBe('compact');
  });

  it.each([
    [100, 4, false],
    [101, 3, true],
    [200, 2, true],
    [300, 1, true],
  ])('limits each of %i defects to %i photos', (defectCount, defectPhotoLimit, isReduced) => {
    const inspection = buildInspection({ defects: buildDefects(defectCount, 4) });

    expect(selectPhotos(inspection)).toMatchObject({ defectPhotoLimit, isReduced });
  });
});
