import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ClassAqlRows } from '../../components/plan/ClassAqlRows';
import { LevelControl } from '../../components/plan/LevelControl';
import { hasInspectedClass } from '../../domain/inspection/classPlans';
import type { Settings } from '../../domain/settings/settings';
import { useActions, useAppState } from '../../providers/AppStoreProvider';

export function DefaultPlanCard(): ReactElement {
  const { updateSettings } = useActions();
  const defaultPlan = useAppState((state) => state.settings.defaultPlan);
  const [isRefused, setIsRefused] = useState(false);

  function changePlan(changes: Partial<Settings['defaultPlan']>): void {
    const changedPlan = { ...defaultPlan, ...changes };
    const isValid = hasInspectedClass(changedPlan);
    setIsRefused(!isValid);
    if (isValid) void updateSettings({ defaultPlan: changedPlan });
  }

  return (
    <Card>
      <CardHeader title="Default sampling plan" caption="Applies to new inspections only." />
      <LevelControl value={defaultPlan.level} onChange={(level) => changePlan({ level })} />
      <ClassAqlRows
        aqls={defaultPlan}
        onChange={changePlan}
        error={isRefused ? 'Not changed: at least one class must be inspected' : undefined}
      />
    </Card>
  );
}
