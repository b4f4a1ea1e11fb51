import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { getPhotoLimit } from '../../domain/editor/editorSnapshot';
import type { Photo } from '../../domain/photo/photo';
import type { EditorSession } from '../../store/editor/editorSession';
import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { Touchable } from '../Touchable';
import { getPhotoLabel } from './photoLabel';
import { PhotoProblemNotice } from './PhotoProblemNotice';
import { PHOTO_TILE_SIZE, PhotoSourceTiles } from './PhotoSourceTiles';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoRowProps {
  photos: readonly Photo[];
  countText: string;
  /** Undefined if the photos are read-only. */
  session?: EditorSession;
  /** Tiles after the photos. */
  children?: ReactNode;
}

/** Scrolls horizontally, through the padding of the card that holds it. */
function PhotoRow({ photos, countText, session, children }: PhotoRowProps): ReactElement {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const count = (
    <AppText variant="caption" tone="secondary" isTabular>
      {countText}
    </AppText>
  );
  return (
    <Field label="Photos" accessory={count}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.row}
      >
        {session && <PhotoSourceTiles session={session} />}
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={getPhotoLabel(photo, index)}
            onPress={() => setOpenPhotoId(photo.id)}
          >
            <PhotoThumbnail photo={photo} style={styles.tile} />
          </Touchable>
        ))}
        {children}
      </ScrollView>
      {openPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={openPhotoId}
          isEditable={session !== undefined}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Field>
  );
}

/** The open editor's photos, for a `Card`. */
export function PhotoStrip({ session }: { session: EditorSession }): ReactElement {
  const { colors } = useTheme();
  const { form, photos, pendingImages } = session;
  const progress = pendingImages.length > 0 ? `Adding ${pendingImages.length}… ` : '';
  return (
    <>
      <PhotoRow
        photos={photos}
        countText={`${progress}${photos.length} of ${getPhotoLimit(form)}`}
        session={session}
      >
        {pendingImages.map(({ uri }) => (
          <View key={uri} style={[styles.tile, { backgroundColor: colors.fill }]}>
            <ActivityIndicator aria-label="Adding photo" color={colors.textSecondary} />
          </View>
        ))}
      </PhotoRow>
      <PhotoProblemNotice session={session} />
    </>
  );
}

/** A completed inspection's photos, for a `Card`. */
export function ReadOnlyPhotoStrip({ photos }: { photos: readonly Photo[] }): ReactElement {
  return <PhotoRow photos={photos} countText={photos.length > 0 ? `${photos.length}` : 'None'} />;
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
