import fc from 'fast-check';

import { drawCartons, drawMissingCartons, getMissingCartonCount } from './cartonDraw';
import { replaceCarton, setCartonOpened } from './cartonEdits';
import { getCartonUnitCounts } from './cartonUnits';

/** A linear congruential generator, with the constants of Numerical Recipes. */
function createRandomSource(seed) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

const getNumbers = ({ cartons }) => cartons.map(({ number }) => number);

const lotArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 2, max: 500 }), fc.integer({ min: 2, max: 10_000_000 })),
    fc.integer({ min: 2, max: 3150 }),
  )
  .map(([lotSize, sampleSize]) => ({ lotSize, sampleSize: Math.min(sampleSize, lotSize) }));
const cartonCountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 200 }),
  fc.integer({ min: 1, max: 100_000 }),
);

function assertForAnyDraw(assertSample) {
  fc.assert(
    fc.property(cartonCountArbitrary, lotArbitrary, fc.nat(), (cartonCount, lot, seed) => {
      assertSample(drawCartons(cartonCount, lot, createRandomSource(seed)), lot);
    }),
    { seed: 6, numRuns: 200 },
  );
}

describe('drawCartons', () => {
  it.each([
    ['the square root, rounded up', 134, 3200, 125, 12],
    ['the exact square root', 100, 3200, 125, 10],
    ['the only carton', 1, 3200, 125, 1],
    ['more when the square root cannot hold the sample', 500, 1000, 80, 40],
    ['every carton for a 100% inspection', 5, 13, 13, 5],
    ['the square root when the sample is smaller', 400, 8000, 5, 20],
    ['one carton a unit when cartons outnumber units', 100, 50, 13, 13],
    ['317 of the largest carton count', 100_000, 10_000_000, 1250, 317],
  ])('draws %s', (_, cartonCount, lotSize, sampleSize, expectedCount) => {
    const sample = drawCartons(cartonCount, { lotSize, sampleSize }, createRandomSource(1));

    expect(sample.cartons).toHaveLength(expectedCount);
  });

  it('draws distinct, ascending numbers within the carton count', () => {
    assertForAnyDraw((sample) => {
      const numbers = getNumbers(sample);
      expect(numbers.every((number, index) => number > (numbers[index - 1] ?? 0))).toBe(true);
      expect(numbers.at(-1)).toBeLessThanOrEqual(sample.cartonCount);
    });
  });

  it('draws cartons whose units add up to the sample', () => {
    assertForAnyDraw(({ cartons }, { sampleSize }) => {
      const unitCounts = [...getCartonUnitCounts(cartons, sampleSize).values()];
      expect(unitCounts.reduce((total, unitCount) => total + unitCount)).toBe(sampleSize);
    });
  });

  it('asks no carton for more units than an evenly packed one can hold', () => {
    assertForAnyDraw(({ cartons, cartonCount }, { lotSize, sampleSize }) => {
      const maxUnitCount = Math.max(...getCartonUnitCounts(cartons, sampleSize).values());
      expect(maxUnitCount).toBeLessThanOrEqual(Math.ceil(lotSize / cartonCount));
    });
  });

  it('draws every carton about equally often', () => {
    const getRandom = createRandomSource(6);
    const drawCounts = Array(16).fill(0);

    for (let drawIndex = 0; drawIndex < 4000; drawIndex++) {
      const sample = drawCartons(16, { lotSize: 1600, sampleSize: 80 }, getRandom);
      for (const number of getNumbers(sample)) drawCounts[number - 1]++;
    }

    expect(Math.min(...drawCounts)).toBeGreaterThan(900);
    expect(Math.max(...drawCounts)).toBeLessThan(1100);
  });
});

describe('getMissingCartonCount', () => {
  const sample = drawCartons(134, { lotSize: 3200, sampleSize: 125 }, createRandomSource(1));

  it.each([
    ['n falls', 3200, 50, 0],
    ['n rises and still fits', 3200, 200, 0],
    ['n no longer fits', 3200, 315, 2],
    ['the lot size falls', 500, 50, 5],
  ])('counts the shortfall when %s', (_, lotSize, sampleSize, expectedCount) => {
    expect(getMissingCartonCount(sample, { lotSize, sampleSize })).toBe(expectedCount);
  });
});

describe('drawMissingCartons', () => {
  it('keeps every stored carton and leaves no shortfall, after any header edit', () => {
    fc.assert(
      fc.property(cartonCountArbitrary, lotArbitrary, lotArbitrary, (cartonCount, lot, newLot) => {
        const getRandom = createRandomSource(cartonCount);
        const drawn = drawCartons(cartonCount, lot, getRandom);
        const stored = setCartonOpened(drawn, drawn.cartons[0].number, true);

        const extended = drawMissingCartons(stored, newLot, getRandom);

        const extendedCartons = new Set(extended.cartons);
        expect(stored.cartons.every((carton) => extendedCartons.has(carton))).toBe(true);
        expect(new Set(getNumbers(extended)).size).toBe(extended.cartons.length);
        expect(getNumbers(extended).at(-1)).toBeLessThanOrEqual(cartonCount);
        expect(getMissingCartonCount(extended, newLot)).toBe(0);
      }),
      { seed: 6 },
    );
  });

  const cartons = [1, 2].map((number) => ({ number, isOpened: false, replacedNumber: null }));
  const replaced = replaceCarton({ cartonCount: 4, cartons }, 1, 3);

  it('skips a carton that could not be reached', () => {
    const extended = drawMissingCartons(replaced, { lotSize: 8, sampleSize: 5 }, () => 0);

    expect(getNumbers(extended)).toEqual([2, 3, 4]);
  });

  it('draws a carton that could not be reached when no other is left', () => {
    const extended = drawMissingCartons(replaced, { lotSize: 8, sampleSize: 8 }, () => 0);

    expect(getNumbers(extended)).toEqual([1, 2, 3, 4]);
  });
});
