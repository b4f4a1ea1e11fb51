/** Body-text characters that fill the page's width in WebKit, the narrower of the two engines. */
export const PAGE_COLUMN_COUNT = 100;

export function splitParagraphs(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

/** Capitals and non-Latin scripts count wider, so that the estimate errs towards more lines. */
function estimateColumnCount(text: string): number {
  const capitalCount = text.match(/[A-Z]/g)?.length ?? 0;
  const wideCount = text.match(/[^\u0020-\u024f\u1e00-\u1eff]/g)?.length ?? 0;
  return text.length + capitalCount * 0.5 + wideCount;
}

/** Estimates how many lines `text` wraps to. The report runs no script that could measure it. */
export function estimateLineCount(text: string, columnCount = PAGE_COLUMN_COUNT): number {
  return splitParagraphs(text).reduce(
    (lineCount, paragraph) => lineCount + Math.ceil(estimateColumnCount(paragraph) / columnCount),
    0,
  );
}
