import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Annotation } from '../../domain/photo/annotation';
import type { Photo } from '../../domain/photo/photo';
import { formatDate, formatTime } from '../../domain/text/dates';
import { useActions } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { darkTheme, durations, spacing, ThemeContext } from '../../theme';
import { AppText } from '../AppText';
import { HEADER_MAX_FONT_SCALE } from '../HeaderBar';
import { Overlay } from '../Overlay';
import { PhotoStage } from './PhotoStage';
import { PhotoToolbar } from './PhotoToolbar';
import { PhotoViewerHeader } from './PhotoViewerHeader';
import type { DrawingTool } from './useDrawing';
import { usePhotoUri } from './usePhotoUri';

const TOOL_HINTS: Record<DrawingTool, string> = {
  arrow: 'Tap the spot, or drag towards it',
  circle: 'Tap the spot, or drag out from it',
};

interface PhotoViewerProps {
  photos: readonly Photo[];
  initialPhotoId: string;
  /** Adds mark-up and Delete, which change the open editor: `photos` must be its photos. */
  isEditable?: boolean;
  onClose: () => void;
}

interface ViewerContentProps extends Omit<PhotoViewerProps, 'initialPhotoId'> {
  photo: Photo;
  onIndexChange: (index: number) => void;
}

function formatOrigin({ source, takenAt }: Photo): string {
  const verb = source === 'camera' ? 'Taken' : 'Imported';
  return `${verb} ${formatDate(takenAt)}, ${formatTime(takenAt)}`;
}

function ViewerContent({
  photos,
  photo,
  isEditable,
  onIndexChange,
  onClose,
}: ViewerContentProps): ReactElement {
  const actions = useActions();
  const { confirm } = useDialog();
  const [selectedTool, setSelectedTool] = useState<DrawingTool | null>(null);
  const isMissing = usePhotoUri(photo.filePath, 'full') === null;
  const tool = isMissing ? null : selectedTool;

  function updateAnnotations(update: (annotations: Annotation[]) => Annotation[]): void {
    actions.updateEditorPhotos((editorPhotos) =>
      editorPhotos.map((other) =>
        other.id === photo.id ? { ...other, annotations: update(other.annotations) } : other,
      ),
    );
  }

  async function deletePhoto(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It is removed for good when you save.',
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    actions.updateEditorPhotos((editorPhotos) => editorPhotos.filter(({ id }) => id !== photo.id));
    if (photos.length === 1) onClose();
  }

  return (
    <>
      <PhotoViewerHeader
        index={photos.indexOf(photo)}
        photoCount={photos.length}
        onIndexChange={onIndexChange}
        onClose={onClose}
      />
      <PhotoStage
        photos={photos}
        currentPhoto={photo}
        tool={tool}
        onIndexChange={onIndexChange}
        onDraw={(annotation) => updateAnnotations((annotations) => [...annotations, annotation])}
      />
      {photo.caption !== '' && (
        <AppText isCentered numberOfLines={4} style={styles.text}>
          {photo.caption}
        </AppText>
      )}
      <AppText
        variant="caption"
        tone={tool ? 'primary' : 'secondary'}
        isCentered
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.text}
      >
        {tool ? TOOL_HINTS[tool] : formatOrigin(photo)}
      </AppText>
      {isEditable && (
        <PhotoToolbar
          selectedTool={tool}
          canDraw={!isMissing}
          canUndo={photo.annotations.length > 0}
          onToolChange={setSelectedTool}
          onUndo={() => updateAnnotations((annotations) => annotations.slice(0, -1))}
          onDelete={() => void deletePhoto()}
        />
      )}
    </>
  );
}

/** Mount it only while it is open. It is dark in both themes. */
export function PhotoViewer({ initialPhotoId, ...props }: PhotoViewerProps): ReactElement {
  const { photos, onClose } = props;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [index, setIndex] = useState(() => photos.findIndex(({ id }) => id === initialPhotoId));
  // Deleting the last photo leaves `index` past the end.
  const photo = photos[index] ?? photos.at(-1);
  return (
    <Overlay label="Photo viewer" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <ThemeContext value={darkTheme}>
        <Animated.View
          testID="photo-viewer"
          entering={FadeIn.duration(durations.short)}
          style={[
            styles.viewer,
            { paddingTop: top, paddingBottom: bottom + spacing.md },
            { paddingLeft: left, paddingRight: right },
          ]}
        >
          {photo && <ViewerContent {...props} photo={photo} onIndexChange={setIndex} />}
        </Animated.View>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: spacing.sm, backgroundColor: darkTheme.colors.background },
  text: { paddingHorizontal: spacing.lg },
});
