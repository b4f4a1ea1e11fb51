import {
  formatFailedChecks,
  getCheckSummary,
  HOLD_LABEL,
  isOnHold,
} from '../../domain/checks/checkSummary';
import type { Inspection } from '../../domain/inspection/inspection';
import { VERDICT_LABELS, type Verdict } from '../../domain/inspection/verdict';
import { html, type Html } from '../html/html';

/** A longer list of failed checks is cut short, so that it cannot push the verdict off page 1. */
const MAX_FAILED_NAMES_LENGTH = 220;

export interface Panel {
  tone: 'accept' | 'reject' | 'pending' | 'warning' | 'neutral';
  label: string;
  headline: string;
  isFinalVerdict: boolean;
  detail: string;
}

function getVerdictPanel({ status }: Inspection, { outcome, reason }: Verdict): Panel {
  const label = 'AQL verdict';
  if (status === 'completed') {
    const headline = VERDICT_LABELS[outcome].toUpperCase();
    return { tone: outcome, label, headline, isFinalVerdict: true, detail: `${reason}.` };
  }
  return {
    tone: outcome,
    label,
    headline: 'DRAFT – verdict pending',
    isFinalVerdict: false,
    detail: outcome === 'reject' ? `Reject number already reached: ${reason}.` : `${reason}.`,
  };
}

function formatFailures(failedNames: readonly string[]): string {
  const characters = Array.from(formatFailedChecks(failedNames));
  return characters.length > MAX_FAILED_NAMES_LENGTH
    ? `${characters.slice(0, MAX_FAILED_NAMES_LENGTH).join('')}… (see Checks).`
    : characters.join('');
}

function getChecksPanel({ checks }: Inspection, { outcome }: Verdict): Panel | null {
  const { failedNames, passedCount, notApplicableCount, uncheckedCount } = getCheckSummary(checks);
  if (uncheckedCount === checks.length) return null;

  const panel = { label: 'Other checks', isFinalVerdict: false };
  const notApplicable = notApplicableCount > 0 ? `, ${notApplicableCount} not applicable` : '';
  const otherCounts = `${uncheckedCount} not checked${notApplicable}`;
  if (failedNames.length === 0) {
    const isEveryCheckPassed = passedCount > 0 && uncheckedCount === 0;
    return {
      ...panel,
      tone: isEveryCheckPassed ? 'accept' : 'neutral',
      headline: isEveryCheckPassed ? 'All passed' : 'None failed',
      detail: `${passedCount} passed, 0 failed, ${otherCounts}.`,
    };
  }
  return {
    ...panel,
    tone: 'warning',
    headline: isOnHold(outcome, checks) ? HOLD_LABEL : `${failedNames.length} failed`,
    detail: `${formatFailures(failedNames)} ${passedCount} passed, ${otherCounts}.`,
  };
}

export function getVerdictPanels(inspection: Inspection, verdict: Verdict): Panel[] {
  return [getVerdictPanel(inspection, verdict), getChecksPanel(inspection, verdict)].filter(
    (panel) => panel !== null,
  );
}

function renderPanel({ tone, label, headline, isFinalVerdict, detail }: Panel): Html {
  return html`<div class="panel ${tone}">
    <p><b>${label}</b></p>
    <p class="headline ${isFinalVerdict && 'verdict'}">${headline}</p>
    <p class="detail">${detail}</p>
  </div>`;
}

export function renderVerdictPanels(inspection: Inspection, verdict: Verdict): Html {
  return html`<div class="panels">${getVerdictPanels(inspection, verdict).map(renderPanel)}</div>
    ${verdict.warnings.map((warning) => html`<p class="alert warning">${warning}</p>`)}`;
}
