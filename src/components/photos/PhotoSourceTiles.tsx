import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { PhotoSource } from '../../domain/photo/photo';
import { useActions } from '../../providers/AppStoreProvider';
import { getFreePhotoSlotCount, type EditorSession } from '../../store/editor/editorSession';
import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

export const PHOTO_TILE_SIZE = 84;

const SOURCES: readonly { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Camera', icon: 'camera' },
  { source: 'gallery', label: 'Gallery', icon: 'images-outline' },
];

interface PhotoSourceTilesProps {
  session: EditorSession;
  tileStyle?: StyleProp<ViewStyle>;
}

/** The open editor's Camera and Gallery buttons, as siblings for a row that the caller provides. */
export function PhotoSourceTiles({ session, tileStyle }: PhotoSourceTilesProps): ReactElement {
  const { color, tint } = useTheme().tones.primary;
  const actions = useActions();
  const isFull = getFreePhotoSlotCount(session) <= 0;
  return (
    <>
      {SOURCES.map(({ source, label, icon }) => (
        <Touchable
          key={source}
          aria-label={label}
          disabled={isFull}
          onPress={() => {
            Keyboard.dismiss();
            void actions.pickEditorPhotos(source);
          }}
          style={[styles.tile, { borderColor: color, backgroundColor: tint }, tileStyle]}
        >
          <Icon name={icon} size={24} tone="primary" />
          <AppText variant="label" tone="primary">
            {label}
          </AppText>
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: PHOTO_TILE_SIZE,
    minHeight: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.button,
  },
});
