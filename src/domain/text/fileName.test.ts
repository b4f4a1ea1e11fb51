import { getSafeFileNamePart } from './fileName';

describe('getSafeFileNamePart', () => {
  it.each([
    ['PO 12/2026 [rev A]', 'PO 12 2026 rev A'],
    ['../..\\a:b*?"<>|%#', 'a b'],
    ['Société 宁波 Đồng-Nai', 'Société 宁波 Đồng-Nai'],
    ['???', ''],
  ])('turns %j into %j', (text, expectedName) => {
    expect(getSafeFileNamePart(text)).toBe(expectedName);
  });

  it('cuts a long name at 50 code points', () => {
    expect(getSafeFileNamePart('𠮷'.repeat(200))).toBe('𠮷'.repeat(50));
  });
});
