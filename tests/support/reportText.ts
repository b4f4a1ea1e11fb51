import type { Inspection } from '../../src/domain/inspection/inspection';
import type { ReportContent } from '../../src/report/reportContent';
import { renderReportHtml } from '../../src/report/reportHtml';
import { buildInspection } from '../builders/inspectionBuilders';
import { buildReportContent } from '../builders/reportBuilders';

/** Returns the body's text with single spaces. Character references stay encoded. */
export function getHtmlText(markup: string): string {
  return markup
    .slice(markup.indexOf('<body>'))
    .replace(/<\/?bdi>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

export function renderReportMarkup(
  overrides: Partial<Inspection>,
  content: Partial<ReportContent> = {},
) {
  return renderReportHtml(buildReportContent(buildInspection(overrides), content)).join('');
}

export function renderReportText(
  overrides: Partial<Inspection>,
  content: Partial<ReportContent> = {},
) {
  return getHtmlText(renderReportMarkup(overrides, content));
}
