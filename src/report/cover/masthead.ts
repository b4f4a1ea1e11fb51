import { getReplacedRevisions } from '../../domain/inspection/reportExport';
import { VERDICT_LABELS } from '../../domain/inspection/verdict';
import type { Logo } from '../../domain/settings/settings';
import { html, type Html } from '../html/html';
import type { ReportContent } from '../reportContent';

const MAX_LOGO_SIZE = { width: 130, height: 40 };

const LOTMARK_LOGO = html`<svg width="30" height="30" viewBox="0 0 30 30">
  <rect width="30" height="30" rx="7" fill="#0958d9" />
  <rect x="6" y="6" width="8" height="8" rx="2" fill="#84acec" />
  <rect x="6" y="16" width="8" height="8" rx="2" fill="#84acec" />
  <rect x="16" y="16" width="8" height="8" rx="2" fill="#84acec" />
  <path class="strokes" d="M16.5 10l2.8 2.8L24.5 7" stroke="#ffffff" stroke-width="2.6" />
</svg>`;

function renderLogo(logo: Logo | null): Html {
  if (!logo) return LOTMARK_LOGO;
  const scale = Math.min(MAX_LOGO_SIZE.width / logo.width, MAX_LOGO_SIZE.height / logo.height);
  const [width, height] = [Math.ceil(logo.width * scale), Math.ceil(logo.height * scale)];
  return html`<img width="${width}" height="${height}" alt="" src="${logo.dataUri}" />`;
}

function formatRevision({ inspection, revision }: ReportContent): string {
  const replacedRevisions = getReplacedRevisions(inspection.exports, revision)
    .map((replaced) => `revision ${replaced.revision} (${VERDICT_LABELS[replaced.verdict]})`)
    .join(' and ');
  return `Revision ${revision.revision}${replacedRevisions && `, replaces ${replacedRevisions}`}`;
}

export function renderMasthead(content: ReportContent): Html {
  return html`<div class="masthead">
    ${renderLogo(content.settings.logo)}
    <p class="name">Pre-shipment inspection report</p>
    <p class="number"><b>${content.inspection.reportNumber}</b><br />${formatRevision(content)}</p>
  </div>`;
}
