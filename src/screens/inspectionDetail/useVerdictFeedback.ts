import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict, VERDICT_LABELS } from '../../domain/inspection/verdict';
import { useServices } from '../../providers/ServicesProvider';

/** Speaks each change of verdict, and marks the change to Reject with a haptic. */
export function useVerdictFeedback(inspection: Inspection): void {
  const { haptics } = useServices();
  const { outcome, reason } = getVerdict(inspection);
  const previousOutcome = useRef(outcome);

  useEffect(() => {
    if (outcome === previousOutcome.current) return;
    previousOutcome.current = outcome;
    if (outcome === 'reject') haptics.playEffect('warning');
    AccessibilityInfo.announceForAccessibility(`Verdict: ${VERDICT_LABELS[outcome]}. ${reason}`);
  }, [outcome, reason, haptics]);
}
