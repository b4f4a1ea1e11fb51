import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { getClassPlans, getCountingNotes, getTotalSampleSize } from './classPlans';

describe('getClassPlans', () => {
  it('gives each class its own n when an arrow redirects one', () => {
    expect(getClassPlans(buildInspection({ lotSize: 60 }))).toMatchObject({
      major: { sampleSize: 20, ac: 1, re: 2 },
      minor: { sampleSize: 13, ac: 1, re: 2 },
    });
  });

  it('returns null for a class that is not inspected', () => {
    expect(getClassPlans(buildInspection({ aqlMinor: 'none' })).minor).toBeNull();
  });

  it('reads the table for a critical class with an AQL', () => {
    const { critical } = getClassPlans(buildInspection({ aqlCritical: '0.10' }));

    expect(critical).toMatchObject({ planLetter: 'K', sampleSize: 125, ac: 0, re: 1 });
  });

  it('gives "0 allowed" 0/1 and the largest n of the other classes', () => {
    const { critical } = getClassPlans(buildInspection({ lotSize: 60 }));

    expect(critical).toMatchObject({ sampleSize: 20, ac: 0, re: 1, fullInspection: false });
  });

  it.each([
    ['normal', 80],
    ['reduced', 32],
  ])(
    'gives "0 allowed" the %s n of the code letter when it is the only class',
    (inspectionType, sampleSize) => {
      const inspection = buildInspection({ inspectionType, aqlMajor: 'none', aqlMinor: 'none' });

      expect(getClassPlans(inspection).critical.sampleSize).toBe(sampleSize);
    },
  );

  it('caps the n of "0 allowed" at the lot size', () => {
    const inspection = buildInspection({
      lotSize: 2,
      level: 'III',
      aqlMajor: 'none',
      aqlMinor: 'none',
    });

    expect(getClassPlans(inspection).critical).toMatchObject({
      sampleSize: 2,
      fullInspection: true,
    });
  });
});

describe('getTotalSampleSize', () => {
  it('returns the largest n', () => {
    expect(getTotalSampleSize(getClassPlans(buildInspection({ aqlCritical: '0.10' })))).toBe(125);
  });
});

describe('getCountingNotes', () => {
  it('returns no note when every class has the same n', () => {
    expect(getCountingNotes(buildInspection())).toEqual([]);
  });

  it('says on how many units to count a class with a smaller n', () => {
    expect(getCountingNotes(buildInspection({ lotSize: 60 }))).toEqual([
      'Count minor defects on the first 13',
    ]);
  });

  it('says to count defects when an AQL is above 10', () => {
    expect(getCountingNotes(buildInspection({ aqlMajor: '10', aqlMinor: '15' }))).toEqual([
      'Count every minor defect, not units: an AQL above 10 is defects per hundred units',
    ]);
  });
});
