import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Size } from '../../domain/geometry';
import type { Annotation } from '../../domain/photo/annotation';
import type { Photo } from '../../domain/photo/photo';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { AnnotationOverlay } from './AnnotationOverlay';
import { PhotoImage } from './PhotoImage';
import { getPhotoLabel } from './photoLabel';
import { usePhotoUri } from './usePhotoUri';
import { getViewport, NO_ZOOM, type Zoom } from './viewport';

interface PhotoPageProps {
  photo: Photo;
  index: number;
  isCurrent: boolean;
  stage: Size;
  zoom: SharedValue<Zoom>;
  pagePosition: SharedValue<number>;
  preview: Annotation | null;
}

function MissingPhoto(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, styles.missing, { backgroundColor: colors.surface }]}>
      <Icon name="alert-circle-outline" size={40} tone="warning" />
      <AppText variant="heading" isCentered>
        Photo missing
      </AppText>
      <AppText tone="secondary" isCentered>
        Its file is no longer on this phone.
      </AppText>
    </View>
  );
}

export function PhotoPage({
  photo,
  index,
  isCurrent,
  stage,
  zoom,
  pagePosition,
  preview,
}: PhotoPageProps): ReactElement {
  const uri = usePhotoUri(photo.filePath, 'full');
  const annotations = isCurrent && preview ? [...photo.annotations, preview] : photo.annotations;

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - pagePosition.get()) * (stage.width + spacing.lg) }],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {uri === undefined ? (
        <Spinner label="Loading photo" tone="secondary" />
      ) : (
        <Animated.View
          accessible
          role="img"
          aria-label={uri === null ? 'Photo missing' : getPhotoLabel(photo, index)}
          style={[getViewport(photo, stage).photo, zoomStyle]}
        >
          <PhotoImage uri={uri} isFullResolution fallback={<MissingPhoto />}>
            <AnnotationOverlay annotations={annotations} photoSize={photo} />
          </PhotoImage>
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  missing: { gap: spacing.sm, padding: spacing.lg },
});
