import { getAcceptanceProbability, getDefectRate, type RiskModel } from './acceptanceProbability';
import { isDefectsPerHundredUnits, type Aql } from './parameters';
import type { SamplingPlan } from './samplingPlan';

/** A plan's operating-characteristic curve. Rates are per hundred units, like an AQL. */
export interface RiskCurve {
  model: RiskModel;
  /** From 0 to `maxRate`, evenly spaced. */
  tickRates: number[];
  maxRate: number;
  /** The distance between two positions of the marker. */
  rateStep: number;
  initialRate: number;
  /** The rate at which 95% of lots pass. */
  producerRiskRate: number;
  /** The rate at which 10% of lots pass. */
  consumerRiskRate: number;
}

const TICK_INTERVAL_COUNT = 4;
const TICK_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const STEP_MANTISSAS = [1, 2, 5];
const MAX_STEP_COUNT = 60;

/** Removes binary rounding error, so that 3 x 0.1 is 0.3. */
function roundRate(rate: number): number {
  return Number(rate.toPrecision(6));
}

/** Returns the smallest number from `value` up that is a mantissa times a power of ten. */
function roundUpToMantissa(value: number, mantissas: number[]): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const mantissa = mantissas.find((candidate) => candidate >= roundRate(value / magnitude)) ?? 10;
  return roundRate(mantissa * magnitude);
}

/** Returns the marker position nearest to `rate`. */
export function snapRate(curve: Pick<RiskCurve, 'maxRate' | 'rateStep'>, rate: number): number {
  const steppedRate = roundRate(Math.round(rate / curve.rateStep) * curve.rateStep);
  return Math.min(Math.max(steppedRate, 0), curve.maxRate);
}

export function getCurveProbability({ model }: RiskCurve, rate: number): number {
  return getAcceptanceProbability({ ...model, defectRate: rate / 100 });
}

/** Returns null at 100% inspection, which has no sampling risk. */
export function getRiskCurve(plan: SamplingPlan, aql: Aql): RiskCurve | null {
  if (plan.fullInspection) return null;
  const model: RiskModel = {
    sampleSize: plan.sampleSize,
    // On a reduced plan, a count between Ac and Re also accepts the lot.
    ac: plan.re - 1,
    distribution: isDefectsPerHundredUnits(aql) ? 'poisson' : 'binomial',
  };
  const getRate = (probability: number): number => 100 * getDefectRate(model, probability);
  const tickInterval = roundUpToMantissa(getRate(0.01) / TICK_INTERVAL_COUNT, TICK_MANTISSAS);
  const maxRate = roundRate(tickInterval * TICK_INTERVAL_COUNT);
  const rateStep = roundUpToMantissa(maxRate / MAX_STEP_COUNT, STEP_MANTISSAS);
  return {
    model,
    tickRates: Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) =>
      roundRate(index * tickInterval),
    ),
    maxRate,
    rateStep,
    initialRate: snapRate({ maxRate, rateStep }, 2 * Number(aql)),
    producerRiskRate: getRate(0.95),
    consumerRiskRate: getRate(0.1),
  };
}
