import { CODE_LETTER_TABLE } from './codeLetterTable';
import { AQLS, INSPECTION_TYPES } from './parameters';
import { getCurveProbability, getRiskCurve, snapRate } from './riskCurve';
import { getSamplingPlan } from './samplingPlan';

function buildCurve(overrides = {}) {
  const inputs = { lotSize: 1000, level: 'II', aql: '2.5', inspectionType: 'normal', ...overrides };
  return getRiskCurve(getSamplingPlan(inputs), inputs.aql);
}

describe('getRiskCurve', () => {
  it('passes a 5% defective lot 79% of the time on plan 80 5/6', () => {
    expect(getCurveProbability(buildCurve(), 5)).toBeCloseTo(0.79, 2);
  });

  it('gives the rates that pass 95% and 10% of the time', () => {
    expect(buildCurve()).toMatchObject({
      producerRiskRate: expect.closeTo(3.32, 2),
      consumerRiskRate: expect.closeTo(11.28, 2),
    });
  });

  it('has round ticks and a round step', () => {
    expect(buildCurve()).toMatchObject({ tickRates: [0, 4, 8, 12, 16], rateStep: 0.5 });
  });

  it('starts the marker at twice the AQL', () => {
    expect(buildCurve().initialRate).toBe(5);
  });

  it.each([
    ['10', 'binomial'],
    ['15', 'poisson'],
  ])('models AQL %s as %s', (aql, distribution) => {
    expect(buildCurve({ aql }).model.distribution).toBe(distribution);
  });

  it('counts the gap as acceptance on reduced plan 32 2/5', () => {
    expect(buildCurve({ inspectionType: 'reduced' }).model).toMatchObject({
      sampleSize: 32,
      ac: 4,
    });
  });

  it('returns null at 100% inspection', () => {
    expect(buildCurve({ lotSize: 5, aql: '0.10' })).toBeNull();
  });

  it.each(INSPECTION_TYPES)(
    'ends where at most 1% of lots pass for every %s plan',
    (inspectionType) => {
      const curves = CODE_LETTER_TABLE.flatMap(({ min }) =>
        ['I', 'III'].flatMap((level) =>
          AQLS.map((aql) => buildCurve({ lotSize: min, level, aql, inspectionType })),
        ),
      ).filter((curve) => curve !== null);

      const endProbabilities = curves.map((curve) => getCurveProbability(curve, curve.maxRate));

      expect(Math.max(...endProbabilities)).toBeLessThanOrEqual(0.01);
    },
  );
});

describe('snapRate', () => {
  it.each([
    [0.31, 0.3],
    [-1, 0],
    [9, 4],
  ])('moves %p to %p on an axis to 4 in steps of 0.1', (rate, expectedRate) => {
    expect(snapRate({ maxRate: 4, rateStep: 0.1 }, rate)).toBe(expectedRate);
  });
});
