import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface PhotoImageProps {
  /** Null if the file is missing. */
  uri: string | null;
  /** Shown if the file is missing or cannot be decoded. */
  fallback: ReactElement;
  /** Decodes every pixel, for zooming. Otherwise the image is decoded at the view's size. */
  isFullResolution?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Drawn over the image. */
  children?: ReactNode;
}

/** Fills its parent. The only use of expo-image, whose disk cache would keep a deleted photo. */
export function PhotoImage({
  uri,
  fallback,
  isFullResolution = false,
  contentFit = 'cover',
  children,
}: PhotoImageProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) return fallback;
  return (
    <>
      <Image
        testID="photo-image"
        accessibilityLabel=""
        accessibilityIgnoresInvertColors
        source={{ uri }}
        recyclingKey={uri}
        cachePolicy="memory"
        contentFit={contentFit}
        allowDownscaling={!isFullResolution}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
}
