import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { getVerdict } from './verdict';

/** Each finding is a severity and a quantity. */
function getCompletedVerdict(findings, overrides = {}) {
  const defects = findings.map(([severity, quantity]) => buildDefect({ severity, quantity }));
  return getVerdict(buildInspection({ status: 'completed', defects, ...overrides }));
}

describe('getVerdict', () => {
  it('returns accept when every count equals Ac', () => {
    expect(
      getCompletedVerdict([
        ['major', 5],
        ['minor', 7],
      ]),
    ).toMatchObject({
      outcome: 'accept',
      reason: 'All classes within their limits',
      warnings: [],
    });
  });

  it('returns reject when the quantities of a class add up to Re', () => {
    expect(
      getCompletedVerdict([
        ['major', 4],
        ['major', 2],
      ]),
    ).toMatchObject({
      outcome: 'reject',
      reason: '6 major found; the limit is 5',
    });
  });

  it('returns reject for one critical defect when 0 are allowed', () => {
    expect(getCompletedVerdict([['critical', 1]])).toMatchObject({
      outcome: 'reject',
      reason: '1 critical found; none are allowed',
    });
  });

  it('names every class that reached Re', () => {
    expect(
      getCompletedVerdict([
        ['minor', 9],
        ['major', 6],
      ]).reason,
    ).toBe('6 major found; the limit is 5. Also 9 minor found; the limit is 7');
  });

  it('returns pending for a draft within its limits', () => {
    expect(getCompletedVerdict([['major', 5]], { status: 'draft' })).toMatchObject({
      outcome: 'pending',
      reason: 'Within the limits so far',
    });
  });

  it('returns reject for a draft at Re, even with an unclassified defect', () => {
    expect(
      getCompletedVerdict(
        [
          ['major', 6],
          [null, 1],
        ],
        { status: 'draft' },
      ).outcome,
    ).toBe('reject');
  });

  it('returns pending when a defect is unclassified', () => {
    expect(getCompletedVerdict([[null, 3]])).toMatchObject({
      outcome: 'pending',
      reason: '1 defect still needs a severity',
      unclassifiedCount: 1,
    });
  });

  it('returns accept with a warning for a count in the gap of reduced plan 32 2/5', () => {
    expect(getCompletedVerdict([['major', 3]], { inspectionType: 'reduced' })).toMatchObject({
      outcome: 'accept',
      warnings: [
        'The major count is between Ac and Re, so the next lot returns to normal inspection.',
      ],
    });
  });

  it('returns reject at Re on reduced plan 32 2/5', () => {
    expect(getCompletedVerdict([['major', 5]], { inspectionType: 'reduced' })).toMatchObject({
      outcome: 'reject',
      reason: '5 major found; the limit is 4',
    });
  });

  it('returns reject on tightened inspection at a count that normal accepts', () => {
    expect(getCompletedVerdict([['major', 4]], { inspectionType: 'tightened' }).outcome).toBe(
      'reject',
    );
  });

  it('does not count a class that is not inspected', () => {
    expect(getCompletedVerdict([['minor', 50]], { aqlMinor: 'none' })).toMatchObject({
      outcome: 'accept',
      reason: 'All inspected classes within their limits',
      warnings: [],
    });
  });

  it('warns of a critical defect when critical is not inspected', () => {
    expect(getCompletedVerdict([['critical', 1]], { aqlCritical: 'none' })).toMatchObject({
      outcome: 'accept',
      warnings: [
        '1 critical defect was found but not counted, because critical is set to Not inspected.',
      ],
    });
  });

  it.each([
    { quantity: 80, aqlMajor: '2.5', expected: false },
    { quantity: 81, aqlMajor: '2.5', expected: true },
    { quantity: 81, aqlMajor: '15', expected: false },
  ])(
    'sets exceedsSampleSize to $expected for $quantity of 80 at AQL $aqlMajor',
    ({ quantity, aqlMajor, expected }) => {
      const [, majorResult] = getCompletedVerdict([['major', quantity]], { aqlMajor }).classResults;

      expect(majorResult.exceedsSampleSize).toBe(expected);
    },
  );
});
