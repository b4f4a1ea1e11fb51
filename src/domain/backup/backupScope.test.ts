import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { getBackupFileName, selectInspections } from './backupScope';

const JANUARY = { kind: 'dateRange', firstDate: '2027-01-01', lastDate: '2027-01-31' };

describe('selectInspections', () => {
  it('includes both ends of a date range', () => {
    const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];
    const inspections = dates.map((inspectionDate) => buildInspection({ inspectionDate }));

    expect(selectInspections(inspections, JANUARY)).toEqual(inspections.slice(1, 3));
  });
});

describe('getBackupFileName', () => {
  it.each([
    [{ kind: 'everything' }, 'Mugs', 'Lotmark backup 2027-02-03.tar'],
    [JANUARY, 'Mugs', 'Lotmark backup 2027-01-01 to 2027-01-31.tar'],
    [{ kind: 'inspection' }, 'PO 12/2026 [宁波]', 'Lotmark backup 2027-02-03 PO 12 2026 宁波.tar'],
    [{ kind: 'inspection' }, '???', 'Lotmark backup 2027-02-03.tar'],
  ])('names the scope %j with the title %s', (scope, title, expectedName) => {
    expect(getBackupFileName(scope, [buildInspection({ title })], '2027-02-03')).toBe(expectedName);
  });
});
