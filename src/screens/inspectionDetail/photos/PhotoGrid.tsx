import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { getPhotoLabel } from '../../../components/photos/photoLabel';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { Touchable } from '../../../components/Touchable';
import type { Photo } from '../../../domain/photo/photo';
import { spacing } from '../../../theme';

export function PhotoGrid({ photos }: { photos: readonly Photo[] }): ReactElement {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={getPhotoLabel(photo, index) + (index === 0 ? ', cover' : '')}
          onPress={() => setOpenPhotoId(photo.id)}
          style={styles.tile}
        >
          <PhotoThumbnail photo={photo} style={styles.thumbnail} />
          {index === 0 && (
            <View style={styles.badge}>
              <Badge label="Cover" tone="primary" icon="star" isSolid />
            </View>
          )}
          {photo.caption !== '' && (
            <AppText variant="caption" numberOfLines={2}>
              {photo.caption}
            </AppText>
          )}
        </Touchable>
      ))}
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
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  tile: { width: '50%', gap: spacing.xs, paddingHorizontal: spacing.xs },
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
  badge: { position: 'absolute', top: 6, left: spacing.xs + 6 },
});
