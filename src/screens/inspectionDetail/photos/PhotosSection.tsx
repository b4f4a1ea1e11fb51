import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import type { Inspection } from '../../../domain/inspection/inspection';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useActions } from '../../../providers/AppStoreProvider';
import { spacing } from '../../../theme';

export function PhotosSection({ inspection }: { inspection: Inspection }): ReactElement {
  const { openPhotosEditor, openRemarksEditor } = useActions();
  const { openEditor } = useOpenEditor();
  const { id, generalPhotos, remarks } = inspection;
  const isDraft = inspection.status === 'draft';
  const hasPhotos = generalPhotos.length > 0;

  const photosAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit photos',
    onPress: () => openEditor(() => openPhotosEditor(id)),
  };
  const remarksVerb = remarks === '' ? 'Add' : 'Edit';
  const remarksAction = {
    label: remarksVerb,
    accessibilityLabel: `${remarksVerb} remarks`,
    onPress: () => openEditor(() => openRemarksEditor(id)),
  };

  return (
    <View style={styles.section}>
      <Card>
        <CardHeader
          title="General photos"
          action={isDraft && hasPhotos ? photosAction : undefined}
        />
        {hasPhotos ? (
          <PhotoGrid photos={generalPhotos} hasCover />
        ) : (
          <AppText tone="secondary">
            {isDraft
              ? 'Show the buyer the product, its packing and the warehouse. The first photo is the report’s cover.'
              : 'No general photos were taken.'}
          </AppText>
        )}
      </Card>
      <Card>
        <CardHeader title="Remarks" action={isDraft ? remarksAction : undefined} />
        {remarks !== '' ? (
          <AppText>{remarks}</AppText>
        ) : (
          <AppText tone="secondary">
            {isDraft ? 'Anything else the buyer should know. Printed on page 1.' : 'No remarks.'}
          </AppText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
