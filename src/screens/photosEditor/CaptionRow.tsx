import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CoverBadge } from '../../components/photos/CoverBadge';
import { getPhotoLabel } from '../../components/photos/photoLabel';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import { getCaptionError, setCaption, setCoverPhoto } from '../../domain/photo/generalPhotos';
import type { Photo } from '../../domain/photo/photo';
import { countCharacters } from '../../domain/text/textField';
import { useActions } from '../../providers/AppStoreProvider';
import { useServices } from '../../providers/ServicesProvider';
import { sizes, spacing } from '../../theme';

const THUMBNAIL_SIZE = 84;

interface CaptionRowProps {
  photo: Photo;
  /** The position in the report. Index 0 is the cover. */
  index: number;
  onOpen: (photoId: string) => void;
}

// Memoized, so that typing one caption does not render the other 49 rows.
export const CaptionRow = memo(function CaptionRow({
  photo,
  index,
  onOpen,
}: CaptionRowProps): ReactElement {
  const { updateEditorPhotos } = useActions();
  const { haptics } = useServices();
  const { id, caption } = photo;
  const error = getCaptionError(caption);

  function makeCover(): void {
    haptics.playEffect('selection');
    updateEditorPhotos((photos) => setCoverPhoto(photos, id));
  }

  return (
    <View style={styles.row}>
      <Touchable aria-label={getPhotoLabel(photo, index)} onPress={() => onOpen(id)}>
        <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
      </Touchable>
      <View style={styles.fields}>
        <TextField
          label={`Caption for photo ${index + 1}`}
          isLabelHidden
          placeholder="Caption"
          value={caption}
          error={error}
          onChangeText={(text) => updateEditorPhotos((photos) => setCaption(photos, id, text))}
        />
        <View style={styles.footer}>
          {index === 0 ? (
            <CoverBadge />
          ) : (
            <Button
              label="Make cover"
              accessibilityLabel={`Make cover: photo ${index + 1}`}
              variant="link"
              onPress={makeCover}
            />
          )}
          {caption !== '' && (
            <AppText variant="caption" tone={error ? 'critical' : 'secondary'} isTabular>
              {`${countCharacters(caption)}/${MAX_SHORT_TEXT_LENGTH}`}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  fields: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
});
