import { getContentHash } from './contentHash';

describe('getContentHash', () => {
  it('returns the same digest when the keys have another order', () => {
    expect(getContentHash({ a: 1, b: 2 })).toBe(getContentHash({ b: 2, a: 1 }));
  });

  it('returns another digest when the same object has changed', () => {
    const value = { quantity: 1 };
    const firstHash = getContentHash(value);

    value.quantity = 2;

    expect(getContentHash(value)).not.toBe(firstHash);
  });
});
