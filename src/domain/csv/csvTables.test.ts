import Papa from 'papaparse';

import {
  buildChecks,
  buildDefect,
  buildInspection,
  buildPhoto,
} from '../../../tests/builders/inspectionBuilders';
import { formatCsvHeader, formatCsvRows } from './csvTables';

function parseTable(tableName, overrides) {
  const inspection = buildInspection({ reportNumber: 'LM-270111-7F3A', ...overrides });
  const text = formatCsvHeader(tableName) + formatCsvRows(tableName, inspection);
  const { data, errors } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

it('starts with a byte order mark and ends its lines with CRLF', () => {
  expect(formatCsvHeader('defects')).toMatch(/^\uFEFF"Report number",.*"Photos"\r\n$/);
});

it('gives an inspection its plan, counts and verdict', () => {
  const defects = [buildDefect({ quantity: 6, photos: [buildPhoto()] })];

  expect(parseTable('inspections', { defects, aqlMinor: 'none' })).toMatchObject([
    {
      'Report number': 'LM-270111-7F3A',
      'Inspection date': '2027-01-11',
      Status: 'Draft',
      Verdict: 'Reject',
      'Lot size': '1000',
      'Critical AQL': '0 allowed',
      'Major AQL': '2.5',
      'Major sample size': '80',
      'Major Ac': '5',
      'Major Re': '6',
      'Major found': '6',
      'Minor AQL': 'Not inspected',
      'Minor Re': '',
      Photos: '1',
      Remarks: '',
    },
  ]);
});

it('marks a hold beside Accept when a check failed', () => {
  const checks = buildChecks({ packing: { result: 'fail' } });

  expect(parseTable('inspections', { status: 'completed', checks })).toMatchObject([
    { Verdict: 'Accept', 'Hold for buyer': 'Yes', 'Failed checks': 'Packing' },
  ]);
});

it('gives each defect a row that says whether it is counted', () => {
  const defects = ['major', 'minor', null].map((severity) =>
    buildDefect({ severity, quantity: 2 }),
  );

  expect(parseTable('defects', { defects, aqlMinor: 'none' })).toMatchObject([
    { Severity: 'Major', Quantity: '2', 'Counted in verdict': 'Yes' },
    { Severity: 'Minor', 'Counted in verdict': 'No' },
    { Severity: 'Unclassified', 'Counted in verdict': 'No' },
  ]);
});

it('adds no line for an inspection without defects', () => {
  expect(formatCsvRows('defects', buildInspection())).toBe('');
});

it.each(['Société 宁波 Đồng Nai', 'a, "b"; c', 'line 1\nline 2', 'A-1 = B'])(
  'keeps the text %j',
  (notes) => {
    expect(parseTable('defects', { defects: [buildDefect({ notes })] })[0].Notes).toBe(notes);
  },
);

it.each(['=1+1', '+86 555', '-3 mm', '@SUM(A1)', '=1+1\nsecond line', ' =1+1', '\tA'])(
  'prefixes %j with an apostrophe',
  (notes) => {
    expect(parseTable('defects', { defects: [buildDefect({ notes })] })[0].Notes).toBe(`'${notes}`);
  },
);
