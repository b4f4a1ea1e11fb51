import { formatByteCount, formatCount } from './numbers';

describe('formatCount', () => {
  it.each([
    [0, '0 photos'],
    [1, '1 photo'],
    [1200, '1,200 photos'],
  ])('formats %p as %p', (count, expectedText) => {
    expect(formatCount(count, 'photo')).toBe(expectedText);
  });

  it('uses the given plural', () => {
    expect(formatCount(2, 'copy', 'copies')).toBe('2 copies');
  });
});

describe('formatByteCount', () => {
  it.each([
    [0, '0 kB'],
    [999_499, '999 kB'],
    [999_500, '1.0 MB'],
    [999_949_999, '999.9 MB'],
    [999_950_000, '1.0 GB'],
  ])('formats %p as %p', (byteCount, expectedText) => {
    expect(formatByteCount(byteCount)).toBe(expectedText);
  });
});
