import { parseLotSize } from './lotSize';

describe('parseLotSize', () => {
  it.each([
    ['2', 2],
    ['10,000,000', 10_000_000],
  ])('accepts the limit %p', (text, value) => {
    expect(parseLotSize(text)).toEqual({ ok: true, value });
  });

  it.each(['', '1', '10,000,001'])('names the range when the text is %p', (text) => {
    expect(parseLotSize(text)).toEqual({
      ok: false,
      reason: 'Enter a whole number from 2 to 10,000,000',
    });
  });
});
