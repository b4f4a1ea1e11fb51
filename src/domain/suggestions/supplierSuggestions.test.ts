import { buildInspection } from '../../../tests/builders/inspectionBuilders';
import { createSupplierIndex, getSupplierSuggestions } from './supplierSuggestions';

function getSuggestions(suppliers, typedText) {
  const index = createSupplierIndex(suppliers.map((supplier) => buildInspection({ supplier })));
  return getSupplierSuggestions(index, typedText);
}

describe('getSupplierSuggestions', () => {
  it('returns each supplier once, in its first spelling, for empty text', () => {
    expect(getSuggestions(['Karur', '', 'Đồng Nai', 'KARUR'], '')).toEqual(['Karur', 'Đồng Nai']);
  });

  it('matches any part of a name without case or accents', () => {
    expect(getSuggestions(['Karur', 'Đồng Nai'], 'ONG')).toEqual(['Đồng Nai']);
  });

  it('leaves out the name that is already typed exactly', () => {
    expect(getSuggestions(['Karur', 'Karur Mills'], 'Karur')).toEqual(['Karur Mills']);
  });

  it('returns at most 8', () => {
    expect(getSuggestions([...'ABCDEFGHIJ'], '')).toHaveLength(8);
  });
});
