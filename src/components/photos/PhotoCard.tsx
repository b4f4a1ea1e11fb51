import type { ReactElement, ReactNode } from 'react';

import { getPhotoLimit } from '../../domain/editor/editorSnapshot';
import type { EditorSession } from '../../store/editor/editorSession';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Field } from '../Field';
import { PhotoProblemNotice } from './PhotoProblemNotice';

interface PhotoCardProps {
  session: EditorSession;
  hint?: string;
  children: ReactNode;
}

/** Surrounds the open editor's photo controls with their label, count and problem. */
export function PhotoCard({ session, hint, children }: PhotoCardProps): ReactElement {
  const { form, photos, pendingImages } = session;
  const progress = pendingImages.length > 0 ? `Adding ${pendingImages.length}… ` : '';
  const counter = (
    <AppText variant="caption" tone="secondary" isTabular>
      {`${progress}${photos.length} of ${getPhotoLimit(form)}`}
    </AppText>
  );
  return (
    <Card>
      <Field label="Photos" accessory={counter} hint={hint}>
        {children}
      </Field>
      <PhotoProblemNotice session={session} />
    </Card>
  );
}
