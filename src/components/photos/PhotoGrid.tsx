import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/photo/photo';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { CardGrid, useColumnCount } from '../CardGrid';
import { Touchable } from '../Touchable';
import { CoverBadge } from './CoverBadge';
import { getPhotoLabel } from './photoLabel';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

const MIN_TILE_WIDTH = 124;

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Marks the first photo as the cover. */
  hasCover?: boolean;
}

/** Saved photos with their captions, for a `Card`. They open in a read-only viewer. */
export function PhotoGrid({ photos, hasCover = false }: PhotoGridProps): ReactElement {
  const columnCount = useColumnCount(MIN_TILE_WIDTH);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  return (
    <View>
      <CardGrid columnCount={columnCount}>
        {photos.map((photo, index) => {
          const isCover = hasCover && index === 0;
          return (
            <Touchable
              key={photo.id}
              aria-label={getPhotoLabel(photo, index) + (isCover ? ', cover' : '')}
              onPress={() => setOpenPhotoId(photo.id)}
            >
              <PhotoThumbnail photo={photo} style={styles.thumbnail} />
              {isCover && (
                <View style={styles.badge}>
                  <CoverBadge />
                </View>
              )}
              {photo.caption !== '' && (
                <AppText variant="caption" numberOfLines={2} style={styles.caption}>
                  {photo.caption}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </CardGrid>
      {openPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={openPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
  badge: { position: 'absolute', top: 6, left: 6 },
  caption: { marginVertical: spacing.xs },
});
