import { getScrollOffset } from './scrollOffset';

describe('getScrollOffset with 10 cells of 10 in view', () => {
  it.each([
    { behavior: 'centres a single cell', startIndex: 20, endIndex: 20, expectedOffset: 155 },
    { behavior: 'centres a path that fits', startIndex: 20, endIndex: 23, expectedOffset: 170 },
    { behavior: 'stays at 0 near the first cell', startIndex: 1, endIndex: 1, expectedOffset: 0 },
    {
      behavior: 'puts the start first on a long path down',
      startIndex: 5,
      endIndex: 30,
      expectedOffset: 50,
    },
    {
      behavior: 'puts the start last on a long path up',
      startIndex: 30,
      endIndex: 5,
      expectedOffset: 210,
    },
  ])('$behavior', ({ startIndex, endIndex, expectedOffset }) => {
    expect(getScrollOffset(100, 10, startIndex, endIndex)).toBe(expectedOffset);
  });
});
