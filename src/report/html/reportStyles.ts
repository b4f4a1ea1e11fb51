import { PAGE_MARGIN } from '../pageFormat';
import { html } from './html';

// Widths are percentages and no box has the page's height, because a page measures 1,052 CSS px in
// WebKit and 1,123 in Chromium. Rows are flex boxes because WebKit splits table rows across pages.
// Spacing is padding because engines differ on margins at a page break.
// prettier-ignore
export const REPORT_STYLES = html`<style>
  @page { margin: ${PAGE_MARGIN}pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html {
    background: #ffffff;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
    -webkit-text-size-adjust: none; text-size-adjust: none;
  }
  body {
    padding: 0 1px; color: #1f1f1f; font: 12px/17px -apple-system, Roboto, sans-serif;
    overflow-wrap: anywhere; word-wrap: break-word;
  }
  .unbreakable, .row, .columns, .field, .panels, .chips { break-inside: avoid; }
  /* WebKit would move only the inner box to the next page, and strand the heading. */
  .unbreakable * { break-inside: auto !important; }
  .spacer { height: 64px; }
  .overlapping:not(:first-child) { margin-top: -64px; }
  .new-page { break-before: page; }

  .critical, .reject, .fail { color: #cf1322; }
  .major { color: #ad4e00; }
  .minor { color: #3d5a80; }
  .warning { color: #874d00; }
  .accept, .pass { color: #237804; }
  .pending { color: #0958d9; }
  .neutral { color: #595959; }

  .masthead {
    display: flex; align-items: center; gap: 10px;
    padding-bottom: 10px; border-bottom: 2px solid #0958d9;
  }
  .masthead svg, .masthead img { flex: none; }
  .masthead .name { flex: none; font-size: 15px; font-weight: 700; }
  .masthead .number { flex: 1; text-align: right; }
  h1 { padding: 16px 0 8px; font-size: 24px; line-height: 29px; letter-spacing: -0.3px; }
  h1.long { font-size: 16px; line-height: 21px; letter-spacing: 0; }
  .identification { display: flex; align-items: flex-start; gap: 16px; }
  .identification .fields { flex: 1; min-width: 0; }
  .identification .cover-photo { flex: none; width: 34%; padding-top: 18px; }
  .cover-photo .frame { border-radius: 8px; overflow: hidden; }
  .field { display: flex; padding: 2px 0; }
  .field .label { flex: none; width: 108px; color: #595959; }
  .field .value { flex: 1; min-width: 0; }

  .panels { display: flex; gap: 10px; padding-top: 14px; }
  .panel { flex: 1; min-width: 0; padding: 11px 16px; border: 2px solid; border-radius: 9px; }
  .panel.accept { background: #f0fae6; }
  .panel.reject { background: #fff1f0; }
  .panel.warning { background: #fffbe6; }
  .panel.pending { background: #e6f4ff; }
  .panel.neutral { background: #fafafa; }
  .panel .headline { padding: 6px 0; font-size: 23px; line-height: 29px; font-weight: 700; }
  .panel .headline.verdict { padding: 0; font-size: 38px; line-height: 41px; }
  .panel .detail { color: #1f1f1f; }
  .alert { margin-top: 8px; padding: 2px 10px; border-left: 4px solid; font-weight: 700; }

  h2 { padding-top: 16px; font-size: 11px; letter-spacing: 0.6px; text-transform: uppercase; }
  h2 span { display: block; padding: 5px 10px; background: #f0f0f0; }
  .new-page h2 { padding-top: 0; }
  .paragraph { padding-top: 5px; }
  .paragraph.inset { padding: 6px 10px 0; }
  .note { padding: 5px 10px 0; color: #595959; font-size: 10.5px; line-height: 15px; }

  .row { display: flex; padding: 5px 10px; border-bottom: 1px solid #e3e3e3; }
  .row > * { flex: none; width: 12%; text-align: right; font-variant-numeric: tabular-nums; }
  .row > * + * { padding-left: 6px; }
  .row > :first-child { flex: 1; min-width: 0; text-align: left; font-variant-numeric: normal; }
  .row > .narrow { width: 9%; }
  .row > .wide { width: 15%; }
  .row > .result { width: 23%; }
  .row > .spanning { width: 36%; }
  .row.header { padding-top: 7px; color: #595959; font-size: 11px; }

  h3 {
    display: flex; gap: 10px; padding: 12px 0 3px; border-bottom: 1px solid #d9d9d9;
    font-size: 14px; line-height: 19px;
  }
  h3 > * { flex: none; }
  h3 > :first-child { flex: 1; min-width: 0; }
  .columns { display: flex; justify-content: space-between; }
  .columns > * { width: 49%; }
  figure { padding-top: 5px; }
  figcaption { padding-top: 2px; color: #595959; font-size: 10px; line-height: 14px; }
  figcaption .caption { color: #1f1f1f; font-size: 12px; line-height: 17px; }
  .frame { position: relative; padding-top: 75%; background: #f5f5f5; }
  .frame > * { position: absolute; }
  .frame.missing { outline: 1px dashed #8c8c8c; outline-offset: -1px; }
  .frame.missing p { top: 44%; width: 100%; color: #595959; text-align: center; }
  .strokes { fill: none; stroke-linecap: round; stroke-linejoin: round; }

  .chips { display: flex; gap: 0.5%; padding-top: 5px; }
  .chip { padding: 2px; border: 1px solid #bfbfbf; border-radius: 5px; text-align: center; }
  .chip.carton { width: 7.87%; font-size: 11px; }
  .chip.reading { width: 16.25%; }
  .chip.marked { border-color: currentColor; font-weight: 700; }

  .signers { display: flex; justify-content: space-between; padding: 8px 10px 0; }
  .signer { width: 46%; }
  .signer .signature { display: block; width: 100%; height: 110px; border-bottom: 1px solid; }
  .signer svg.signature { stroke: #1f1f1f; stroke-width: 4; }
  .signer p.signature { padding-top: 86px; color: #595959; }
  .signer .name { min-height: 21px; padding-top: 4px; font-weight: 700; }

  @media screen {
    html { overflow: hidden; }
    body { padding: ${PAGE_MARGIN}pt; }
    footer {
      position: fixed; right: 0; bottom: 0; left: 0; display: flex; justify-content: space-between;
      height: ${PAGE_MARGIN}pt; padding: 4pt ${PAGE_MARGIN}pt 0;
      background: #ffffff; color: #595959; font-size: 7.5pt;
    }
  }
</style>`;
