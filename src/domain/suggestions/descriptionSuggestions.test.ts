import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { createDescriptionIndex, suggestDescriptions } from './descriptionSuggestions';

function buildHistory(supplier, descriptions) {
  const defects = descriptions.map((description) => buildDefect({ description }));
  return buildInspection({ supplier, defects });
}

function getSuggestions(query, history = [], inspection = buildHistory('Đồng Nai', [])) {
  return suggestDescriptions(createDescriptionIndex(inspection, [inspection, ...history]), query);
}

describe('createDescriptionIndex', () => {
  it('orders the supplier, the inspection, other suppliers, then the built-in list', () => {
    const history = [buildHistory('Karur', ['Other']), buildHistory('dong nai', ['Supplier'])];

    expect(getSuggestions('', history, buildHistory('Đồng Nai', ['Own'])).slice(0, 4)).toEqual([
      'Supplier',
      'Own',
      'Other',
      'Chip on rim',
    ]);
  });

  it('orders by use count, then by recency', () => {
    const history = [
      buildHistory('A', ['Recent', 'Frequent']),
      buildHistory('A', ['Old', 'Frequent']),
    ];

    expect(getSuggestions('', history).slice(0, 3)).toEqual(['Frequent', 'Recent', 'Old']);
  });

  it('does not treat blank suppliers as one supplier', () => {
    const history = [buildHistory('Karur', ['Recent']), buildHistory('', ['Old'])];

    expect(getSuggestions('', history, buildHistory('', []))[0]).toBe('Recent');
  });

  it("keeps only the user's spelling of a built-in description", () => {
    expect(getSuggestions('rim', [buildHistory('A', ['CHIP ON RIM'])])).toEqual(['CHIP ON RIM']);
  });

  it('holds 1,000 own and 103 built-in descriptions when 20,000 are distinct', () => {
    const history = Array.from({ length: 1000 }, (_, inspectionIndex) =>
      buildHistory(
        'A',
        Array.from({ length: 20 }, (_, index) => `${inspectionIndex}-${index}`),
      ),
    );

    expect(createDescriptionIndex(buildInspection(), history)).toHaveLength(1103);
  });
});

describe('suggestDescriptions', () => {
  it('returns 16 for an empty query', () => {
    expect(getSuggestions('')).toHaveLength(16);
  });

  it('matches every word in any order', () => {
    expect(getSuggestions('glaze pin')).toEqual(['Pinholes in glaze']);
  });

  it('puts a word start before a match inside a word', () => {
    expect(getSuggestions('print')).toEqual(['Box print blurred', 'Logo misprinted']);
  });

  it.each([
    ['vet nut', 'Vết nứt'],
    ['划痕', '外壳划痕 3 处'],
    ['(a+', 'Mark (A+B)'],
  ])('finds by "%s" the description "%s"', (query, description) => {
    expect(getSuggestions(query, [buildHistory('A', [description])])).toEqual([description]);
  });

  it('leaves out the description that is already typed', () => {
    expect(getSuggestions('Scratch')).toEqual(['Scratch on screen']);
  });
});
