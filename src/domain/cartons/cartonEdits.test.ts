import { replaceCarton, setCartonOpened } from './cartonEdits';

const sample = {
  cartonCount: 9,
  cartons: [2, 5, 7].map((number) => ({ number, isOpened: false, replacedNumber: null })),
};

describe('setCartonOpened', () => {
  it('sets isOpened only on the given carton', () => {
    const { cartons } = setCartonOpened(sample, 5, true);

    expect(cartons.map(({ isOpened }) => isOpened)).toEqual([false, true, false]);
  });
});

describe('replaceCarton', () => {
  it('lists the new carton in order, unopened, with the number drawn', () => {
    const { cartons } = replaceCarton(setCartonOpened(sample, 2, true), 2, 9);

    expect(cartons[2]).toEqual({ number: 9, isOpened: false, replacedNumber: 2 });
  });

  it('keeps the number first drawn when a replacement is replaced', () => {
    const { cartons } = replaceCarton(replaceCarton(sample, 2, 9), 9, 8);

    expect(cartons[2]).toEqual({ number: 8, isOpened: false, replacedNumber: 2 });
  });

  it('clears the replacement when the number drawn returns', () => {
    expect(replaceCarton(replaceCarton(sample, 2, 9), 9, 2)).toEqual(sample);
  });

  it.each([5, 10])('changes nothing when the new number, %i, is listed or too high', (number) => {
    expect(replaceCarton(sample, 2, number)).toEqual(sample);
  });
});
