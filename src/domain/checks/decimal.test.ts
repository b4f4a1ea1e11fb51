import fc from 'fast-check';

import { addDecimals, compareDecimals, parseDecimal, subtractDecimals } from './decimal';

describe('parseDecimal', () => {
  it.each([
    ['12.5', '12.5'],
    ['12,5', '12.5'],
    [' 12,50 ', '12.50'],
    ['0,125', '0.125'],
    ['1.250', '1.250'],
    ['1250,125', '1250.125'],
    ['1,2500', '1.2500'],
    [',5', '0.5'],
    ['12.', '12'],
    ['007', '7'],
    ['+3', '3'],
    ['−18,5', '-18.5'],
    ['-0.0', '0.0'],
    ['1,250.5', '1250.5'],
    ['1.250,5', '1250.5'],
    ['1 250,5', '1250.5'],
    ["1'250", '1250'],
    ['1,250,000', '1250000'],
    ['１２．５', '12.5'],
    ['١٢٫٥', '12.5'],
  ])('reads %j as %s', (text, value) => {
    expect(parseDecimal(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['1,250', '1,250 could mean 1250 or 1.250. Type the one you mean'],
    ['-12,345', '-12,345 could mean -12345 or -12.345. Type the one you mean'],
    ['', 'Enter a number'],
    ['-.', 'Enter a number'],
    ['12 mm', 'Use digits only, without a unit'],
    ['1e3', 'Use digits only, without a unit'],
    ['1.2.3', 'Enter one number, such as 12.5'],
    ['12 5', 'Enter one number, such as 12.5'],
    ['1,250,5', 'Enter one number, such as 12.5'],
    ['1234567890', 'Use up to 9 digits before the decimal point'],
    ['0.1234567', 'Use up to 6 decimal places'],
  ])('refuses %j with its cause', (text, reason) => {
    expect(parseDecimal(text)).toEqual({ ok: false, reason });
  });

  it('returns the same value when given its own output', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^-?\d{1,4}[.,]\d{0,2}$/), (text) => {
        const result = parseDecimal(text);
        expect(result.ok && parseDecimal(result.value)).toEqual(result);
      }),
      { seed: 6 },
    );
  });
});

describe('decimal arithmetic', () => {
  it('adds without binary rounding', () => {
    expect(addDecimals('0.1', '0.2')).toBe('0.3');
  });

  it('subtracts across zero', () => {
    expect(subtractDecimals('0.05', '0.1')).toBe('-0.05');
  });

  it('compares by value, regardless of trailing zeros', () => {
    expect([
      compareDecimals('9.99', '10'),
      compareDecimals('2.50', '2.5'),
      compareDecimals('-0.5', '-0.75'),
    ]).toEqual([-1, 0, 1]);
  });
});
