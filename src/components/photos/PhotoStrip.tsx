import { useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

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

interface PhotoTilesProps {
  photos: readonly Photo[];
  isEditable?: boolean;
  tileStyle: StyleProp<ViewStyle>;
}

function PhotoTiles({ photos, isEditable, tileStyle }: PhotoTilesProps): ReactElement {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  return (
    <>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={getPhotoLabel(photo, index)}
          onPress={() => setOpenPhotoId(photo.id)}
          style={tileStyle}
        >
          <PhotoThumbnail photo={photo} style={styles.thumbnail} />
        </Touchable>
      ))}
      {openPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={openPhotoId}
          isEditable={isEditable}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </>
  );
}

function CountText({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" tone="secondary" isTabular>
      {text}
    </AppText>
  );
}

/** The open editor's photos. It scrolls through the padding of the `Card` that holds it. */
export function PhotoStrip({ session }: { session: EditorSession }): ReactElement {
  const { colors } = useTheme();
  const { form, photos, pendingImages } = session;
  // The pending tiles may be scrolled out of view.
  const progress = pendingImages.length > 0 ? `Adding ${pendingImages.length}… ` : '';
  const countText = `${progress}${photos.length} of ${getPhotoLimit(form)}`;
  return (
    <>
      <Field label="Photos" accessory={<CountText text={countText} />}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.row}
        >
          <PhotoSourceTiles session={session} />
          <PhotoTiles photos={photos} isEditable tileStyle={styles.rowTile} />
          {pendingImages.map(({ uri }) => (
            <View
              key={uri}
              style={[styles.rowTile, styles.pendingTile, { backgroundColor: colors.fill }]}
            >
              <ActivityIndicator
                accessible
                accessibilityLabel="Adding photo"
                color={colors.textSecondary}
              />
            </View>
          ))}
        </ScrollView>
      </Field>
      <PhotoProblemNotice session={session} />
    </>
  );
}

/** A completed inspection's photos, in two columns because no form competes for the height. */
export function ReadOnlyPhotoStrip({ photos }: { photos: readonly Photo[] }): ReactElement {
  const countText = photos.length > 0 ? String(photos.length) : 'None';
  return (
    <Field label="Photos" accessory={<CountText text={countText} />}>
      {photos.length > 0 && (
        <View style={styles.grid}>
          <PhotoTiles photos={photos} tileStyle={styles.gridTile} />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  rowTile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
  pendingTile: { justifyContent: 'center', borderRadius: radius.button },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridTile: { width: '50%', aspectRatio: 1, padding: spacing.xs },
  thumbnail: { flex: 1, borderRadius: radius.button },
});
