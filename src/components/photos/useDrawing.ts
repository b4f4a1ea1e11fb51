import { useState } from 'react';
import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Annotation } from '../../domain/photo/annotation';
import {
  createDraggedAnnotation,
  createTappedAnnotation,
} from '../../domain/photo/annotationInput';
import { getPhotoPoint, type Point, type Viewport, type Zoom } from './viewport';

export type DrawingTool = Annotation['kind'];

interface Options {
  /** Null disables both gestures. */
  tool: DrawingTool | null;
  viewport: Viewport;
  zoom: SharedValue<Zoom>;
  onDraw: (annotation: Annotation) => void;
}

interface Drawing {
  /** The mark under the finger. */
  preview: Annotation | null;
  drag: PanGesture;
  tap: TapGesture;
}

export function useDrawing({ tool, viewport, zoom, onDraw }: Options): Drawing {
  const [preview, setPreview] = useState<Annotation | null>(null);
  // An event's translation omits the distance that the finger moved before the drag activated.
  const dragStart = useSharedValue<Point>({ x: 0, y: 0 });
  const toPhotoPoint = (point: Point): Point => getPhotoPoint(point, zoom.get(), viewport);
  const getDraggedAnnotation = (point: Point): Annotation | null =>
    tool && createDraggedAnnotation(tool, dragStart.get(), toPhotoPoint(point));

  const drag = Gesture.Pan()
    .withTestId('annotation-drag')
    .enabled(tool !== null)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin((event) => dragStart.set(toPhotoPoint(event)))
    .onUpdate((event) => setPreview(getDraggedAnnotation(event)))
    .onEnd((event, isCompleted) => {
      const annotation = getDraggedAnnotation(event);
      if (isCompleted && annotation) onDraw(annotation);
    })
    .onFinalize(() => setPreview(null));

  const tap = Gesture.Tap()
    .withTestId('annotation-tap')
    .enabled(tool !== null)
    .runOnJS(true)
    .onStart((event) => {
      const annotation = tool && createTappedAnnotation(tool, toPhotoPoint(event), viewport.photo);
      if (annotation) onDraw(annotation);
    });

  return { preview, drag, tap };
}
