import {
  formatClassAql,
  getClassPlans,
  getCountingNotes,
  getTotalSampleSize,
} from '../../domain/inspection/classPlans';
import type { Inspection } from '../../domain/inspection/inspection';
import { SEVERITY_LABELS } from '../../domain/inspection/severity';
import type { ClassResult, Verdict } from '../../domain/inspection/verdict';
import { formatLevel } from '../../domain/sampling/parameters';
import { formatNumber } from '../../domain/text/numbers';
import { formatCartonSummary } from '../evidence/cartons';
import { renderNote, renderSection } from '../html/blocks';
import { html, type Html } from '../html/html';

const CLASS_STATES: Record<ClassResult['state'], { tone: string; label: string }> = {
  withinLimit: { tone: 'accept', label: '✓ Within limit' },
  inGap: { tone: 'warning', label: '✓ Above Ac, below Re' },
  overLimit: { tone: 'reject', label: '✕ Over limit' },
  notInspected: { tone: 'neutral', label: 'Not counted' },
};

function getClassNotes(
  { severity, plan, exceedsSampleSize }: ClassResult,
  lotSize: number,
): string[] {
  if (!plan) return [];
  const notes = [
    plan.redirected && `the table's arrow leads from ${plan.codeLetter} to plan ${plan.planLetter}`,
    plan.fullInspection && `100% inspection of all ${formatNumber(lotSize)} units`,
    exceedsSampleSize && 'more units were counted than the sample holds',
  ].filter((note) => note !== false);
  return notes.length === 0 ? [] : [`${SEVERITY_LABELS[severity]}: ${notes.join('; ')}.`];
}

/** Returns the paragraphs under the table: the plan's source, arrows and differing sample sizes. */
export function getPlanNotes(inspection: Inspection, verdict: Verdict): string[] {
  const { inspectionType, lotSize, level, codeLetter, cartonSample } = inspection;
  const source = [
    `ANSI/ASQ Z1.4, single sampling, ${inspectionType} inspection.`,
    `Lot ${formatNumber(lotSize)}, level ${formatLevel(level)}, code letter ${codeLetter}.`,
    ...(cartonSample ? [formatCartonSummary(cartonSample)] : []),
  ];
  const classNotes = verdict.classResults.flatMap((result) => getClassNotes(result, lotSize));
  const countingNotes = getCountingNotes(inspection).map((note) => `${note}.`);
  if (countingNotes.length > 0) {
    const totalSampleSize = getTotalSampleSize(getClassPlans(inspection));
    countingNotes.unshift(`Pull ${formatNumber(totalSampleSize)} units.`);
  }
  return [source, classNotes, countingNotes]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '));
}

function renderClassRow({ severity, aql, plan, count, state }: ClassResult): Html {
  const { tone, label } = CLASS_STATES[state];
  return html`<div class="row">
    <b class="${severity}">${SEVERITY_LABELS[severity]}</b>
    <p class="wide">${formatClassAql(aql)}</p>
    <p class="wide">${plan ? formatNumber(plan.sampleSize) : '–'}</p>
    <p class="narrow">${plan?.ac ?? '–'}</p>
    <p class="narrow">${plan?.re ?? '–'}</p>
    <b>${formatNumber(count)}</b>
    <b class="result ${tone}">${label}</b>
  </div>`;
}

export function renderPlanTable(inspection: Inspection, verdict: Verdict): Html[] {
  return renderSection('Sampling plan and counts', [
    html`<div class="row header">
        <p>Class</p>
        <p class="wide">AQL</p>
        <p class="wide">Sample n</p>
        <p class="narrow">Ac</p>
        <p class="narrow">Re</p>
        <p>Found</p>
        <p class="result">Result</p>
      </div>
      ${verdict.classResults.map(renderClassRow)}${getPlanNotes(inspection, verdict).map(renderNote)}`,
  ]);
}
