import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '../../domain/geometry';
import type { Annotation } from '../../domain/photo/annotation';
import type { Photo } from '../../domain/photo/photo';
import { PhotoPage } from './PhotoPage';
import { useDrawing, type DrawingTool } from './useDrawing';
import { useZoomAndPaging } from './useZoomAndPaging';
import { getViewport } from './viewport';

interface PhotoStageProps {
  photos: readonly Photo[];
  currentPhoto: Photo;
  tool: DrawingTool | null;
  onIndexChange: (index: number) => void;
  onDraw: (annotation: Annotation) => void;
}

/** The area of the viewer that pages, zooms and takes marks. It mounts at most three photos. */
export function PhotoStage({
  photos,
  currentPhoto,
  tool,
  onIndexChange,
  onDraw,
}: PhotoStageProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [stage, setStage] = useState<Size>(windowSize);
  const viewport = getViewport(currentPhoto, stage);
  const currentIndex = photos.indexOf(currentPhoto);
  const { zoom, pagePosition, pinchAndPan, doubleTap } = useZoomAndPaging({
    viewport,
    photoId: currentPhoto.id,
    index: currentIndex,
    pageCount: photos.length,
    isDrawing: tool !== null,
    onIndexChange,
  });
  const { preview, drag, tap } = useDrawing({ tool, viewport, zoom, onDraw });

  return (
    <GestureDetector gesture={Gesture.Race(drag, pinchAndPan, Gesture.Exclusive(doubleTap, tap))}>
      <View
        testID="photo-stage"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => setStage(layout)}
        style={styles.stage}
      >
        {photos.map(
          (photo, index) =>
            Math.abs(index - currentIndex) <= 1 && (
              <PhotoPage
                key={photo.id}
                photo={photo}
                index={index}
                isCurrent={index === currentIndex}
                stage={stage}
                zoom={zoom}
                pagePosition={pagePosition}
                preview={preview}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
});
