import { buildReportExport } from '../../../tests/builders/reportBuilders';
import { addExport, getCurrentExport, getNextRevision, getReplacedRevisions } from './reportExport';

const firstExport = buildReportExport({ contentHash: 'first' });
const secondExport = buildReportExport({
  contentHash: 'second',
  revision: 2,
  replaces: { revision: 1, verdict: 'reject' },
  verdictAtExport: 'accept',
});
const draftExport = buildReportExport({ revision: 2, isDraft: true });

describe('getCurrentExport', () => {
  it('returns the latest export when its contentHash matches', () => {
    expect(getCurrentExport([firstExport, secondExport], 'second')).toBe(secondExport);
  });

  it('returns null when only a replaced export matches', () => {
    expect(getCurrentExport([firstExport, secondExport], 'first')).toBeNull();
  });
});

describe('getNextRevision', () => {
  it('returns revision 1 when there is no export', () => {
    expect(getNextRevision([], { contentHash: 'first', missingPhotoCount: 0 })).toEqual({
      revision: 1,
      replaces: null,
    });
  });

  it('keeps the revision and what it replaces when nothing changed', () => {
    const content = { contentHash: 'second', missingPhotoCount: 0 };

    expect(getNextRevision([firstExport, secondExport], content)).toEqual({
      revision: 2,
      replaces: { revision: 1, verdict: 'reject' },
    });
  });

  it.each([
    ['contentHash', { contentHash: 'third', missingPhotoCount: 0 }],
    ['missingPhotoCount', { contentHash: 'second', missingPhotoCount: 1 }],
  ])('replaces the latest revision when %s changed', (_, content) => {
    expect(getNextRevision([firstExport, secondExport], content)).toEqual({
      revision: 3,
      replaces: { revision: 2, verdict: 'accept' },
    });
  });
});

describe('getReplacedRevisions', () => {
  it('returns only the replaced revision when that was completed', () => {
    const replaces = { revision: 2, verdict: 'accept' } as const;

    expect(getReplacedRevisions([firstExport, secondExport], { revision: 3, replaces })).toEqual([
      { revision: 2, verdict: 'accept' },
    ]);
  });

  it('adds the last completed revision when the replaced one was a draft', () => {
    const replaces = { revision: 2, verdict: 'pending' } as const;

    expect(getReplacedRevisions([firstExport, draftExport], { revision: 3, replaces })).toEqual([
      { revision: 2, verdict: 'pending' },
      { revision: 1, verdict: 'reject' },
    ]);
  });
});

describe('addExport', () => {
  it('keeps completed exports and drops a draft export', () => {
    const newExport = buildReportExport({ revision: 3 });

    expect(addExport([firstExport, draftExport], newExport)).toEqual([firstExport, newExport]);
  });

  it('replaces the export that has the same revision', () => {
    const newExport = buildReportExport({ revision: 2 });

    expect(addExport([firstExport, secondExport], newExport)).toEqual([firstExport, newExport]);
  });
});
