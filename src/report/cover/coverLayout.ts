import type { Verdict } from '../../domain/inspection/verdict';
import { estimateLineCount, PAGE_COLUMN_COUNT, splitParagraphs } from '../html/textMetrics';
import { PAGE_MARGIN, PAGE_SIZES } from '../pageFormat';
import type { ReportContent } from '../reportContent';
import { getIdentificationFields, isLongTitle } from './identification';
import { getPlanNotes } from './planTable';
import { getVerdictPanels } from './verdictPanels';

/**
 * - 'singlePage': everything fits on page 1.
 * - 'longDefectTable': the remarks precede the defect table, which may continue on page 2.
 * - 'longText': the identification also follows the verdict, the plan and the remarks.
 */
export type CoverLayout = 'singlePage' | 'longDefectTable' | 'longText';

// Heights are CSS px, taken from REPORT_STYLES, on WebKit's page, which is the smaller one.
const WEBKIT_PIXELS_PER_POINT = 1.25;
const LINE_HEIGHT = 17;
const MASTHEAD_HEIGHT = 52;
const COVER_PHOTO_HEIGHT = 185;
const SECTION_HEADING_HEIGHT = 43;
const ROW_SPACING = 11;
const ROW_HEIGHT = LINE_HEIGHT + ROW_SPACING;
/** Longer remarks may continue on page 2, rather than displace an identification that fits. */
const MAX_RESERVED_REMARKS_HEIGHT = 200;

function sumHeights<Item>(items: readonly Item[], getHeight: (item: Item) => number): number {
  return items.reduce((total, item) => total + getHeight(item), 0);
}

function estimateTextHeight(text: string, columnCount = PAGE_COLUMN_COUNT): number {
  return estimateLineCount(text, columnCount) * LINE_HEIGHT;
}

function estimateIdentificationHeight(content: ReportContent): number {
  const { title, generalPhotos } = content.inspection;
  const hasCoverPhoto = generalPhotos.length > 0;
  const columnCount = hasCoverPhoto ? 64 : PAGE_COLUMN_COUNT;
  const titleHeight = isLongTitle(title)
    ? estimateLineCount(title, columnCount * 0.7) * 21
    : estimateLineCount(title, columnCount * 0.48) * 29;
  const fieldsHeight = sumHeights(
    getIdentificationFields(content),
    ({ value }) => estimateTextHeight(value, columnCount - 16) + 4,
  );
  return Math.max(24 + titleHeight + fieldsHeight, hasCoverPhoto ? COVER_PHOTO_HEIGHT : 0);
}

function estimateVerdictHeight({ inspection }: ReportContent, verdict: Verdict): number {
  const panels = getVerdictPanels(inspection, verdict);
  const detailHeights = panels.map(({ detail }) => estimateTextHeight(detail, 92 / panels.length));
  const warningsHeight = sumHeights(verdict.warnings, (text) => estimateTextHeight(text) + 12);
  return 98 + Math.max(...detailHeights) + warningsHeight;
}

function estimatePlanHeight({ inspection }: ReportContent, verdict: Verdict): number {
  const notes = getPlanNotes(inspection, verdict);
  const notesHeight = sumHeights(notes, (note) => estimateTextHeight(note, 120) + 5);
  return SECTION_HEADING_HEIGHT + 4 * ROW_HEIGHT + notesHeight;
}

function estimateRemarksHeight({ inspection: { remarks } }: ReportContent): number {
  const textHeight = sumHeights(splitParagraphs(remarks), (text) => estimateTextHeight(text) + 6);
  return textHeight === 0 ? 0 : SECTION_HEADING_HEIGHT + textHeight;
}

function estimateDefectTableHeight({ inspection: { defects } }: ReportContent): number {
  const rowsHeight = sumHeights(
    defects,
    ({ description }) => estimateTextHeight(description, 44) + ROW_SPACING,
  );
  return SECTION_HEADING_HEIGHT + 2 * ROW_HEIGHT + rowsHeight;
}

/** Chooses the order of the cover's sections so that the verdict and remarks are on page 1. */
export function getCoverLayout(content: ReportContent, verdict: Verdict): CoverLayout {
  const { height } = PAGE_SIZES[content.settings.paperSize];
  const pageHeight = (height - 2 * PAGE_MARGIN) * WEBKIT_PIXELS_PER_POINT;
  const remainingHeight =
    pageHeight -
    MASTHEAD_HEIGHT -
    estimateIdentificationHeight(content) -
    estimateVerdictHeight(content, verdict) -
    estimatePlanHeight(content, verdict);
  const remarksHeight = estimateRemarksHeight(content);
  if (remainingHeight < Math.min(remarksHeight, MAX_RESERVED_REMARKS_HEIGHT)) return 'longText';
  const isSinglePage = remainingHeight >= remarksHeight + estimateDefectTableHeight(content);
  return isSinglePage ? 'singlePage' : 'longDefectTable';
}
