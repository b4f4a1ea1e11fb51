import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { getQuantityHint, getQuantityWarning, getSeverityNote } from './defectGuidance';

describe('getSeverityNote', () => {
  it('returns null when the class counts on the whole sample', () => {
    expect(getSeverityNote(buildInspection({ lotSize: 60 }), 'major')).toBeNull();
  });

  it('names the smaller sample when the class has one', () => {
    expect(getSeverityNote(buildInspection({ lotSize: 60 }), 'minor').title).toBe(
      'Count minor defects on the first 13',
    );
  });

  it.each([
    ['minor', false],
    ['critical', true],
  ])('returns Not counted for uninspected %s, with isWarning %s', (severity, isWarning) => {
    const inspection = buildInspection({ aqlCritical: 'none', aqlMinor: 'none' });

    expect(getSeverityNote(inspection, severity)).toMatchObject({
      title: 'Not counted',
      isWarning,
    });
  });
});

describe('getQuantityHint', () => {
  const inspection = buildInspection({ aqlMajor: '10', aqlMinor: '15' });

  it.each([null, 'critical', 'major'])('counts units when the severity is %s', (severity) => {
    expect(getQuantityHint(inspection, severity)).toBe('Count a unit once, under its worst defect');
  });

  it('counts defects when the AQL is above 10', () => {
    expect(getQuantityHint(inspection, 'minor')).toMatch(/^Count every defect, not units/);
  });
});

describe('getQuantityWarning', () => {
  const defects = [buildDefect({ id: 'saved', quantity: 70 })];
  const inspection = buildInspection({ defects, aqlMinor: '15' });

  it('warns when the count of the class passes n', () => {
    expect(getQuantityWarning(inspection, { id: 'new', severity: 'major', quantity: 11 })).toBe(
      'That makes 81 major in a sample of 80. You can still save it.',
    );
  });

  it.each([
    ['the count equals n', { id: 'new', severity: 'major', quantity: 10 }],
    ['the form replaces the saved quantity', { id: 'saved', severity: 'major', quantity: 80 }],
    ['the class counts defects', { id: 'new', severity: 'minor', quantity: 999 }],
    ['there is no severity', { id: 'new', severity: null, quantity: 999 }],
  ])('returns null when %s', (_condition, defect) => {
    expect(getQuantityWarning(inspection, defect)).toBeNull();
  });
});
