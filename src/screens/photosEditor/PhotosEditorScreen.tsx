import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { PhotoProblemNotice } from '../../components/photos/PhotoProblemNotice';
import { PhotoSourceTiles } from '../../components/photos/PhotoSourceTiles';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import { MAX_GENERAL_PHOTO_COUNT } from '../../domain/inspection/limits';
import { getCaptionError } from '../../domain/photo/generalPhotos';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useActions, useInspection } from '../../providers/AppStoreProvider';
import { spacing } from '../../theme';
import { CaptionRow } from './CaptionRow';

export function PhotosEditorScreen(): ReactElement {
  const { savePhotosEditor } = useActions();
  const session = useEditorSession('photos');
  const { cancel, finishSave } = useEditorExit(session);
  const inspection = useInspection(session.inspectionId);
  const [savedIds] = useState(() => new Set(inspection?.generalPhotos.map(({ id }) => id)));
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const { photos, pendingImages } = session;
  const progress = pendingImages.length > 0 ? `Adding ${pendingImages.length}… ` : '';
  // New photos come first, where they can be captioned without scrolling past the saved ones.
  const groups = [
    { title: 'New', members: photos.filter(({ id }) => !savedIds.has(id)) },
    { title: 'Saved', members: photos.filter(({ id }) => savedIds.has(id)) },
  ].filter(({ members }) => members.length > 0);

  async function savePhotos(): Promise<void> {
    if (photos.some(({ caption }) => getCaptionError(caption))) return;
    await finishSave(() => savePhotosEditor());
  }

  return (
    <FormScreen title="General photos" onCancel={cancel} onSave={savePhotos}>
      <RecoveredFormNotice session={session} />
      <Card>
        <Field
          label="Photos"
          hint="The cover photo is on the inspection’s card and on page 1 of the report."
          accessory={
            <AppText variant="caption" tone="secondary" isTabular>
              {`${progress}${photos.length} of ${MAX_GENERAL_PHOTO_COUNT}`}
            </AppText>
          }
        >
          <View style={styles.sources}>
            <PhotoSourceTiles session={session} tileStyle={styles.source} />
          </View>
        </Field>
        <PhotoProblemNotice session={session} />
      </Card>
      {groups.map(({ title, members }) => (
        <Card key={title}>
          {groups.length > 1 && <CardHeader title={title} />}
          {members.map((photo) => (
            <CaptionRow
              key={photo.id}
              photo={photo}
              index={photos.indexOf(photo)}
              onOpen={setOpenPhotoId}
            />
          ))}
        </Card>
      ))}
      {openPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={openPhotoId}
          isEditable
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: { flex: 1 },
});
