import { readZ14Fixture } from '../../../tests/fixtures/readZ14Fixture';
import { getAcceptanceProbability, getDefectRate } from './acceptanceProbability';
import { INSPECTION_TYPES } from './parameters';

function getTableModels(inspectionType) {
  return readZ14Fixture(`single_${inspectionType}`).map(({ sample_size, re, aql }) => ({
    sampleSize: sample_size,
    ac: re - 1,
    distribution: Number(aql) > 10 ? 'poisson' : 'binomial',
  }));
}

describe('getAcceptanceProbability', () => {
  it.each(readZ14Fixture('acceptance_probability'))(
    'returns the published $acceptance_probability for $distribution n $sample_size at $defect_rate',
    ({ sample_size, ac, defect_rate, distribution, acceptance_probability, tolerance }) => {
      const probability = getAcceptanceProbability({
        sampleSize: sample_size,
        ac,
        defectRate: defect_rate,
        distribution,
      });

      expect(Math.abs(probability - acceptance_probability)).toBeLessThanOrEqual(tolerance);
    },
  );

  it.each(INSPECTION_TYPES)(
    'falls from 1 towards 0 without rising for every %s plan',
    (inspectionType) => {
      // Cubing puts most of the rates near 0, where the large plans fall.
      const fractions = Array.from({ length: 101 }, (_, index) => (index / 100) ** 3);

      const invalidModels = getTableModels(inspectionType).filter((model) => {
        const maxRate = model.distribution === 'binomial' ? 1 : 50;
        const probabilities = fractions.map((fraction) =>
          getAcceptanceProbability({ ...model, defectRate: fraction * maxRate }),
        );
        return !probabilities.every(
          (probability, index) =>
            probability >= 0 && probability <= (probabilities[index - 1] ?? 1),
        );
      });

      expect(invalidModels).toEqual([]);
    },
  );

  it.each([
    { ac: 5, defectRate: 0, expected: 1 },
    { ac: 5, defectRate: 1, expected: 0 },
    { ac: 80, defectRate: 1, expected: 1 },
  ])('returns $expected for n 80, Ac $ac and defectRate $defectRate', ({ expected, ...inputs }) => {
    expect(getAcceptanceProbability({ sampleSize: 80, distribution: 'binomial', ...inputs })).toBe(
      expected,
    );
  });

  it.each([-0.1, 1.1, NaN])('throws when a binomial defectRate is %p', (defectRate) => {
    expect(() =>
      getAcceptanceProbability({ sampleSize: 80, ac: 5, defectRate, distribution: 'binomial' }),
    ).toThrow(`defectRate must be from 0 to 1, received ${defectRate}`);
  });
});

describe('getDefectRate', () => {
  it('equals the closed form 1 - P^(1/n) for a binomial plan with Ac 0', () => {
    expect(getDefectRate({ sampleSize: 125, ac: 0, distribution: 'binomial' }, 0.1)).toBeCloseTo(
      0.018252,
      6,
    );
  });

  it('equals the closed form -ln(P)/n for a Poisson plan with Ac 0', () => {
    expect(getDefectRate({ sampleSize: 2, ac: 0, distribution: 'poisson' }, 0.1)).toBeCloseTo(
      1.151293,
      6,
    );
  });

  it.each([0.95, 0.1, 0.01])(
    'returns the rate that passes %p of lots for every plan',
    (probability) => {
      const errors = INSPECTION_TYPES.flatMap(getTableModels).map((model) => {
        const defectRate = getDefectRate(model, probability);
        return Math.abs(getAcceptanceProbability({ ...model, defectRate }) - probability);
      });

      expect(Math.max(...errors)).toBeLessThan(1e-9);
    },
  );
});
