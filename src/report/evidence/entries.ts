import { attachHeading, isShortText, renderParagraphs } from '../html/blocks';
import { html, type Html } from '../html/html';
import type { PhotoDataUris } from '../reportContent';
import { renderFigures, renderPhotoRows, type PhotoGroup } from './photoRows';

/** A defect or a check. */
export interface Entry extends PhotoGroup {
  heading: Html;
  note: string;
  /** Blocks between the note and the photos. */
  details: Html[];
}

function isHalfWidth(entry: Entry): boolean {
  const printedPhotoCount = Math.min(entry.photos.length, entry.photoLimit);
  return printedPhotoCount === 1 && entry.details.length === 0 && isShortText(entry.note);
}

/** Puts neighbouring entries of one photo each into one row, where each would leave half empty. */
function groupIntoRows(entries: readonly Entry[]): Entry[][] {
  const rows: Entry[][] = [];
  for (const entry of entries) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && [...lastRow, entry].every(isHalfWidth)) lastRow.push(entry);
    else rows.push([entry]);
  }
  return rows;
}

function renderEntry(entry: Entry, photoDataUris: PhotoDataUris): Html[] {
  const paragraphs = renderParagraphs(entry.note);
  const blocks = [...entry.details, ...renderPhotoRows(entry, photoDataUris)];
  return isShortText(entry.note)
    ? attachHeading(html`${entry.heading}${paragraphs}`, blocks)
    : attachHeading(entry.heading, [...paragraphs, ...blocks]);
}

function renderEntryPair(entries: readonly Entry[], photoDataUris: PhotoDataUris): Html {
  return html`<div class="unbreakable">
    <div class="columns">
      ${entries.map(({ heading, note }) => html`<div>${heading}${renderParagraphs(note)}</div>`)}
    </div>
    <div class="columns">${entries.map((entry) => renderFigures(entry, photoDataUris))}</div>
  </div>`;
}

export function renderEntries(entries: readonly Entry[], photoDataUris: PhotoDataUris): Html[] {
  return groupIntoRows(entries).flatMap((row) =>
    row.length === 2
      ? renderEntryPair(row, photoDataUris)
      : row.flatMap((entry) => renderEntry(entry, photoDataUris)),
  );
}
