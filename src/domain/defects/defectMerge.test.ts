import {
  buildDefect,
  buildInspection,
  buildPhoto,
  buildPhotos,
} from '../../../tests/builders/inspectionBuilders';
import { findDuplicateDefects, getExceededMergeLimit, mergeDefect } from './defectMerge';

const NOW = '2027-01-11T09:00:00.000Z';
const SOURCE = {
  id: 'new',
  severity: 'major',
  description: 'Chip on rim',
  quantity: 2,
  notes: '',
  photos: [],
};

const buildWithTarget = (overrides = {}) =>
  buildInspection({ defects: [buildDefect({ id: 'target', ...overrides })] });

describe('findDuplicateDefects', () => {
  it('matches a description whatever its case and spacing', () => {
    const form = { ...SOURCE, description: 'chip  ON rim' };

    expect(findDuplicateDefects(buildWithTarget(), form)).toMatchObject([{ id: 'target' }]);
  });

  it.each([{ severity: 'minor' }, { severity: null }, { description: 'Chip' }])(
    'returns none when the form has %j',
    (overrides) => {
      expect(findDuplicateDefects(buildWithTarget(), { ...SOURCE, ...overrides })).toEqual([]);
    },
  );

  it('returns none when a saved duplicate keeps its severity and description', () => {
    const inspection = buildInspection({ defects: [buildDefect(), buildDefect({ id: 'new' })] });

    expect(findDuplicateDefects(inspection, SOURCE)).toEqual([]);
  });

  it('returns the other defect when a saved one is changed to match it', () => {
    const defects = [buildDefect({ id: 'target' }), buildDefect({ id: 'new', severity: null })];

    expect(findDuplicateDefects(buildInspection({ defects }), SOURCE)).toMatchObject([
      { id: 'target' },
    ]);
  });
});

describe('getExceededMergeLimit', () => {
  const target = buildDefect({ quantity: 990, photos: buildPhotos(8), notes: 'a'.repeat(1990) });
  const largestSource = { quantity: 9, photoCount: 2, notes: 'b'.repeat(9) };

  it('returns null when the sum reaches every limit', () => {
    expect(getExceededMergeLimit(target, largestSource)).toBeNull();
  });

  it.each([
    ['quantity', { quantity: 10 }],
    ['photos', { photoCount: 3 }],
    ['notes', { notes: 'b'.repeat(10) }],
  ])('returns %s when the sum passes that limit by one', (expectedLimit, overrides) => {
    expect(getExceededMergeLimit(target, { ...largestSource, ...overrides })).toBe(expectedLimit);
  });
});

describe('mergeDefect', () => {
  it('adds the quantity, notes and photos after those of the target', () => {
    const inspection = buildWithTarget({
      quantity: 3,
      notes: 'Carton 4',
      photos: [buildPhoto({ id: 'a' })],
    });
    const source = { ...SOURCE, notes: 'Carton 17', photos: [buildPhoto({ id: 'b' })] };

    expect(mergeDefect(inspection, source, 'target', NOW).defects).toMatchObject([
      {
        id: 'target',
        quantity: 5,
        notes: 'Carton 4\nCarton 17',
        photos: [
          { id: 'a', defectId: 'target', sortIndex: 0 },
          { id: 'b', defectId: 'target', sortIndex: 1 },
        ],
        updatedAt: NOW,
      },
    ]);
  });

  it('removes the row of the source when it was saved', () => {
    const defects = [buildDefect({ id: 'target' }), buildDefect({ id: 'new', severity: null })];

    expect(mergeDefect(buildInspection({ defects }), SOURCE, 'target', NOW).defects).toMatchObject([
      { id: 'target', quantity: 3 },
    ]);
  });

  it('refuses when a photo would not fit', () => {
    const inspection = buildWithTarget({ photos: buildPhotos(10) });

    expect(mergeDefect(inspection, { ...SOURCE, photos: buildPhotos(1) }, 'target', NOW)).toBe(
      'mergeLimit',
    );
  });

  it('refuses when the target is the source', () => {
    expect(mergeDefect(buildWithTarget(), { ...SOURCE, id: 'target' }, 'target', NOW)).toBe(
      'defectNotFound',
    );
  });
});
