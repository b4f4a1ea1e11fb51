import { useEffect } from 'react';
import { Gesture, type ComposedGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../theme';
import {
  getSwipeTargetIndex,
  NO_ZOOM,
  panZoom,
  scaleZoom,
  type Viewport,
  type Zoom,
} from './viewport';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DELAY_MS = 250;
/** Slows a drag past the first or last page. */
const OVERSCROLL_FACTOR = 0.3;
const TIMING = { duration: durations.medium };

interface Options {
  viewport: Viewport;
  photoId: string;
  index: number;
  pageCount: number;
  /** Leaves one finger free to draw: panning takes two, and paging is off. */
  isDrawing: boolean;
  onIndexChange: (index: number) => void;
}

interface ZoomAndPaging {
  zoom: SharedValue<Zoom>;
  /** The index of the visible page, which is fractional during a swipe. */
  pagePosition: SharedValue<number>;
  pinchAndPan: ComposedGesture;
  doubleTap: TapGesture;
}

export function useZoomAndPaging({
  viewport,
  photoId,
  index,
  pageCount,
  isDrawing,
  onIndexChange,
}: Options): ZoomAndPaging {
  const zoom = useSharedValue(NO_ZOOM);
  const pagePosition = useSharedValue(index);
  const isPaging = useSharedValue(false);
  const pageWidth = viewport.stage.width;

  useEffect(() => {
    zoom.set(NO_ZOOM);
    pagePosition.set(withTiming(index, TIMING));
  }, [photoId, index, pageWidth, zoom, pagePosition]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });

  const pan = Gesture.Pan()
    .minPointers(isDrawing ? 2 : 1)
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isPaging.set(numberOfPointers === 1 && zoom.get().scale === 1);
    })
    .onChange(({ changeX, changeY }) => {
      if (isPaging.get()) {
        const position = pagePosition.get();
        const factor = position < 0 || position > pageCount - 1 ? OVERSCROLL_FACTOR : 1;
        pagePosition.set(position - (changeX * factor) / pageWidth);
      } else {
        zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport));
      }
    })
    .onEnd(({ velocityX }) => {
      if (!isPaging.get()) return;
      const swipe = { position: pagePosition.get(), velocity: -velocityX / pageWidth };
      const targetIndex = getSwipeTargetIndex(swipe, index, pageCount);
      pagePosition.set(withTiming(targetIndex, TIMING));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(({ x, y }) => {
      const isZoomed = zoom.get().scale > 1;
      const target = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport);
      zoom.set(withTiming(target, TIMING));
    });

  return { zoom, pagePosition, pinchAndPan: Gesture.Simultaneous(pinch, pan), doubleTap };
}
