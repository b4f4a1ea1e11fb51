import { isCountingDefects } from '../../domain/inspection/classPlans';
import { SEVERITIES, SEVERITY_LABELS, type Severity } from '../../domain/inspection/severity';
import type { Verdict } from '../../domain/inspection/verdict';
import { formatNumber } from '../../domain/text/numbers';
import { attachHeading, renderParagraphs, renderSection } from '../html/blocks';
import { html, type Html } from '../html/html';
import type { NumberedDefect } from '../numberedDefects';

const SECTION_TITLE = 'Defects found';

const HEADER_ROW = html`<div class="row header">
  <p>Description</p>
  ${SEVERITIES.map((severity) => html`<p>${SEVERITY_LABELS[severity]}</p>`)}
  <p class="wide">% of sample</p>
</div>`;

/** The share is of the class's own n, which can be smaller than the number of units pulled. */
function formatSampleShare({ quantity, classResult }: NumberedDefect): string {
  if (!classResult?.plan) return 'Not counted';
  const percent = (quantity / classResult.plan.sampleSize) * 100;
  if (isCountingDefects(classResult.aql))
    return `${formatNumber(Number(percent.toFixed(1)))} per 100`;
  return percent < 0.05 ? '< 0.1%' : `${percent.toFixed(1)}%`;
}

/**
 * WebKit does not repeat a header row, so if `isMultiPage` is true each count names its severity
 * and a row reads alone on a later page.
 */
export function renderDefectTable(
  defects: readonly NumberedDefect[],
  verdict: Verdict,
  isMultiPage: boolean,
): Html[] {
  if (defects.length === 0) {
    return renderSection(SECTION_TITLE, renderParagraphs('No defects were recorded.', 'inset'));
  }

  const formatCell = (count: number, severity: Severity): string =>
    isMultiPage ? `${formatNumber(count)} ${severity}` : formatNumber(count);
  const renderCells = ({ severity, quantity }: NumberedDefect): Html | Html[] =>
    severity
      ? SEVERITIES.map(
          (column) => html`<p>${column === severity && formatCell(quantity, column)}</p>`,
        )
      : html`<b class="spanning warning">${quantity} unclassified</b>`;
  const totalRow = html`<div class="row">
    <b>Total</b>
    ${verdict.classResults.map(({ count, severity }) => html`<b>${formatCell(count, severity)}</b>`)}
    <p class="wide"></p>
  </div>`;
  const rows = defects.map((defect) => {
    const row = html`<div class="row">
      <p>${defect.number}. <bdi>${defect.description}</bdi></p>
      ${renderCells(defect)}
      <p class="wide">${formatSampleShare(defect)}</p>
    </div>`;
    return defect.number === defects.length
      ? html`<div class="unbreakable">${row}${totalRow}</div>`
      : row;
  });
  return renderSection(SECTION_TITLE, attachHeading(HEADER_ROW, rows));
}
