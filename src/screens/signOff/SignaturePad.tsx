import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardHeader } from '../../components/CardHeader';
import { Overlay } from '../../components/Overlay';
import type { RelativePoint } from '../../domain/geometry';
import { extendStroke, isSignatureFull, startStroke } from '../../domain/signOff/signatureEdits';
import { SIGNATURE_SIZE, type Signature } from '../../domain/signOff/signOff';
import { durations, radius, shadows, spacing, useTheme } from '../../theme';
import { SignatureDrawing } from './SignatureDrawing';

interface SignaturePadProps {
  title: string;
  signature: Signature;
  /** Called on Done. */
  onChange: (signature: Signature) => void;
  onClose: () => void;
}

/** An overlay, so that a stroke can neither scroll the form nor start the iOS back swipe. */
export function SignaturePad({
  title,
  signature,
  onChange,
  onClose,
}: SignaturePadProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [strokes, setStrokes] = useState(signature);
  const [size, setSize] = useState(SIGNATURE_SIZE);

  // Memoized, so that each point does not configure the native handler again.
  const draw = useMemo(() => {
    const toRelativePoint = ({ x, y }: { x: number; y: number }): RelativePoint => ({
      x: x / size.width,
      y: y / size.height,
    });

    return Gesture.Pan()
      .withTestId('signature-draw')
      .minDistance(0)
      .maxPointers(1)
      .runOnJS(true)
      .onBegin((event) => setStrokes((current) => startStroke(current, toRelativePoint(event))))
      .onUpdate((event) => setStrokes((current) => extendStroke(current, toRelativePoint(event))));
  }, [size]);

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(durations.short)}
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <View testID="signature-pad" style={[styles.panel, { backgroundColor: colors.surface }]}>
          <View style={styles.header}>
            <CardHeader
              title={title}
              action={{
                label: 'Clear',
                accessibilityLabel: 'Clear signature',
                onPress: () => setStrokes([]),
              }}
            />
          </View>
          <GestureDetector gesture={draw}>
            <View
              accessible
              role="img"
              aria-label="Signing area"
              collapsable={false}
              onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            >
              <SignatureDrawing signature={strokes} />
            </View>
          </GestureDetector>
          <AppText variant="caption" tone="secondary" isCentered>
            {isSignatureFull(strokes)
              ? 'No room for more. Clear it to start again.'
              : 'Sign with your finger'}
          </AppText>
          <View style={styles.buttons}>
            <Button label="Cancel" variant="outlined" onPress={onClose} style={styles.button} />
            <Button
              label="Done"
              size="secondary"
              onPress={() => {
                onChange(strokes);
                onClose();
              }}
              style={styles.button}
            />
          </View>
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
  panel: {
    width: '100%',
    maxWidth: 520,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
