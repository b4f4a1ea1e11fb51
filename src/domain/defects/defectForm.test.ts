import * as v from 'valibot';

import { defectFieldsSchema } from './defectForm';

const VALUES = { severity: null, description: 'Dent', quantity: '1', notes: '' };

function getErrorMessages(overrides) {
  const { issues = [] } = v.safeParse(defectFieldsSchema, { ...VALUES, ...overrides });
  return issues.map(({ message }) => message);
}

describe('defectFieldsSchema', () => {
  it('trims the text and converts the quantity', () => {
    const values = { severity: 'major', description: ' Dent ', quantity: '１２', notes: 'Lid\n' };

    expect(v.parse(defectFieldsSchema, values)).toEqual({
      severity: 'major',
      description: 'Dent',
      quantity: 12,
      notes: 'Lid',
    });
  });

  it('accepts a form without a severity', () => {
    expect(getErrorMessages({ severity: null })).toEqual([]);
  });

  it('accepts a description of 200 code points outside the basic plane', () => {
    expect(getErrorMessages({ description: '𠮷'.repeat(200) })).toEqual([]);
  });

  it.each([
    ['Describe the defect', { description: '  ' }],
    ['Shorten this to 200 characters or fewer', { description: 'a'.repeat(201) }],
    ['Shorten this to 2,000 characters or fewer', { notes: 'a'.repeat(2001) }],
    ['Enter a whole number from 1 to 999', { quantity: '0' }],
    ['Enter a whole number from 1 to 999', { quantity: '1000' }],
  ])('reports "%s" when a field is outside its limits (%#)', (expectedMessage, overrides) => {
    expect(getErrorMessages(overrides)).toEqual([expectedMessage]);
  });
});
