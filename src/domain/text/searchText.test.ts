import { normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Đồng Nai', 'dong nai'],
    ['  Société \n Générale ', 'societe generale'],
    ['İSTANBUL Işık', 'istanbul isik'],
    ['Łódź Straße', 'lodz strasse'],
    ['ＰＯ　４４７１', 'po 4471'],
    ['Men’s “Tall”', `men's "tall"`],
    ['宁波明达', '宁波明达'],
  ])('folds %j to %j', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});
