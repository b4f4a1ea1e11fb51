import { readZ14Fixture } from '../../../tests/fixtures/readZ14Fixture';
import { INSPECTION_TYPES, LEVELS, MAX_LOT_SIZE } from './parameters';
import { getCodeLetter, getLetterSampleSize, getSamplingPlan } from './samplingPlan';

const lotCases = readZ14Fixture('code_letters').flatMap((range) =>
  [range.lot_min, range.lot_max ?? MAX_LOT_SIZE].flatMap((lotSize) =>
    LEVELS.map((level) => ({ lotSize, level, codeLetter: range[level] })),
  ),
);

describe('getSamplingPlan', () => {
  it.each(INSPECTION_TYPES)(
    'equals the %s table at both ends of every lot range, for every level and AQL',
    (inspectionType) => {
      const tableRows = readZ14Fixture(`single_${inspectionType}`);
      const lookups = lotCases.flatMap(({ lotSize, level, codeLetter }) =>
        tableRows
          .filter((row) => row.code_letter === codeLetter)
          .map((row) => ({ row, inputs: { lotSize, level, aql: row.aql, inspectionType } })),
      );

      expect(lookups).toHaveLength(5_460);
      for (const { row, inputs } of lookups) {
        expect({ inputs, plan: getSamplingPlan(inputs) }).toEqual({
          inputs,
          plan: {
            codeLetter: row.code_letter,
            planLetter: row.resolved_letter,
            sampleSize: Math.min(row.sample_size, inputs.lotSize),
            ac: row.ac,
            re: row.re,
            redirected: row.cell !== 'plan',
            fullInspection: row.sample_size >= inputs.lotSize,
          },
        });
      }
    },
  );

  it.each([
    ['normal', 18],
    ['tightened', 26],
  ])('equals the %s examples of 21 CFR 800.20', (inspectionType, expectedCount) => {
    const examples = readZ14Fixture('examples_21_cfr_800_20').filter(
      (example) => example.inspection_type === inspectionType,
    );

    const plans = examples.map(({ lot_size, level, aql }) =>
      getSamplingPlan({ lotSize: lot_size, level, aql, inspectionType }),
    );

    expect(plans).toHaveLength(expectedCount);
    expect(plans).toMatchObject(
      examples.map(({ sample_size, ac, re }) => ({ sampleSize: sample_size, ac, re })),
    );
  });

  it('takes n from the row that the arrow leads to', () => {
    const plan = getSamplingPlan({
      lotSize: 60,
      level: 'II',
      aql: '2.5',
      inspectionType: 'normal',
    });

    expect(plan).toMatchObject({ codeLetter: 'E', planLetter: 'F', sampleSize: 20, ac: 1, re: 2 });
  });

  it('caps n and keeps Ac and Re when n exceeds the lot size', () => {
    const plan = getSamplingPlan({
      lotSize: 5,
      level: 'II',
      aql: '0.10',
      inspectionType: 'normal',
    });

    expect(plan).toMatchObject({ sampleSize: 5, ac: 0, re: 1, fullInspection: true });
  });

  it('reaches letter S from Q on tightened inspection at AQL 0.025', () => {
    const plan = getSamplingPlan({
      lotSize: 600_000,
      level: 'II',
      aql: '0.025',
      inspectionType: 'tightened',
    });

    expect(plan).toMatchObject({ codeLetter: 'Q', planLetter: 'S', sampleSize: 3150, ac: 1 });
  });
});

describe('getCodeLetter', () => {
  it.each([1, 1.5, 8.5, 100.5, 10_000_001, NaN])('throws when lotSize is %p', (lotSize) => {
    expect(() => getCodeLetter(lotSize, 'II')).toThrow(
      `lotSize must be an integer from 2 to 10000000, received ${lotSize}`,
    );
  });
});

describe('getLetterSampleSize', () => {
  it('returns the smaller n on reduced inspection', () => {
    expect(getLetterSampleSize('J', 'reduced')).toBe(32);
  });

  it('throws when the table has no such letter', () => {
    expect(() => getLetterSampleSize('S', 'normal')).toThrow('has no row for letter S');
  });
});
