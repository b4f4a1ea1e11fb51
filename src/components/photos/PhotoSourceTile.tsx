import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { PhotoSource } from '../../domain/photo/photo';
import { useActions } from '../../providers/AppStoreProvider';
import { getFreePhotoSlotCount, type EditorSession } from '../../store/editor/editorSession';
import { radius, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

const SOURCE_APPEARANCES: Record<PhotoSource, { label: string; icon: IconName }> = {
  camera: { label: 'Camera', icon: 'camera' },
  gallery: { label: 'Gallery', icon: 'images-outline' },
};

interface PhotoSourceTileProps {
  session: EditorSession;
  source: PhotoSource;
}

/** Adds photos to the open editor. It fills its cell of a `CardGrid`. */
export function PhotoSourceTile({ session, source }: PhotoSourceTileProps): ReactElement {
  const { color, tint } = useTheme().tones.primary;
  const actions = useActions();
  const { label, icon } = SOURCE_APPEARANCES[source];
  return (
    <Touchable
      aria-label={label}
      disabled={getFreePhotoSlotCount(session) <= 0}
      onPress={() => {
        Keyboard.dismiss();
        void actions.pickEditorPhotos(source);
      }}
      style={[styles.tile, { borderColor: color, backgroundColor: tint }]}
    >
      <Icon name={icon} size={24} tone="primary" />
      <AppText variant="label" tone="primary" maxFontSizeMultiplier={1.8}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.button,
  },
});
