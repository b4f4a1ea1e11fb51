import * as v from 'valibot';

import { createCheck } from './check';
import { checkFieldsSchema, createCheckForm } from './checkForm';
import { appendBlankReading } from './measurementForm';

const blankValues = createCheckForm(createCheck('quantity', 'Quantity')).values;

function parseValues(changes) {
  const { output, issues } = v.safeParse(checkFieldsSchema, { ...blankValues, ...changes });
  return { output, errors: issues && v.flatten(issues).nested };
}

function parseMeasurement(changes) {
  const measurement = {
    nominal: '95',
    lowerTolerance: '1',
    upperTolerance: '1',
    unit: 'mm',
    readings: [''],
    ...changes,
  };
  return parseValues({ hasMeasurement: true, measurement });
}

describe('checkFieldsSchema', () => {
  it('reads grouped, zero and blank quantities', () => {
    const { output } = parseValues({ quantities: { ordered: '3,200', made: '0', packed: ' ' } });

    expect(output.quantities).toEqual({ ordered: 3200, made: 0, packed: null });
  });

  it('refuses a name of spaces', () => {
    expect(parseValues({ name: '  ' }).errors).toEqual({ name: ['Name the check'] });
  });

  it('ignores a half-typed measurement that was removed', () => {
    const { output, errors } = parseValues({
      measurement: { ...blankValues.measurement, nominal: 'x' },
    });

    expect([errors, output.measurement]).toEqual([undefined, null]);
  });

  it('drops blank readings and converts the others', () => {
    const { output } = parseMeasurement({ readings: ['94,5', '', ' 95.0', ''] });

    expect(output.measurement.readings).toEqual(['94.5', '95.0']);
  });

  it('reports an ambiguous reading at its own index', () => {
    expect(Object.keys(parseMeasurement({ readings: ['', '1,250'] }).errors)).toEqual([
      'measurement.readings.1',
    ]);
  });

  it('accepts tolerances typed with their own signs', () => {
    const { output } = parseMeasurement({ lowerTolerance: '−0,5', upperTolerance: '+1' });

    expect(output.measurement).toMatchObject({ lowerTolerance: '0.5', upperTolerance: '1' });
  });

  it('refuses tolerances typed with the opposite signs', () => {
    expect(parseMeasurement({ lowerTolerance: '+0.2', upperTolerance: '-1' }).errors).toEqual({
      'measurement.lowerTolerance': ['Enter how far below nominal is allowed, without a sign'],
      'measurement.upperTolerance': ['Enter how far above nominal is allowed, without a sign'],
    });
  });
});

describe('appendBlankReading', () => {
  it('adds a blank field after a typed one', () => {
    expect(appendBlankReading(['1'])).toEqual(['1', '']);
  });

  it('adds no field at 50 readings', () => {
    expect(appendBlankReading(Array(50).fill('1'))).toHaveLength(50);
  });
});
