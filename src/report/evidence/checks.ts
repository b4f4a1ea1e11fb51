import {
  CHECK_RESULT_LABELS,
  type Check,
  type CheckResult,
  type Measurement,
} from '../../domain/checks/check';
import { formatQuantities } from '../../domain/checks/checkText';
import {
  formatMeasurementSpecification,
  isReadingWithinTolerance,
} from '../../domain/checks/measurement';
import { splitIntoChunks } from '../../domain/chunks';
import { formatCount } from '../../domain/text/numbers';
import { attachHeading, renderParagraphs } from '../html/blocks';
import { html, type Html } from '../html/html';
import type { PhotoDataUris } from '../reportContent';
import { renderEntries } from './entries';

const READINGS_PER_ROW = 6;

const RESULT_MARKS: Record<CheckResult, string> = { pass: '✓ ', fail: '✕ ', notApplicable: '' };

function isCheckUsed(check: Check): boolean {
  const { result, note, photos, measurement } = check;
  const hasText = note !== '' || formatQuantities(check) !== '';
  return result !== null || hasText || photos.length > 0 || measurement !== null;
}

function renderMeasurement(measurement: Measurement): Html[] {
  const { readings } = measurement;
  const isFailing = (reading: string): boolean => !isReadingWithinTolerance(reading, measurement);
  const failingCount = readings.filter(isFailing).length;
  const outcome =
    failingCount > 0 ? `${failingCount} outside tolerance (✕)` : 'none outside tolerance';
  const summary = html`<p class="paragraph">
    Specification: <bdi>${formatMeasurementSpecification(measurement)}</bdi>.
    ${readings.length > 0 ? `${formatCount(readings.length, 'reading')}, ${outcome}.` : 'No readings.'}
  </p>`;
  const chips = readings.map((reading) =>
    isFailing(reading)
      ? html`<p class="chip reading marked fail">✕ ${reading}</p>`
      : html`<p class="chip reading">${reading}</p>`,
  );
  const rows = splitIntoChunks(chips, READINGS_PER_ROW);
  return attachHeading(
    summary,
    rows.map((row) => html`<div class="chips">${row}</div>`),
  );
}

function renderHeading({ name, result }: Check, label: string): Html {
  const resultText = result ? RESULT_MARKS[result] + CHECK_RESULT_LABELS[result] : 'Not checked';
  const tone = result === 'pass' || result === 'fail' ? result : 'neutral';
  return html`<h3>
    <span>${label}. <bdi>${name}</bdi></span
    ><span class="${tone}">${resultText}</span>
  </h3>`;
}

/** Once any check is used, lists all of them, so that the buyer sees what was not checked. */
export function renderChecks(
  checks: readonly Check[],
  photoLimit: number,
  photoDataUris: PhotoDataUris,
): Html[] {
  if (!checks.some(isCheckUsed)) return [];
  const entries = checks.map((check, index) => ({
    heading: renderHeading(check, `C${index + 1}`),
    note: check.note,
    details: [
      ...renderParagraphs(formatQuantities(check)),
      ...(check.measurement ? renderMeasurement(check.measurement) : []),
    ],
    photos: check.photos,
    photoLimit,
    labelPrefix: `C${index + 1}.`,
  }));
  return renderEntries(entries, photoDataUris);
}
