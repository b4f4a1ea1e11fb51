import { extendStroke, startStroke } from './signatureEdits';

describe('startStroke', () => {
  it('rounds the point to three decimals', () => {
    expect(startStroke([], { x: 0.123456, y: 0.9876 })).toEqual([[{ x: 0.123, y: 0.988 }]]);
  });
});

describe('extendStroke', () => {
  const signature = [[{ x: 0.5, y: 0.5 }]];

  it('clamps a point outside the pad', () => {
    expect(extendStroke(signature, { x: 1.4, y: -0.2 })[0][1]).toEqual({ x: 1, y: 0 });
  });

  it('skips a point within a stroke width of the last', () => {
    expect(extendStroke(signature, { x: 0.503, y: 0.505 })).toBe(signature);
  });

  it('stops at 2,000 points', () => {
    let longSignature = signature;

    for (let index = 0; index < 2100; index++) {
      longSignature = extendStroke(longSignature, { x: index % 2, y: 0.5 });
    }

    expect(startStroke(longSignature, { x: 0, y: 0 }).flat()).toHaveLength(2000);
  });
});
