import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '../../domain/geometry';
import { getAnnotationStrokes, type Annotation } from '../../domain/photo/annotation';

interface AnnotationOverlayProps {
  annotations: readonly Annotation[];
  photoSize: Size;
}

/** Fills its parent and is cropped as `PhotoImage` is, so that each mark stays on its spot. */
export function AnnotationOverlay({
  annotations,
  photoSize,
}: AnnotationOverlayProps): ReactElement | null {
  if (annotations.length === 0) return null;
  return (
    <Svg
      testID="annotation-overlay"
      width="100%"
      height="100%"
      viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {getAnnotationStrokes(annotations, photoSize).map(({ path, color, width }) => (
        <Path
          key={color}
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
