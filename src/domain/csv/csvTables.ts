import Papa from 'papaparse';

import { getCheckSummary, isOnHold } from '../checks/checkSummary';
import { formatClassAql } from '../inspection/classPlans';
import { getAllPhotos, type Inspection } from '../inspection/inspection';
import { formatSeverity, SEVERITIES, SEVERITY_LABELS } from '../inspection/severity';
import { getVerdict, VERDICT_LABELS, type ClassResult } from '../inspection/verdict';
import { formatLevel } from '../sampling/parameters';

export type CsvTableName = 'inspections' | 'defects';

type Row = (string | number | null)[];

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';

/** Papa Parse's own pattern misses a cell that has more than one line. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

const COMMON_COLUMN_NAMES = [
  'Report number',
  'Inspection date',
  'Title',
  'Supplier',
  'Product / PO',
];
const CLASS_COLUMN_NAMES = ['AQL', 'sample size', 'Ac', 'Re', 'found'];

const COLUMN_NAMES: Record<CsvTableName, string[]> = {
  inspections: [
    ...COMMON_COLUMN_NAMES,
    'Buyer',
    'Factory location',
    'Status',
    'Verdict',
    'Hold for buyer',
    'Failed checks',
    'Lot size',
    'Level',
    'Inspection type',
    'Code letter',
    ...SEVERITIES.flatMap((severity) =>
      CLASS_COLUMN_NAMES.map((name) => `${SEVERITY_LABELS[severity]} ${name}`),
    ),
    'Unclassified defects',
    'Photos',
    'Re-inspection of',
    'Restored copy',
    'Remarks',
  ],
  defects: [
    ...COMMON_COLUMN_NAMES,
    'Restored copy',
    'Severity',
    'Description',
    'Quantity',
    'Counted in verdict',
    'Notes',
    'Photos',
  ],
};

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

function getCommonCells(inspection: Inspection): Row {
  const { reportNumber, inspectionDate, title, supplier, reference } = inspection;
  return [reportNumber, inspectionDate, title, supplier, reference];
}

function getClassCells({ aql, plan, count }: ClassResult): Row {
  return [formatClassAql(aql), plan?.sampleSize ?? null, plan?.ac ?? null, plan?.re ?? null, count];
}

function getInspectionRow(inspection: Inspection): Row {
  const { outcome, classResults, unclassifiedCount } = getVerdict(inspection);
  return [
    ...getCommonCells(inspection),
    inspection.buyer,
    inspection.factoryLocation,
    inspection.status === 'draft' ? 'Draft' : 'Completed',
    VERDICT_LABELS[outcome],
    formatBoolean(isOnHold(outcome, inspection.checks)),
    getCheckSummary(inspection.checks).failedNames.join('; '),
    inspection.lotSize,
    formatLevel(inspection.level),
    inspection.inspectionType,
    inspection.codeLetter,
    ...classResults.flatMap(getClassCells),
    unclassifiedCount,
    getAllPhotos(inspection).length,
    inspection.earlierInspection?.reportNumber ?? null,
    formatBoolean(inspection.restoredFrom !== null),
    inspection.remarks,
  ];
}

function getDefectRows(inspection: Inspection): Row[] {
  const { classResults } = getVerdict(inspection);
  return inspection.defects.map(({ severity, description, quantity, notes, photos }) => [
    ...getCommonCells(inspection),
    formatBoolean(inspection.restoredFrom !== null),
    formatSeverity(severity),
    description,
    quantity,
    formatBoolean(classResults.some((result) => result.severity === severity && result.plan)),
    notes,
    photos.length,
  ]);
}

function formatRows(rows: Row[]): string {
  if (rows.length === 0) return '';
  const text = Papa.unparse(rows, {
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
    // Some spreadsheets also split an unquoted cell at a semicolon or a tab.
    quotes: (cell: unknown) => typeof cell === 'string',
  });
  return text + LINE_BREAK;
}

export function formatCsvHeader(tableName: CsvTableName): string {
  return BYTE_ORDER_MARK + formatRows([COLUMN_NAMES[tableName]]);
}

/** Returns the lines that `inspection` adds to the table, each with its line break. */
export function formatCsvRows(tableName: CsvTableName, inspection: Inspection): string {
  return formatRows(
    tableName === 'inspections' ? [getInspectionRow(inspection)] : getDefectRows(inspection),
  );
}
