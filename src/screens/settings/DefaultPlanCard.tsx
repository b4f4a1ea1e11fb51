import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ClassAqlRows } from '../../components/plan/ClassAqlRows';
import { LevelControl } from '../../components/plan/LevelControl';
import { hasInspectedClass, NO_INSPECTED_CLASS_MESSAGE } from '../../domain/inspection/classPlans';
import type { Settings } from '../../domain/settings/settings';
import { useActions, useAppState } from '../../providers/AppStoreProvider';
import { CardHeading } from './CardHeading';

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
      <CardHeading
        title="Default sampling plan"
        caption="New inspections start with this. Saved ones keep their own."
      />
      <LevelControl value={defaultPlan.level} onChange={(level) => changePlan({ level })} />
      <ClassAqlRows
        aqls={defaultPlan}
        onChange={changePlan}
        error={isRefused ? NO_INSPECTED_CLASS_MESSAGE : undefined}
      />
    </Card>
  );
}
