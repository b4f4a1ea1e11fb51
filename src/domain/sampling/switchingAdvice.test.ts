import { buildDefect, buildInspection } from '../../../tests/builders/inspectionBuilders';
import { getSwitchingAdvice } from './switchingAdvice';

const NEXT_LOT = { supplier: 'Hengtai Ceramics', inspectionDate: '2027-02-01' };

/** Major counts that accept, fall in the reduced gap, and reject on every inspection type. */
const MAJOR_COUNTS = { A: 1, G: 3, R: 6 };

/** Each run is an inspection type and its results, oldest first. Titles number the lots from 1. */
function buildSeries(...runs) {
  return runs
    .flatMap(([inspectionType, results]) =>
      [...results].map((result) => ({ inspectionType, result })),
    )
    .map(({ inspectionType, result }, index) =>
      buildInspection({
        title: `${index + 1}`,
        status: 'completed',
        inspectionType,
        inspectionDate: `2027-01-${String(index + 1).padStart(2, '0')}`,
        defects: [buildDefect({ quantity: MAJOR_COUNTS[result] })],
      }),
    );
}

function getAdviceSummary(inspections, nextLot = NEXT_LOT) {
  const advice = getSwitchingAdvice(inspections, nextLot);
  const titles = advice?.lots.map(({ inspection }) => inspection.title);
  return advice && `${advice.rule}, ${advice.inspectionType}, lots ${titles.join(' ')}`;
}

describe('getSwitchingAdvice on normal inspection', () => {
  it('advises tightened when 2 of 5 consecutive lots are rejected', () => {
    expect(getAdviceSummary(buildSeries(['normal', 'ARAAAR']))).toBe(
      'normalToTightened, tightened, lots 6 5 4 3 2',
    );
  });

  it('advises tightened when the only 2 lots are rejected', () => {
    expect(getAdviceSummary(buildSeries(['normal', 'RR']))).toBe(
      'normalToTightened, tightened, lots 2 1',
    );
  });

  it('returns null when the 2 rejections span 6 lots', () => {
    expect(getAdviceSummary(buildSeries(['normal', 'RAAAAR']))).toBeNull();
  });

  it('returns null when 1 of the 2 rejections precedes the return to normal', () => {
    expect(getAdviceSummary(buildSeries(['reduced', 'R'], ['normal', 'R']))).toBeNull();
  });

  it('advises reduced when 10 consecutive lots are accepted', () => {
    expect(getAdviceSummary(buildSeries(['normal', 'RAAAAAAAAAA']))).toBe(
      'normalToReduced, reduced, lots 11 10 9 8 7 6 5 4 3 2',
    );
  });

  it('returns null when 9 consecutive lots are accepted', () => {
    expect(getAdviceSummary(buildSeries(['normal', 'RAAAAAAAAA']))).toBeNull();
  });

  it('returns null when 5 of the 10 accepted lots were tightened', () => {
    expect(getAdviceSummary(buildSeries(['tightened', 'AAAAA'], ['normal', 'AAAAA']))).toBeNull();
  });
});

describe('getSwitchingAdvice on tightened inspection', () => {
  it('advises normal when 5 consecutive lots are accepted', () => {
    expect(getAdviceSummary(buildSeries(['tightened', 'RAAAAA']))).toBe(
      'tightenedToNormal, normal, lots 6 5 4 3 2',
    );
  });

  it('advises staying on tightened when 4 consecutive lots are accepted', () => {
    expect(getAdviceSummary(buildSeries(['normal', 'A'], ['tightened', 'AAAA']))).toBe(
      'stayTightened, tightened, lots 5 4 3 2',
    );
  });

  it('advises stopping when 5 lots of one run are rejected', () => {
    expect(getAdviceSummary(buildSeries(['tightened', 'RARRAARR']))).toBe(
      'discontinue, tightened, lots 8 7 4 3 1',
    );
  });

  it('advises staying on tightened when 4 lots of the run are rejected', () => {
    expect(getAdviceSummary(buildSeries(['normal', 'RR'], ['tightened', 'RRRR']))).toBe(
      'stayTightened, tightened, lots 6 5 4 3',
    );
  });

  it('advises normal when 5 accepted lots follow a stop', () => {
    expect(getAdviceSummary(buildSeries(['tightened', 'RRRRRAAAAA']))).toBe(
      'tightenedToNormal, normal, lots 10 9 8 7 6',
    );
  });
});

describe('getSwitchingAdvice on reduced inspection', () => {
  it('advises normal when the last lot is rejected', () => {
    expect(getAdviceSummary(buildSeries(['reduced', 'AR']))).toBe(
      'reducedRejected, normal, lots 2',
    );
  });

  it('advises normal when a count of the last lot is in the gap', () => {
    expect(getAdviceSummary(buildSeries(['reduced', 'AG']))).toBe('reducedInGap, normal, lots 2');
  });

  it('returns null when the count of the last lot equals Ac', () => {
    const [lot] = buildSeries(['reduced', 'A']);

    expect(getAdviceSummary([{ ...lot, defects: [buildDefect({ quantity: 2 })] }])).toBeNull();
  });
});

describe('the series of getSwitchingAdvice', () => {
  const [firstLot, secondLot] = buildSeries(['normal', 'RR']);

  it.each([
    ['a draft', { status: 'draft' }],
    ['a re-inspection', { earlierInspection: { inspectionId: firstLot.id } }],
    ['a restored copy of a counted lot', { restoredFrom: { inspectionId: firstLot.id } }],
    ['a lot of another supplier', { supplier: 'Karur Textiles' }],
    ['a lot dated after the next lot', { inspectionDate: '2027-02-02' }],
  ])('leaves out %s', (_, overrides) => {
    expect(getAdviceSummary([firstLot, { ...secondLot, ...overrides }])).toBeNull();
  });

  it('matches the supplier without case, accents or extra spaces', () => {
    const nextLot = { ...NEXT_LOT, supplier: ' héngtai  CERAMICS' };

    expect(getSwitchingAdvice([firstLot, secondLot], nextLot).rule).toBe('normalToTightened');
  });

  it('does not treat lots without a supplier as a series', () => {
    const lots = [firstLot, secondLot].map((lot) => ({ ...lot, supplier: '' }));

    expect(getAdviceSummary(lots, { ...NEXT_LOT, supplier: '' })).toBeNull();
  });

  it('orders lots of one date by creation time', () => {
    const laterLot = {
      ...secondLot,
      inspectionDate: firstLot.inspectionDate,
      createdAt: '2027-01-11T03:00:00.000Z',
    };

    expect(getAdviceSummary([firstLot, laterLot])).toBe('normalToTightened, tightened, lots 2 1');
  });
});
