import type { ReportExport } from '../domain/inspection/reportExport';
import { getVerdict } from '../domain/inspection/verdict';
import { renderCover } from './cover/cover';
import { getCoverLayout } from './cover/coverLayout';
import { renderEvidence } from './evidence/evidence';
import { html, type Html } from './html/html';
import { REPORT_STYLES } from './html/reportStyles';
import { formatFooterText, formatPageNumber, type ReportContent } from './reportContent';

/** A phone's web view can run out of memory on a larger document. */
const MAX_PART_LENGTH = 20_000_000;

/** iOS runs scripts while it prints, so nothing but inline styles and data images may load. */
function renderDocument(title: string, blocks: readonly Html[]): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        ${blocks}
      </body>
    </html>`.markup;
}

function splitIntoParts(blocks: readonly Html[], maxPartLength: number): Html[][] {
  const parts: Html[][] = [];
  let partLength = Infinity;
  for (const block of blocks) {
    if (partLength + block.markup.length > maxPartLength) {
      parts.push([]);
      partLength = 0;
    }
    parts.at(-1)?.push(block);
    partLength += block.markup.length;
  }
  return parts;
}

/** Returns the report as HTML documents to print in order: one, unless the report is very large. */
export function renderReportHtml(
  content: ReportContent,
  maxPartLength = MAX_PART_LENGTH,
): string[] {
  const verdict = getVerdict(content.inspection);
  const layout = getCoverLayout(content, verdict);
  // After a cover that runs over, a forced break could leave page 2 almost empty.
  const evidence = renderEvidence(content, verdict).map((block, index) =>
    index === 0 && layout === 'singlePage' ? html`<div class="new-page">${block}</div>` : block,
  );
  const blocks = [...renderCover(content, verdict, layout), ...evidence];
  return splitIntoParts(blocks, maxPartLength).map((part) =>
    renderDocument(content.inspection.reportNumber, part),
  );
}

/** Returns page 1 of `reportExport` for display on screen, with the footer that the PDF has. */
export function renderCoverHtml(
  source: Omit<ReportContent, 'revision'>,
  reportExport: ReportExport,
): string {
  const content = { ...source, revision: reportExport };
  const { reportNumber } = content.inspection;
  const verdict = getVerdict(content.inspection);
  return renderDocument(reportNumber, [
    ...renderCover(content, verdict, getCoverLayout(content, verdict)),
    html`<footer>
      <p>${formatFooterText(reportNumber, reportExport)}</p>
      <p>${formatPageNumber(1, reportExport.pageCount)}</p>
    </footer>`,
  ]);
}
