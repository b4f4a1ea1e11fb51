import { buildPhoto } from '../../../tests/builders/inspectionBuilders';
import { createCheck } from './check';
import { formatCheckFindings } from './checkText';

const band = { nominal: '10', lowerTolerance: '1', upperTolerance: '1', unit: 'g' };

describe('formatCheckFindings', () => {
  it.each([
    [{}, ''],
    [{ note: 'Crushed\ncorner', photos: [buildPhoto()] }, 'Crushed corner · 1 photo'],
    [{ quantities: { ordered: null, made: 3200, packed: 0 } }, '3,200 made · 0 packed'],
    [{ measurement: { ...band, readings: [] } }, '10 ± 1 g'],
    [{ measurement: { ...band, readings: ['10'] } }, '1 reading'],
    [{ measurement: { ...band, readings: ['10', '12'] } }, '1 of 2 readings outside tolerance'],
    [{ note: '𠮷'.repeat(61) }, `${'𠮷'.repeat(60)}…`],
  ])('summarizes case %#', (findings, expectedText) => {
    expect(formatCheckFindings({ ...createCheck('own', 'Own'), ...findings })).toBe(expectedText);
  });
});
