import { useState, type ReactElement } from 'react';

import { Card } from '../../components/Card';
import { CardGrid } from '../../components/CardGrid';
import { CardHeader } from '../../components/CardHeader';
import { FormScreen } from '../../components/FormScreen';
import { PhotoCard } from '../../components/photos/PhotoCard';
import { PhotoSourceTile } from '../../components/photos/PhotoSourceTile';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { RecoveredFormNotice } from '../../components/RecoveredFormNotice';
import { getCaptionError } from '../../domain/photo/generalPhotos';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useEditorSession } from '../../hooks/useEditorSession';
import { useActions, useInspection } from '../../providers/AppStoreProvider';
import { CaptionRow } from './CaptionRow';

export function PhotosEditorScreen(): ReactElement {
  const { savePhotosEditor } = useActions();
  const session = useEditorSession('photos');
  const { cancel, finishSave } = useEditorExit(session);
  const inspection = useInspection(session.inspectionId);
  const [savedIds] = useState(() => new Set(inspection?.generalPhotos.map(({ id }) => id)));
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const { photos } = session;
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
      <PhotoCard
        session={session}
        hint="The cover photo is on the inspection’s card and on page 1 of the report."
      >
        <CardGrid columnCount={2}>
          <PhotoSourceTile session={session} source="camera" />
          <PhotoSourceTile session={session} source="gallery" />
        </CardGrid>
      </PhotoCard>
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
