import { createDraggedAnnotation, createTappedAnnotation } from './annotationInput';

const SIZE = { width: 2000, height: 1000 };

describe('createDraggedAnnotation', () => {
  it('clamps to the photo and rounds to four decimals', () => {
    expect(createDraggedAnnotation('arrow', { x: -0.2, y: 1.4 }, { x: 0.123456, y: 0.5 })).toEqual({
      kind: 'arrow',
      start: { x: 0, y: 1 },
      end: { x: 0.1235, y: 0.5 },
    });
  });

  it('returns null when the drag ends where it started', () => {
    expect(createDraggedAnnotation('circle', { x: 0.5, y: 0.5 }, { x: 0.5, y: 0.5 })).toBeNull();
  });

  it('returns null when the drag stays beside the photo', () => {
    expect(createDraggedAnnotation('arrow', { x: 0.2, y: 1.1 }, { x: 0.8, y: 1.3 })).toBeNull();
  });
});

describe('createTappedAnnotation', () => {
  it('points an arrow at the tap from the side of the centre', () => {
    expect(createTappedAnnotation('arrow', { x: 0.9, y: 0.1 }, SIZE)).toEqual({
      kind: 'arrow',
      start: { x: 0.81, y: 0.28 },
      end: { x: 0.9, y: 0.1 },
    });
  });

  it('centres a circle on the tap', () => {
    expect(createTappedAnnotation('circle', { x: 0.2, y: 0.7 }, SIZE)).toEqual({
      kind: 'circle',
      start: { x: 0.2, y: 0.7 },
      end: { x: 0.24, y: 0.62 },
    });
  });

  it('returns null when the tap is outside the photo', () => {
    expect(createTappedAnnotation('circle', { x: 0.5, y: 1.01 }, SIZE)).toBeNull();
  });
});
