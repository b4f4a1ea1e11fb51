export type Distribution = 'binomial' | 'poisson';

export interface RiskModel {
  sampleSize: number;
  /** The largest count that accepts the lot. */
  ac: number;
  distribution: Distribution;
}

/** Drops the summation's rounding error, which would otherwise lift a result above 1. */
const DECIMAL_PLACE_COUNT = 12;
const BISECTION_STEP_COUNT = 50;

/** `defectRate` is a fraction: of defective units if binomial, of defects per unit if Poisson. */
export function getAcceptanceProbability(inputs: RiskModel & { defectRate: number }): number {
  const { sampleSize, ac, defectRate, distribution } = inputs;
  const isBinomial = distribution === 'binomial';
  if (!Number.isFinite(defectRate) || defectRate < 0 || (isBinomial && defectRate > 1)) {
    const range = isBinomial ? 'from 0 to 1' : 'finite and at least 0';
    throw new RangeError(`defectRate must be ${range}, received ${defectRate}`);
  }
  if (isBinomial && ac >= sampleSize) return 1;
  if (isBinomial && defectRate === 1) return 0;

  // Each term follows from the previous one, in logarithms so that a large n does not underflow.
  let logTerm = sampleSize * (isBinomial ? Math.log1p(-defectRate) : -defectRate);
  let probability = Math.exp(logTerm);
  for (let count = 1; count <= ac; count += 1) {
    const rateFactor = isBinomial
      ? ((sampleSize - count + 1) * defectRate) / (1 - defectRate)
      : sampleSize * defectRate;
    logTerm += Math.log(rateFactor / count);
    probability += Math.exp(logTerm);
  }
  return Number(probability.toFixed(DECIMAL_PLACE_COUNT));
}

/** Inverts `getAcceptanceProbability`, for a `probability` from 0.01 to 0.99. */
export function getDefectRate(model: RiskModel, probability: number): number {
  let lowRate = 0;
  // At a mean of 10 (Ac + 1) defects, the Poisson acceptance probability is below 0.0001.
  let highRate = model.distribution === 'binomial' ? 1 : (10 * (model.ac + 1)) / model.sampleSize;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const defectRate = (lowRate + highRate) / 2;
    if (getAcceptanceProbability({ ...model, defectRate }) > probability) lowRate = defectRate;
    else highRate = defectRate;
  }
  return (lowRate + highRate) / 2;
}
