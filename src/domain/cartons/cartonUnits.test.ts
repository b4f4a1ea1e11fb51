import { replaceCarton } from './cartonEdits';
import { formatUnitInstruction, getCartonUnitCounts } from './cartonUnits';

const cartons = [2, 4, 6, 8].map((number) => ({ number, isOpened: false, replacedNumber: null }));

describe('getCartonUnitCounts', () => {
  it('spreads a sample smaller than the draw over the whole range of numbers', () => {
    expect(Object.fromEntries(getCartonUnitCounts(cartons, 2))).toEqual({ 2: 0, 4: 1, 6: 0, 8: 1 });
  });

  it('gives a replacement the share of the carton that it replaces', () => {
    const replaced = replaceCarton({ cartonCount: 16, cartons }, 2, 15);

    expect(Object.fromEntries(getCartonUnitCounts(replaced.cartons, 50))).toEqual({
      15: 12,
      4: 13,
      6: 12,
      8: 13,
    });
  });
});

describe('formatUnitInstruction', () => {
  it.each([
    [12, 3200, 125, 'Take 10 or 11 units from each'],
    [10, 1000, 80, 'Take 8 units from each'],
    [80, 1000, 80, 'Take 1 unit from each'],
    [1, 1000, 80, 'Take 80 units from it'],
    [5, 13, 13, 'Take every unit'],
    [20, 8000, 5, 'Take 1 unit from each of 5; check only the packing of the rest'],
  ])('describes %i cartons, lot %i and n %i', (drawnCount, lotSize, sampleSize, expectedText) => {
    expect(formatUnitInstruction(drawnCount, { lotSize, sampleSize })).toBe(expectedText);
  });
});
