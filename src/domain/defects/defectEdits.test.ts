import {
  buildDefect,
  buildDefects,
  buildInspection,
  buildPhoto,
} from '../../../tests/builders/inspectionBuilders';
import { addDefectQuantity, removeDefect, upsertDefect } from './defectEdits';

const NOW = '2027-01-11T09:00:00.000Z';
const INPUT = {
  id: 'new',
  severity: 'minor',
  description: 'Dent',
  quantity: 2,
  notes: '',
  photos: [],
};

describe('upsertDefect', () => {
  it('appends a defect when its id is new', () => {
    const inspection = buildInspection({ defects: buildDefects(1) });

    expect(upsertDefect(inspection, INPUT, NOW).defects).toEqual([
      inspection.defects[0],
      { ...INPUT, inspectionId: inspection.id, createdAt: NOW, updatedAt: NOW },
    ]);
  });

  it('updates the record at its index and keeps createdAt when its id exists', () => {
    const inspection = buildInspection({ defects: [buildDefect({ id: 'first' }), buildDefect()] });

    const { defects } = upsertDefect(inspection, { ...INPUT, id: 'first' }, NOW);

    expect(defects).toMatchObject([
      { id: 'first', description: 'Dent', createdAt: '2027-01-11T02:00:00.000Z', updatedAt: NOW },
      { description: 'Chip on rim' },
    ]);
  });

  it('sets defectId and a gapless sortIndex on each photo', () => {
    const photos = [{ ...buildPhoto(), sortIndex: 4 }, buildPhoto()];

    const { defects } = upsertDefect(buildInspection(), { ...INPUT, photos }, NOW);

    expect(defects[0].photos).toMatchObject([
      { defectId: 'new', sortIndex: 0 },
      { defectId: 'new', sortIndex: 1 },
    ]);
  });

  it('accepts the 300th defect', () => {
    const inspection = buildInspection({ defects: buildDefects(299) });

    expect(upsertDefect(inspection, INPUT, NOW).defects).toHaveLength(300);
  });

  it('refuses the 301st defect', () => {
    const inspection = buildInspection({ defects: buildDefects(300) });

    expect(upsertDefect(inspection, INPUT, NOW)).toBe('defectLimit');
  });

  it('updates a defect when the inspection has 300', () => {
    const inspection = buildInspection({ defects: buildDefects(300) });

    const { defects } = upsertDefect(inspection, { ...INPUT, id: inspection.defects[0].id }, NOW);

    expect(defects[0].description).toBe('Dent');
  });
});

describe('removeDefect', () => {
  it('removes only the defect with that id', () => {
    const defects = [buildDefect({ id: 'first' }), buildDefect({ id: 'second' })];

    expect(removeDefect(buildInspection({ defects }), 'first').defects).toMatchObject([
      { id: 'second' },
    ]);
  });
});

describe('addDefectQuantity', () => {
  const buildWithQuantity = (quantity) =>
    buildInspection({ defects: [buildDefect({ id: 'first', quantity }), buildDefect()] });

  it.each([
    [998, 1, 999],
    [2, -1, 1],
  ])('changes %d by %d to %d', (quantity, delta, expectedQuantity) => {
    const { defects } = addDefectQuantity(buildWithQuantity(quantity), 'first', delta, NOW);

    expect(defects[0]).toMatchObject({ quantity: expectedQuantity, updatedAt: NOW });
  });

  it.each([
    [999, 1],
    [1, -1],
  ])('refuses to change %d by %d', (quantity, delta) => {
    expect(addDefectQuantity(buildWithQuantity(quantity), 'first', delta, NOW)).toBe(
      'quantityLimit',
    );
  });

  it('keeps the identity of the other defects', () => {
    const inspection = buildWithQuantity(1);

    expect(addDefectQuantity(inspection, 'first', 1, NOW).defects[1]).toBe(inspection.defects[1]);
  });

  it('refuses when the defect does not exist', () => {
    expect(addDefectQuantity(buildInspection(), 'first', 1, NOW)).toBe('defectNotFound');
  });
});
