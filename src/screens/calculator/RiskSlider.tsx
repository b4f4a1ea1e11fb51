import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { snapRate, type RiskCurve } from '../../domain/sampling/riskCurve';
import { getRiskSentenceParts } from '../../domain/sampling/riskText';
import { useServices } from '../../providers/ServicesProvider';
import { CHART_HEIGHT, getRateAtX, RiskChart } from './RiskChart';

/** The horizontal distance at which a touch drags the marker instead of scrolling the screen. */
const DRAG_THRESHOLD = 6;

interface RiskSliderProps {
  curve: RiskCurve;
  rate: number;
  onChange: (rate: number) => void;
}

/** The chart, with a marker that follows a drag, a tap or a screen reader's steps. */
export function RiskSlider({ curve, rate, onChange }: RiskSliderProps): ReactElement {
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);

  function moveMarker(targetRate: number): void {
    const snappedRate = snapRate(curve, targetRate);
    if (snappedRate === rate) return;
    haptics.playEffect('selection');
    onChange(snappedRate);
  }

  const handleTouch = ({ x }: { x: number }): void => moveMarker(getRateAtX(curve, width, x));
  const drag = Gesture.Pan()
    .withTestId('risk-marker-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(handleTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Defect rate of the lot"
        // The platforms take only integers, so the range counts marker steps.
        aria-valuemin={0}
        aria-valuemax={Math.round(curve.maxRate / curve.rateStep)}
        aria-valuenow={Math.round(rate / curve.rateStep)}
        aria-valuetext={getRiskSentenceParts(curve, rate).join('')}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          moveMarker(actionName === 'increment' ? rate + curve.rateStep : rate - curve.rateStep)
        }
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
        style={styles.slider}
      >
        {width > 0 && <RiskChart curve={curve} rate={rate} width={width} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { height: CHART_HEIGHT },
});
