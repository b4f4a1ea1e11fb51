import {
  getPhotoPoint,
  getSwipeTargetIndex,
  getViewport,
  NO_ZOOM,
  panZoom,
  scaleZoom,
} from './viewport';

const STAGE = { width: 400, height: 600 };
const VIEWPORT = getViewport({ width: 2000, height: 1500 }, STAGE);

describe('getViewport', () => {
  it.each([
    [
      { width: 2000, height: 1500 },
      { width: 400, height: 300 },
    ],
    [
      { width: 1000, height: 2000 },
      { width: 300, height: 600 },
    ],
  ])('fits %j into the stage as %j', (photoSize, expectedSize) => {
    expect(getViewport(photoSize, STAGE).photo).toEqual(expectedSize);
  });
});

describe('getPhotoPoint', () => {
  it('leaves out the margins around the photo', () => {
    expect(getPhotoPoint({ x: 100, y: 150 }, NO_ZOOM, VIEWPORT)).toEqual({ x: 0.25, y: 0 });
  });
});

describe('scaleZoom', () => {
  it('keeps the same spot under the focus', () => {
    const focus = { x: 100, y: 375 };

    const zoom = scaleZoom(NO_ZOOM, 5, focus, VIEWPORT);

    expect(getPhotoPoint(focus, zoom, VIEWPORT)).toEqual({ x: 0.25, y: 0.75 });
  });

  it('stops at a scale of 6', () => {
    expect(scaleZoom(NO_ZOOM, 100, { x: 0, y: 0 }, VIEWPORT).scale).toBe(6);
  });

  it('centres the photo when the scale returns to 1', () => {
    const zoom = scaleZoom({ scale: 4, x: 300, y: 200 }, 0.1, { x: 200, y: 300 }, VIEWPORT);

    expect(zoom).toEqual({ scale: 1, x: 0, y: 0 });
  });
});

describe('panZoom', () => {
  it("stops when the photo's edge meets the stage's", () => {
    const zoom = panZoom({ scale: 3, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT);

    expect(zoom).toEqual({ scale: 3, x: 400, y: -150 });
  });
});

describe('getSwipeTargetIndex', () => {
  it.each([
    [1, 'the drag is short and slow', 1, { position: 1.3, velocity: 0 }],
    [2, 'the drag passes half a page', 1, { position: 1.6, velocity: 0 }],
    [0, 'a short drag is fast', 1, { position: 0.9, velocity: -2 }],
    [2, 'the velocity would skip a page', 1, { position: 1.2, velocity: 20 }],
    [3, 'the drag passes the last page', 3, { position: 3.6, velocity: 5 }],
  ])('returns %d when %s', (expectedIndex, _condition, index, swipe) => {
    expect(getSwipeTargetIndex(swipe, index, 4)).toBe(expectedIndex);
  });
});
