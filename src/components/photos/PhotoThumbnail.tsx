import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '../../domain/photo/photo';
import { radius, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { AnnotationOverlay } from './AnnotationOverlay';
import { PhotoImage } from './PhotoImage';
import { usePhotoUri } from './usePhotoUri';

interface PhotoThumbnailProps {
  photo: Photo | undefined;
  /** The side of a square. Without it, `style` must give the size. */
  size?: number;
  /** Shown if `photo` is undefined. */
  emptyIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

function Rendition({ photo }: { photo: Photo }): ReactElement {
  const uri = usePhotoUri(photo.filePath, 'thumbnail');
  const { tones } = useTheme();
  if (uri === undefined) return <View testID="loading-photo" />;
  const placeholder = (
    <View style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: tones.warning.tint }]}>
      <Icon name="alert-circle-outline" size={20} tone="warning" />
      <AppText variant="label" tone="warning" maxFontSizeMultiplier={1} style={styles.missingLabel}>
        Missing
      </AppText>
    </View>
  );
  return (
    <PhotoImage uri={uri} fallback={placeholder}>
      <AnnotationOverlay annotations={photo.annotations} photoSize={photo} />
    </PhotoImage>
  );
}

/** Decorative: the row or button that holds it carries the accessible name. */
export function PhotoThumbnail({
  photo,
  size,
  emptyIcon = 'image-outline',
  style,
}: PhotoThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.fill }, style]}
    >
      {photo ? <Rendition photo={photo} /> : <Icon name={emptyIcon} size={24} tone="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
  },
  missingLabel: { fontSize: 12 },
});
