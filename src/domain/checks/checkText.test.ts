import { buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { createCheck } from './check';
import { formatCheckFindings } from './checkText';

const band = { nominal: '10', lowerTolerance: '1', upperTolerance: '1', unit: 'g' };

describe('formatCheckFindings', () => {
  it.each([
    ['', {}],
    ['Crushed corner · 1 photo', { note: 'Crushed\ncorner', photos: [buildPhoto()] }],
    ['3,200 made · 0 packed', { quantities: { ordered: null, made: 3200, packed: 0 } }],
    ['10 ± 1 g', { measurement: { ...band, readings: [] } }],
    ['1 reading', { measurement: { ...band, readings: ['10'] } }],
    ['1 of 2 readings outside tolerance', { measurement: { ...band, readings: ['10', '12'] } }],
    [`${'𠮷'.repeat(60)}…`, { note: '𠮷'.repeat(61) }],
  ])('returns %j', (expectedText, findings) => {
    expect(formatCheckFindings({ ...createCheck('own', 'Own'), ...findings })).toBe(expectedText);
  });
});
