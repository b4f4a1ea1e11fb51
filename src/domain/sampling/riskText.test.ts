import { formatRate, getRiskSentenceParts } from './riskText';

describe('getRiskSentenceParts', () => {
  it.each([
    [0, 'A 0% defective lot passes 100% of the time'],
    [0.5, 'A 0.5% defective lot passes over 99% of the time'],
    [8, 'An 8% defective lot passes 38% of the time'],
    [11, 'An 11% defective lot passes 11% of the time'],
    [30, 'A 30% defective lot passes under 1% of the time'],
  ])('describes rate %p on binomial plan 80 5/6', (rate, expectedText) => {
    const curve = { model: { sampleSize: 80, ac: 5, distribution: 'binomial' } };

    expect(getRiskSentenceParts(curve, rate).join('')).toBe(expectedText);
  });

  it('uses defects per 100 units on a Poisson plan', () => {
    const curve = { model: { sampleSize: 2, ac: 1, distribution: 'poisson' } };

    expect(getRiskSentenceParts(curve, 50).join('')).toBe(
      'A lot with 50 defects per 100 units passes 74% of the time',
    );
  });
});

describe('formatRate', () => {
  it.each([
    [0.0041034, '0.0041'],
    [3.3165, '3.3'],
    [11.285, '11.3'],
    [1122.4, '1,122'],
  ])('formats %p as %p', (rate, expectedText) => {
    expect(formatRate(rate)).toBe(expectedText);
  });
});
