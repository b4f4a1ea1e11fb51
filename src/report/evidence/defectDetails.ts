import { isCountingDefects } from '../../domain/inspection/classPlans';
import { formatSeverity } from '../../domain/inspection/severity';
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
    <span class="${severity ?? 'warning'}">${formatSeverity(severity)}</span>
    <span>${formatCount(quantity, unit)}</span>
    ${classResult?.state === 'notInspected' && html`<span class="neutral">Not counted</span>`}
  </h3>`;
}

/** Returns no blocks without a note or a photo: they would only repeat the cover's table. */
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
