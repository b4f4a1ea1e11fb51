import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { BottomBarButton } from '../../components/BottomBarButton';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { getRiskCurve } from '../../domain/sampling/riskCurve';
import { getSamplingPlan, type SamplingInputs } from '../../domain/sampling/samplingPlan';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useActions } from '../../providers/AppStoreProvider';
import { CalculatorInputsCard } from './CalculatorInputsCard';
import { NoPlanCard } from './NoPlanCard';
import { PlanCard } from './PlanCard';
import { RiskCard } from './RiskCard';
import { useSamplingInputs } from './useSamplingInputs';

function PlanResults({ inputs }: { inputs: SamplingInputs }): ReactElement {
  const navigation = useNavigation();
  const plan = getSamplingPlan(inputs);
  const curve = getRiskCurve(plan, inputs.aql);
  return (
    <>
      <PlanCard inputs={inputs} plan={plan} />
      {/* The key returns the marker to its start when the curve changes. */}
      {curve && <RiskCard key={`${plan.sampleSize} ${plan.re} ${inputs.aql}`} curve={curve} />}
      <Card isFlush>
        <ListRow
          title="Show in the table"
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('SamplingTable', inputs);
          }}
        />
      </Card>
    </>
  );
}

export function CalculatorScreen(): ReactElement {
  const inputs = useSamplingInputs();
  const actions = useActions();
  const { openEditor } = useOpenEditor();
  const lotSizeRef = useRef<TextInput>(null);
  const [isLotSizeRequired, setIsLotSizeRequired] = useState(false);

  function startInspection(): void {
    setIsLotSizeRequired(!inputs);
    if (inputs) {
      Keyboard.dismiss();
      openEditor(() => actions.openCalculatorPlanEditor());
    } else {
      lotSizeRef.current?.focus();
    }
  }

  return (
    <ScrollScreen
      actions={
        <BottomBarButton label="Start inspection with this plan" onPress={startInspection} />
      }
    >
      <CalculatorInputsCard lotSizeRef={lotSizeRef} isLotSizeRequired={isLotSizeRequired} />
      {inputs ? <PlanResults inputs={inputs} /> : <NoPlanCard />}
    </ScrollScreen>
  );
}
