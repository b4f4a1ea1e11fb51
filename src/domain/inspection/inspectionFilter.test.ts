import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { filterInspections, type InspectionFilter } from './inspectionFilter';

const criticalDefects = [buildDefect({ severity: 'critical' })];
const inspections = [
  buildInspection({ title: 'Mugs', supplier: 'Hengtai', reference: 'PO 4471' }),
  buildInspection({
    title: 'Trays',
    supplier: 'Đồng Nai Homeware',
    reference: '',
    defects: criticalDefects,
  }),
  buildInspection({ title: 'Lamps', supplier: '宁波明达电器', reference: '', status: 'completed' }),
  buildInspection({
    title: `Men's <XL> & "Tall" (2+)`,
    supplier: 'Hengtai',
    reference: '',
    status: 'completed',
    defects: criticalDefects,
  }),
];

function getMatchingIndexes(query: string, filter: InspectionFilter = 'all') {
  return filterInspections(inspections, query, filter).map((match) => inspections.indexOf(match));
}

describe('filterInspections', () => {
  it.each([
    ['  MUGS ', [0]],
    ['hengtai', [0, 3]],
    ['4471', [0]],
    ['dong nai', [1]],
    ['明达', [2]],
    ['hengtai mugs', [0]],
    ['men’s <xl>', [3]],
    ['(2+', [3]],
    ['.*', []],
    ['   ', [0, 1, 2, 3]],
  ])('for the query %j returns the indexes %j', (query, expectedIndexes) => {
    expect(getMatchingIndexes(query)).toEqual(expectedIndexes);
  });

  it.each<[InspectionFilter, number[]]>([
    ['draft', [0, 1]],
    ['accept', [2]],
    ['reject', [1, 3]],
  ])('for the filter %s returns the indexes %j', (filter, expectedIndexes) => {
    expect(getMatchingIndexes('', filter)).toEqual(expectedIndexes);
  });

  it('applies the query and the filter together', () => {
    expect(getMatchingIndexes('hengtai', 'reject')).toEqual([3]);
  });

  it('matches the new title after an inspection is edited', () => {
    const original = buildInspection({ title: 'Mugs' });
    filterInspections([original], 'mugs', 'all');
    const edited = { ...original, title: 'Bowls' };

    expect(filterInspections([edited], 'bowls', 'all')).toEqual([edited]);
  });
});
