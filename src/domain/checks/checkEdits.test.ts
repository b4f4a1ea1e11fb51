import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { createCheck } from './check';
import { findCheck, removeCheck, upsertCheck } from './checkEdits';

const band = { nominal: '10', lowerTolerance: '1', upperTolerance: '1', unit: 'g' };
const fullChecks = Array.from({ length: 50 }, (_, index) => createCheck(`id${index}`, 'Weight'));

describe('upsertCheck', () => {
  it.each([
    ['fail', 'pass', '11.1'],
    ['fail', 'notApplicable', '8.9'],
    ['fail', null, '12'],
    ['pass', 'pass', '11'],
    [null, null, '10'],
  ])('stores %s when %s is chosen and a reading is %s', (expectedResult, result, reading) => {
    const measurement = { ...band, readings: ['10', reading] };
    const check = { ...createCheck('packing', 'Packing'), result, measurement };

    const inspection = upsertCheck(buildInspection(), check);

    expect(findCheck(inspection, 'packing').result).toBe(expectedResult);
  });

  it('stores quantities only on the Quantity check', () => {
    const quantities = { ordered: null, made: null, packed: null };

    const inspection = upsertCheck(buildInspection(), { ...createCheck('own', 'Own'), quantities });

    expect(findCheck(inspection, 'own').quantities).toBeNull();
  });

  it('refuses a 51st check', () => {
    const inspection = buildInspection({ checks: fullChecks });

    expect(upsertCheck(inspection, createCheck('own', 'Own'))).toBe('checkLimit');
  });

  it('updates a check when the inspection has 50', () => {
    const inspection = buildInspection({ checks: fullChecks });

    expect(upsertCheck(inspection, createCheck('id1', 'Height')).checks[1].name).toBe('Height');
  });
});

describe('removeCheck', () => {
  it('keeps a standard check', () => {
    expect(removeCheck(buildInspection(), 'packing').checks).toHaveLength(6);
  });
});
