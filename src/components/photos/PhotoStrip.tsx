import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditorSession } from '../../store/editor/editorSession';
import { radius, useFontScale, useTheme } from '../../theme';
import { CardGrid, useColumnCount } from '../CardGrid';
import { Spinner } from '../Spinner';
import { Touchable } from '../Touchable';
import { PhotoCard } from './PhotoCard';
import { getPhotoLabel } from './photoLabel';
import { PhotoSourceTile } from './PhotoSourceTile';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

/** The width that "Camera" needs at 100% text. */
const LABEL_WIDTH = 52;
const TILE_WIDTH = 72;
/** Fits Camera, Gallery and two photos in one row, with smaller tiles on a narrow phone. */
const MIN_COLUMN_COUNT = 4;

/** The open editor's photos. The strip wraps, so that Camera and a new photo are both in view. */
export function PhotoStrip({ session }: { session: EditorSession }): ReactElement {
  const { colors } = useTheme();
  const columnCount = Math.min(
    Math.max(MIN_COLUMN_COUNT, useColumnCount(TILE_WIDTH)),
    useColumnCount(LABEL_WIDTH * useFontScale()),
  );
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const { photos, pendingImages } = session;
  return (
    <>
      <PhotoCard session={session}>
        <CardGrid columnCount={columnCount}>
          <PhotoSourceTile session={session} source="camera" />
          <PhotoSourceTile session={session} source="gallery" />
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={getPhotoLabel(photo, index)}
              onPress={() => setOpenPhotoId(photo.id)}
            >
              <PhotoThumbnail photo={photo} style={styles.tile} />
            </Touchable>
          ))}
          {pendingImages.map(({ uri }) => (
            <View key={uri} style={[styles.tile, { backgroundColor: colors.fill }]}>
              <Spinner label="Adding photo" tone="secondary" />
            </View>
          ))}
        </CardGrid>
      </PhotoCard>
      {openPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={openPhotoId}
          isEditable
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', aspectRatio: 1, justifyContent: 'center', borderRadius: radius.button },
});
