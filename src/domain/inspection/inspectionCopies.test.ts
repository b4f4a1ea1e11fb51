import {
  buildDefect,
  buildInspection,
  buildPhoto,
} from '../../../tests/builders/inspectionBuilders';
import { createCheck } from '../checks/check';
import { createDuplicateForm, createReinspectionForm } from './inspectionCopies';

const TODAY = '2027-02-01';
const SPECIFICATION = { nominal: '95', lowerTolerance: '1', upperTolerance: '2', unit: 'mm' };

const failedCheck = {
  ...createCheck('height', 'Height'),
  result: 'fail',
  note: 'Too tall',
  photos: [buildPhoto()],
  measurement: { ...SPECIFICATION, readings: ['99'] },
};

describe('createDuplicateForm', () => {
  it('copies the header and plan, with the given date', () => {
    const inspection = buildInspection({ buyer: 'Northway', inspectionType: 'tightened' });

    expect(createDuplicateForm(inspection, TODAY).values).toEqual({
      title: 'Stoneware mugs',
      supplier: 'Hengtai Ceramics',
      reference: 'PO 4471',
      buyer: 'Northway',
      factoryLocation: '',
      inspectionDate: '2027-02-01',
      lotSize: '1000',
      level: 'II',
      inspectionType: 'tightened',
      aqlCritical: 'zero',
      aqlMajor: '2.5',
      aqlMinor: '4.0',
    });
  });

  it('copies a check and its tolerances without its findings', () => {
    expect(createDuplicateForm(buildInspection({ checks: [failedCheck] }), TODAY).checks).toEqual([
      {
        id: 'height',
        name: 'Height',
        result: null,
        note: '',
        photos: [],
        quantities: null,
        measurement: { ...SPECIFICATION, readings: [] },
      },
    ]);
  });
});

describe('createReinspectionForm', () => {
  it('links to a rejected inspection and copies its defects without photos', () => {
    const inspection = buildInspection({
      status: 'completed',
      reportNumber: 'LM-270111-0001',
      defects: [buildDefect({ quantity: 6, photos: [buildPhoto()] })],
    });

    expect(createReinspectionForm(inspection, TODAY).earlierInspection).toEqual({
      inspectionId: inspection.id,
      reportNumber: 'LM-270111-0001',
      inspectionDate: '2027-01-11',
      outcome: 'reject',
      defects: [{ description: 'Chip on rim', severity: 'major', quantity: 6 }],
      failedCheckNames: [],
    });
  });

  it('names the failed checks of a held inspection', () => {
    const inspection = buildInspection({ status: 'completed', checks: [failedCheck] });

    expect(createReinspectionForm(inspection, TODAY).earlierInspection).toMatchObject({
      outcome: 'hold',
      failedCheckNames: ['Height'],
    });
  });

  it('keeps the inspection type', () => {
    const inspection = buildInspection({
      inspectionType: 'tightened',
      defects: [buildDefect({ quantity: 6 })],
    });

    expect(createReinspectionForm(inspection, TODAY).values.inspectionType).toBe('tightened');
  });

  it('returns null for an accepted inspection', () => {
    expect(createReinspectionForm(buildInspection({ status: 'completed' }), TODAY)).toBeNull();
  });
});
