import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InspectionRow } from '../../components/InspectionRow';
import { Notice } from '../../components/Notice';
import { getSwitchingAdvice, type SwitchingAdvice } from '../../domain/sampling/switchingAdvice';
import { useAppState } from '../../providers/AppStoreProvider';
import type { Tone } from '../../theme';
import type { InspectionFormApi } from './formTypes';
import { SWITCHING_TEXTS } from './switchingText';

function getTone({ rule }: SwitchingAdvice): Tone {
  if (rule === 'discontinue') return 'critical';
  return rule === 'normalToReduced' || rule === 'tightenedToNormal' ? 'primary' : 'warning';
}

export function SwitchingAdviceCard({ form }: { form: InspectionFormApi }): ReactElement | null {
  const [supplier, inspectionDate, inspectionType] = useWatch({
    control: form.control,
    name: ['supplier', 'inspectionDate', 'inspectionType'],
  });
  // A partly loaded history could meet the wrong rule.
  const inspections = useAppState((state) =>
    state.loadStatus === 'complete' ? state.inspections : null,
  );
  const advice = useMemo(
    () => inspections && getSwitchingAdvice(inspections, { supplier, inspectionDate }),
    [inspections, supplier, inspectionDate],
  );
  if (!advice) return null;

  const { title, reason } = SWITCHING_TEXTS[advice.rule];
  const isApplied = inspectionType === advice.inspectionType;
  return (
    <Card>
      <Notice tone={getTone(advice)} icon="swap-vertical" title={title} message={reason} isAlert />
      {advice.lots.map(({ inspection, result }) => (
        <InspectionRow
          key={inspection.id}
          inspection={inspection}
          detail="reference"
          outcome={result === 'rejected' ? 'reject' : 'accept'}
        />
      ))}
      <AppText variant="caption" tone="secondary">
        This Z1.4 rule is meant for a series of lots of the same product.
      </AppText>
      {isApplied ? (
        <Notice
          tone="accept"
          icon="checkmark-circle"
          message={`This inspection is set to ${inspectionType}.`}
          isAlert
        />
      ) : (
        <Button
          variant="tinted"
          label={`Use ${advice.inspectionType} inspection`}
          onPress={() => form.setValue('inspectionType', advice.inspectionType)}
        />
      )}
    </Card>
  );
}
