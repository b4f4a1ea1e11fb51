import * as v from 'valibot';

import { countCharacters, createTextFieldSchema } from './textField';

describe('countCharacters', () => {
  it('counts code points without surrounding spaces', () => {
    expect(countCharacters(' 𠮷a ')).toBe(2);
  });
});

describe('createTextFieldSchema', () => {
  it('accepts and trims text at the limit', () => {
    expect(v.parse(createTextFieldSchema(2), ' 𠮷𠮷 ')).toBe('𠮷𠮷');
  });

  it('refuses text one character over the limit', () => {
    expect(() => v.parse(createTextFieldSchema(2), 'abc')).toThrow(
      'Shorten this to 2 characters or fewer',
    );
  });

  it('accepts empty text when the field is optional', () => {
    expect(v.parse(createTextFieldSchema(2), '')).toBe('');
  });

  it('refuses spaces alone when the field is required', () => {
    expect(() => v.parse(createTextFieldSchema(2, 'Enter a title'), ' \u3000')).toThrow(
      'Enter a title',
    );
  });
});
