import { html, type Html } from './html';
import { estimateLineCount, splitParagraphs } from './textMetrics';

const MAX_SHORT_TEXT_LINE_COUNT = 4;

/**
 * Binds `heading` to the first of `blocks`. WebKit ignores `break-after: avoid`, so a heading
 * stays with its content only inside one unbreakable box.
 */
export function attachHeading(heading: Html, blocks: readonly Html[]): Html[] {
  const [firstBlock = null, ...otherBlocks] = blocks;
  return [html`<div class="unbreakable">${heading}${firstBlock}</div>`, ...otherBlocks];
}

/** Returns no blocks for a section without content, so that it does not print. */
export function renderSection(title: string, blocks: readonly Html[]): Html[] {
  return blocks.length === 0 ? [] : attachHeading(html`<h2><span>${title}</span></h2>`, blocks);
}

/** Short text is never divided between pages. Longer text may be, rather than leave a large gap. */
export function isShortText(text: string): boolean {
  return estimateLineCount(text) <= MAX_SHORT_TEXT_LINE_COUNT;
}

/**
 * A long paragraph overlaps a spacer block before it. A heading attaches to the spacer, and so
 * keeps the paragraph's first lines on its page while the rest may continue on the next.
 */
export function renderParagraphs(text: string, className = ''): Html[] {
  return splitParagraphs(text).flatMap((paragraph) =>
    isShortText(paragraph)
      ? [html`<p class="paragraph unbreakable ${className}" dir="auto">${paragraph}</p>`]
      : [
          html`<div class="spacer unbreakable"></div>`,
          html`<p class="paragraph overlapping ${className}" dir="auto">${paragraph}</p>`,
        ],
  );
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}
