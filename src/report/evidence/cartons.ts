import type { CartonSample } from '../../domain/cartons/cartonSample';
import { splitIntoChunks } from '../../domain/chunks';
import { formatCount, formatNumber } from '../../domain/text/numbers';
import { attachHeading } from '../html/blocks';
import { html, type Html } from '../html/html';

const CARTONS_PER_ROW = 12;

/** Counts as opened only the cartons with `isOpened` set. */
export function formatCartonSummary({ cartonCount, cartons }: CartonSample): string {
  const openedCount = cartons.filter(({ isOpened }) => isOpened).length;
  const share = `${formatNumber(cartons.length)} of ${formatCount(cartonCount, 'carton')}`;
  if (openedCount === cartons.length) return `${share} opened.`;
  if (openedCount === 0) return `${share} selected.`;
  return `${share} selected, ${formatNumber(openedCount)} opened.`;
}

export function renderCartons(cartonSample: CartonSample): Html[] {
  const { cartons } = cartonSample;
  const replacements = cartons.flatMap(({ number, replacedNumber }) =>
    replacedNumber === null ? [] : [`${number} instead of ${replacedNumber}`],
  );
  const summary = html`<p class="paragraph">
    ${formatCartonSummary(cartonSample)}
    ${
      replacements.length === 0
        ? 'The numbers were drawn at random.'
        : `The numbers were drawn at random, except these chosen by hand: ${replacements.join(', ')}.`
    }
  </p>`;
  const chips = cartons.map(({ number, isOpened }) =>
    isOpened
      ? html`<p class="chip carton marked">✓ ${number}</p>`
      : html`<p class="chip carton">${number}</p>`,
  );
  return attachHeading(
    summary,
    splitIntoChunks(chips, CARTONS_PER_ROW).map((row) => html`<div class="chips">${row}</div>`),
  );
}
