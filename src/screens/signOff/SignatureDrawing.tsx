import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getSignaturePath, SIGNATURE_SIZE, type Signature } from '../../domain/signOff/signOff';
import { radius, useTheme } from '../../theme';

export const SIGNATURE_PREVIEW_HEIGHT = 120;

interface SignatureDrawingProps {
  signature: Signature;
  /** Fixes the height. Without it, the drawing fills the width in the shape of `SIGNATURE_SIZE`. */
  height?: number;
}

/** Decorative: the control or group that holds it carries the accessible name. */
export function SignatureDrawing({ signature, height }: SignatureDrawingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        height === undefined ? styles.proportional : { height },
        { backgroundColor: colors.background },
      ]}
    >
      <View style={[styles.baseline, { backgroundColor: colors.border }]} />
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={getSignaturePath(signature)}
          fill="none"
          stroke={colors.text}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.button, overflow: 'hidden' },
  proportional: { width: '100%', aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height },
  baseline: { position: 'absolute', left: '6%', right: '6%', bottom: '20%', height: 1 },
});
