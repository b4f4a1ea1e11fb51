import fc from 'fast-check';

import {
  countFailingReadings,
  formatMeasurementSpecification,
  getReadingState,
  isReadingWithinTolerance,
} from './measurement';

const height = {
  nominal: '95',
  lowerTolerance: '0.5',
  upperTolerance: '1',
  unit: 'mm',
  readings: ['94.4', '95', '96.01'],
};

describe('getReadingState', () => {
  it.each([
    ['94.499999', 'below'],
    ['94.5', 'within'],
    ['96.000', 'within'],
    ['96.000001', 'above'],
  ])('classifies %s as %s for a band of 94.5 to 96', (reading, expectedState) => {
    expect(getReadingState(reading, height)).toBe(expectedState);
  });
});

describe('isReadingWithinTolerance', () => {
  it('passes a reading on a limit that floating point rounds down', () => {
    const band = { nominal: '0.7', lowerTolerance: '0', upperTolerance: '0.1' };

    expect(isReadingWithinTolerance('0.8', band)).toBe(true);
  });

  it('passes both limits and fails one step beyond each, for any band', () => {
    const formatThousandths = (value) => (value / 1000).toFixed(3);
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }),
        fc.nat(1e6),
        fc.nat(1e6),
        (nominal, lower, upper) => {
          const band = {
            nominal: formatThousandths(nominal),
            lowerTolerance: formatThousandths(lower),
            upperTolerance: formatThousandths(upper),
          };
          const results = [-lower - 1, -lower, upper, upper + 1].map((offset) =>
            isReadingWithinTolerance(formatThousandths(nominal + offset), band),
          );
          expect(results).toEqual([false, true, true, false]);
        },
      ),
      { seed: 6 },
    );
  });
});

describe('countFailingReadings', () => {
  it('counts readings on either side of the band', () => {
    expect(countFailingReadings(height)).toBe(2);
  });
});

describe('formatMeasurementSpecification', () => {
  it('names both tolerances when they differ', () => {
    expect(formatMeasurementSpecification(height)).toBe('95 +1 / −0.5 mm');
  });

  it('uses a plus-minus sign when the tolerances are equal', () => {
    expect(formatMeasurementSpecification({ ...height, lowerTolerance: '1.0', unit: '' })).toBe(
      '95 ± 1',
    );
  });
});
