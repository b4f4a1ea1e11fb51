import * as v from 'valibot';

import { createWholeNumberFieldSchema, normalizeDigits, parseWholeNumber } from './wholeNumber';

const RANGE = { min: 1, max: 10_000_000 };

describe('parseWholeNumber', () => {
  it.each([
    '1200',
    ' 1200 ',
    '01200',
    '1,200',
    '1 200',
    '1\u00a0200',
    '1\u202f200',
    "1'200",
    '1’200',
    '１，２００',
    '١٢٠٠',
    '١٬٢٠٠',
    '۱۲۰۰',
    '१२००',
    '১২০০',
    '๑๒๐๐',
    '\u200e1200\n',
  ])('reads %j as 1200', (text) => {
    expect(parseWholeNumber(text, RANGE)).toEqual({ ok: true, value: 1200 });
  });

  it.each([
    ['1,00,000', 100_000],
    ['1,00,00,000', 10_000_000],
    ['1,234,567', 1_234_567],
  ])('reads the groups of %j', (text, value) => {
    expect(parseWholeNumber(text, RANGE)).toEqual({ ok: true, value });
  });

  it.each(['1.200', '12.5', '1,200.00', '１．２００', '١٢٫٥'])(
    'names the decimal point in %j',
    (text) => {
      expect(parseWholeNumber(text, RANGE)).toEqual({
        ok: false,
        reason: 'Enter a whole number, without a decimal point',
      });
    },
  );

  it.each(['1,2', '12,50', '0,500', '1,2000', '1,', ',100', '1,200 300', '12 34'])(
    'names the digit group in %j',
    (text) => {
      expect(parseWholeNumber(text, RANGE)).toEqual({
        ok: false,
        reason: 'Group digits in threes, or leave out the separator',
      });
    },
  );

  it.each(['1e3', '12 pcs', '0x10', '10²', '10-20', 'Infinity'])(
    'names the letters or symbols in %j',
    (text) => {
      expect(parseWholeNumber(text, RANGE)).toEqual({
        ok: false,
        reason: 'Use digits only, without letters or symbols',
      });
    },
  );

  it.each(['-5', '−5'])('names the minus sign in %j', (text) => {
    expect(parseWholeNumber(text, RANGE)).toEqual({
      ok: false,
      reason: 'Leave out the minus sign',
    });
  });

  it.each(['', '  ', '0', '10000001', '99999999999999999999999'])(
    'names the range for %j',
    (text) => {
      expect(parseWholeNumber(text, RANGE)).toEqual({
        ok: false,
        reason: 'Enter a whole number from 1 to 10,000,000',
      });
    },
  );
});

describe('normalizeDigits', () => {
  it('converts the sign, digits and decimal point of a full-width number', () => {
    expect(normalizeDigits('－１２．５')).toBe('-12.5');
  });
});

describe('createWholeNumberFieldSchema', () => {
  const schema = createWholeNumberFieldSchema({ min: 1, max: 999 });

  it('outputs a number for valid text', () => {
    expect(v.parse(schema, ' 12 ')).toBe(12);
  });

  it('reports the reason for invalid text', () => {
    expect(() => v.parse(schema, '1000')).toThrow('Enter a whole number from 1 to 999');
  });
});
