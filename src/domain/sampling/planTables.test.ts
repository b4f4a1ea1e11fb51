import { readZ14Fixture } from '../../../tests/fixtures/readZ14Fixture';
import { AQLS, INSPECTION_TYPES } from './parameters';
import { PLAN_TABLES } from './planTables';

describe('PLAN_TABLES', () => {
  it.each(INSPECTION_TYPES)('holds every printed cell of the %s table', (inspectionType) => {
    const expectedCells = readZ14Fixture(`single_${inspectionType}`).map(
      ({ code_letter, aql, cell, ac, re }) => [
        code_letter,
        aql,
        cell === 'plan' ? { ac, re } : cell,
      ],
    );

    const actualCells = PLAN_TABLES[inspectionType]
      .filter(({ letter }) => letter !== 'S')
      .flatMap(({ letter, cells }) => cells.map((cell, index) => [letter, AQLS[index], cell]));

    expect(actualCells).toEqual(expectedCells);
  });
});
