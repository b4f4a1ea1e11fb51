import { isCountingDefects } from '../../domain/inspection/classPlans';
import { SEVERITY_LABELS } from '../../domain/inspection/severity';
import { formatCount } from '../../domain/text/numbers';
import { renderParagraphs } from '../html/blocks';
import { html, type Html } from '../html/html';
import type { NumberedDefect } from '../numberedDefects';
import type { PhotoDataUris } from '../reportContent';
import { renderEntries } from './entries';

function hasEvidence({ notes, photos }: NumberedDefect): boolean {
  return notes !== '' || photos.length > 0;
}

function renderHeading(defect: NumberedDefect): Html {
  const { number, description, severity, quantity, classResult } = defect;
  const unit = classResult && isCountingDefects(classResult.aql) ? 'defect' : 'unit';
  return html`<h3>
    <span>${number}. <bdi>${description}</bdi></span>
    <span class="${severity ?? 'warning'}"
      >${severity ? SEVERITY_LABELS[severity] : 'Unclassified'}</span
    >
    <span>${formatCount(quantity, unit)}</span>
    ${classResult?.state === 'notInspected' && html`<span class="neutral">Not counted</span>`}
  </h3>`;
}

/** Returns no blocks if no defect has a note or a photo: the cover's table then says it all. */
export function renderDefectDetails(
  defects: readonly NumberedDefect[],
  photoLimit: number,
  photoDataUris: PhotoDataUris,
): Html[] {
  if (!defects.some(hasEvidence)) return [];
  const entries = defects.map((defect) => ({
    heading: renderHeading(defect),
    note: defect.notes,
    details: hasEvidence(defect) ? [] : renderParagraphs('No notes or photos.', 'neutral'),
    photos: defect.photos,
    photoLimit,
    labelPrefix: `${defect.number}.`,
  }));
  return renderEntries(entries, photoDataUris);
}
