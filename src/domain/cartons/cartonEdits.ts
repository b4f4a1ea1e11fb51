import { sortCartons } from './cartonDraw';
import type { CartonSample } from './cartonSample';

export function setCartonOpened(
  sample: CartonSample,
  cartonNumber: number,
  isOpened: boolean,
): CartonSample {
  const cartons = sample.cartons.map((carton) =>
    carton.number === cartonNumber ? { ...carton, isOpened } : carton,
  );
  return { ...sample, cartons };
}

export function hasCarton({ cartons }: CartonSample, cartonNumber: number): boolean {
  return cartons.some(({ number }) => number === cartonNumber);
}

/** Keeps the number first drawn for the report. Changes nothing if `newNumber` is not available. */
export function replaceCarton(
  sample: CartonSample,
  oldNumber: number,
  newNumber: number,
): CartonSample {
  if (newNumber > sample.cartonCount || hasCarton(sample, newNumber)) return sample;
  const cartons = sample.cartons.map((carton) => {
    if (carton.number !== oldNumber) return carton;
    const drawnNumber = carton.replacedNumber ?? oldNumber;
    const replacedNumber = drawnNumber === newNumber ? null : drawnNumber;
    return { number: newNumber, isOpened: false, replacedNumber };
  });
  return { ...sample, cartons: sortCartons(cartons) };
}
