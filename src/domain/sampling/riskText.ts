import { formatNumber } from '../text/numbers';
import { getCurveProbability, type RiskCurve } from './riskCurve';

export function getRateUnit({ model }: RiskCurve): string {
  return model.distribution === 'binomial' ? '%' : '';
}

/** Rounds to two significant digits below 10, to one decimal below 100, and to a whole number. */
export function formatRate(rate: number): string {
  if (rate < 10) return String(Number(rate.toPrecision(2)));
  return formatNumber(Number(rate.toFixed(rate < 100 ? 1 : 0)));
}

/** Never rounds to a certainty that the plan does not give. */
function formatProbability(curve: RiskCurve, rate: number): string {
  const percent = Math.round(100 * getCurveProbability(curve, rate));
  if (percent === 100 && rate > 0) return 'over 99%';
  return percent === 0 ? 'under 1%' : `${percent}%`;
}

/** Returns the sentence in five parts; the second and fourth are its figures. */
export function getRiskSentenceParts(curve: RiskCurve, rate: number): string[] {
  const rateText = formatNumber(rate);
  const ending = [formatProbability(curve, rate), ' of the time'];
  if (curve.model.distribution === 'poisson') {
    return ['A lot with ', rateText, ' defects per 100 units passes ', ...ending];
  }
  const article = /^(8|1[18](\.|$))/.test(rateText) ? 'An ' : 'A ';
  return [article, `${rateText}%`, ' defective lot passes ', ...ending];
}
