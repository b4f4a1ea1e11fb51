import { CODE_LETTER_TABLE, type LotSizeRange } from '../../domain/sampling/codeLetterTable';
import { AQLS, formatLevel, LEVELS } from '../../domain/sampling/parameters';
import { PLAN_TABLES, type PlanCell } from '../../domain/sampling/planTables';
import {
  getLotSizeRange,
  getSamplingPlan,
  type SamplingInputs,
} from '../../domain/sampling/samplingPlan';
import { formatNumber } from '../../domain/text/numbers';

interface TableCell {
  text: string;
  /** Spoken in place of `text`, with the cell's row and column. */
  label: string;
}

export interface TableModel {
  name: string;
  cornerText: string;
  columnHeaders: string[];
  rows: { header: string; cells: TableCell[] }[];
  /** At the default text size. */
  rowHeaderWidth: number;
  columnWidth: number;
  columnIndex: number;
  startRowIndex: number;
  /** Differs from `startRowIndex` if the lookup follows an arrow. */
  resultRowIndex: number;
}

function formatLotSizeRange({ min, max }: LotSizeRange): string {
  return max === Infinity
    ? `${formatNumber(min)} and over`
    : `${formatNumber(min)}–${formatNumber(max)}`;
}

export function getCodeLetterTableModel({ lotSize, level }: SamplingInputs): TableModel {
  const rowIndex = CODE_LETTER_TABLE.indexOf(getLotSizeRange(lotSize));
  return {
    name: 'Sample size code letters',
    cornerText: 'Lot size',
    columnHeaders: LEVELS.map(formatLevel),
    rows: CODE_LETTER_TABLE.map((range) => {
      const header = formatLotSizeRange(range);
      const cells = LEVELS.map((columnLevel) => {
        const text = range.letters[columnLevel];
        return { text, label: `Lot ${header}, level ${formatLevel(columnLevel)}: ${text}` };
      });
      return { header, cells };
    }),
    rowHeaderWidth: 134,
    columnWidth: 32,
    columnIndex: LEVELS.indexOf(level),
    startRowIndex: rowIndex,
    resultRowIndex: rowIndex,
  };
}

const SYMBOL_CELLS = {
  up: { text: '↑', label: 'arrow up' },
  down: { text: '↓', label: 'arrow down' },
  blank: { text: '', label: 'blank' },
};

function getPlanTableCell(cell: PlanCell, position: string): TableCell {
  const { text, label } =
    typeof cell === 'string'
      ? SYMBOL_CELLS[cell]
      : { text: `${cell.ac}/${cell.re}`, label: `Ac ${cell.ac}, Re ${cell.re}` };
  return { text, label: `${position}: ${label}` };
}

export function getPlanTableModel(inputs: SamplingInputs): TableModel {
  const { codeLetter, planLetter } = getSamplingPlan(inputs);
  const rows = PLAN_TABLES[inputs.inspectionType];
  return {
    name: `Single sampling plans for ${inputs.inspectionType} inspection`,
    cornerText: 'Letter · n',
    columnHeaders: [...AQLS],
    rows: rows.map(({ letter, sampleSize, cells }) => ({
      header: `${letter} · ${formatNumber(sampleSize)}`,
      cells: cells.map((cell, index) =>
        getPlanTableCell(cell, `Letter ${letter}, AQL ${AQLS[index]}`),
      ),
    })),
    rowHeaderWidth: 84,
    columnWidth: 54,
    columnIndex: AQLS.indexOf(inputs.aql),
    startRowIndex: rows.findIndex(({ letter }) => letter === codeLetter),
    resultRowIndex: rows.findIndex(({ letter }) => letter === planLetter),
  };
}

export type Highlight = 'none' | 'guide' | 'start' | 'path' | 'result';

/** 'guide' marks the row and the column that lead to the start. */
export function getCellHighlight(
  model: TableModel,
  rowIndex: number,
  columnIndex: number,
): Highlight {
  const { startRowIndex, resultRowIndex } = model;
  if (columnIndex !== model.columnIndex) {
    return rowIndex === startRowIndex && columnIndex < model.columnIndex ? 'guide' : 'none';
  }
  if (rowIndex === resultRowIndex) return 'result';
  if (rowIndex === startRowIndex) return 'start';
  if (rowIndex > Math.max(startRowIndex, resultRowIndex)) return 'none';
  return rowIndex > Math.min(startRowIndex, resultRowIndex) ? 'path' : 'guide';
}
