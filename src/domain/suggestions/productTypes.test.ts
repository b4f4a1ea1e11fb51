import { buildDefect } from '../../../tests/builders/inspectionBuilders';
import { guessProductType } from './productTypes';

describe('guessProductType', () => {
  it.each([
    ['Ceramics and glass', 'Stoneware MUGS, 350 ml'],
    ['Electronics', 'LED desk lamps'],
    ['Textiles', 'Summer dresses'],
    ['Any product', 'Assembled portable stands'],
  ])('returns %s for the title "%s"', (expectedName, title) => {
    expect(guessProductType({ title, defects: [] }).name).toBe(expectedName);
  });

  it('returns the type of a logged description when the title names none', () => {
    const defects = ['Scratch', 'Veneer lifting'].map((description) =>
      buildDefect({ description }),
    );

    expect(guessProductType({ title: 'PO 4471', defects }).name).toBe('Furniture');
  });
});
