import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import type { RiskCurve } from '../../domain/sampling/riskCurve';
import { formatRate, getRiskSentenceParts } from '../../domain/sampling/riskText';
import { spacing } from '../../theme';
import { RiskSlider } from './RiskSlider';

export function RiskCard({ curve }: { curve: RiskCurve }): ReactElement {
  const [rate, setRate] = useState(curve.initialRate);
  const unit = curve.model.distribution === 'binomial' ? '% defective' : ' per 100 units';
  const riskPoints = {
    'Passes 95% of the time': curve.producerRiskRate,
    'Passes 10% of the time': curve.consumerRiskRate,
  };
  return (
    <Card style={styles.card}>
      <AppText>
        {getRiskSentenceParts(curve, rate).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <AppText key={index} weight="bold">
              {part}
            </AppText>
          ),
        )}
      </AppText>
      <RiskSlider curve={curve} rate={rate} onChange={setRate} />
      <Divider />
      {Object.entries(riskPoints).map(([label, pointRate]) => (
        <View key={label} accessible style={styles.riskPoint}>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          <AppText variant="label">{`${formatRate(pointRate)}${unit}`}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  riskPoint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
