import { HOLD_LABEL } from '../../domain/checks/checkSummary';
import { formatQuantities } from '../../domain/checks/checkText';
import type { EarlierInspection } from '../../domain/inspection/inspection';
import { VERDICT_LABELS } from '../../domain/inspection/verdict';
import { formatDate } from '../../domain/text/dates';
import { html, type Html } from '../html/html';
import { renderPhotoFrame } from '../html/photoFrame';
import type { ReportContent } from '../reportContent';

const MAX_LARGE_TITLE_LENGTH = 60;

export interface IdentificationField {
  label: string;
  value: string;
}

function formatEarlierInspection(earlierInspection: EarlierInspection): string {
  const { reportNumber, inspectionDate, outcome } = earlierInspection;
  const outcomeLabel = outcome === 'reject' ? VERDICT_LABELS.reject : HOLD_LABEL;
  return `${reportNumber}, ${formatDate(inspectionDate)} (${outcomeLabel})`;
}

/** Returns the fields that have a value. */
export function getIdentificationFields(content: ReportContent): IdentificationField[] {
  const { inspection, settings } = content;
  const { earlierInspection } = inspection;
  const inspectorName = inspection.signOff?.inspector.name ?? settings.inspectorName;
  const inspectorNames = [inspectorName, settings.company].filter((name) => name !== '');
  return [
    { label: 'Supplier', value: inspection.supplier },
    { label: 'Factory', value: inspection.factoryLocation },
    { label: 'Buyer', value: inspection.buyer },
    { label: 'Product / PO', value: inspection.reference },
    { label: 'Inspection date', value: formatDate(inspection.inspectionDate) },
    {
      label: 'Re-inspection of',
      value: earlierInspection ? formatEarlierInspection(earlierInspection) : '',
    },
    { label: 'Inspected by', value: inspectorNames.join(', ') },
    { label: 'Contact', value: settings.contact },
    { label: 'Quantity', value: inspection.checks.map(formatQuantities).join('') },
  ].filter(({ value }) => value !== '');
}

export function isLongTitle(title: string): boolean {
  return title.length > MAX_LARGE_TITLE_LENGTH;
}

export function renderTitle(title: string): Html {
  return html`<h1 class="${isLongTitle(title) && 'long'}"><bdi>${title}</bdi></h1>`;
}

export function renderField({ label, value }: IdentificationField): Html {
  return html`<div class="field">
    <p class="label">${label}</p>
    <p class="value"><bdi>${value}</bdi></p>
  </div>`;
}

/** Renders the title and the fields beside the cover photo. */
export function renderIdentification(content: ReportContent): Html {
  const { title, generalPhotos } = content.inspection;
  const [coverPhoto] = generalPhotos;
  return html`<div class="identification">
    <div class="fields">
      ${renderTitle(title)}${getIdentificationFields(content).map(renderField)}
    </div>
    ${
      coverPhoto && content.photoDataUris.has(coverPhoto.id)
        ? html`<div class="cover-photo">
            ${renderPhotoFrame(coverPhoto, content.photoDataUris)}
          </div>`
        : null
    }
  </div>`;
}
