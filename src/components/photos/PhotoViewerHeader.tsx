import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { HEADER_MAX_FONT_SCALE } from '../HeaderBar';
import { IconButton } from '../IconButton';
import { useAnnouncement } from '../useAnnouncement';

interface PhotoViewerHeaderProps {
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewerHeader({
  index,
  photoCount,
  onIndexChange,
  onClose,
}: PhotoViewerHeaderProps): ReactElement {
  const spokenPosition = `Photo ${index + 1} of ${photoCount}`;
  useAnnouncement(spokenPosition);
  return (
    <View style={styles.header}>
      <IconButton icon="close" iconSize={28} label="Close" onPress={onClose} />
      <View style={styles.pager}>
        {photoCount > 1 && (
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
        <AppText
          role="heading"
          aria-label={spokenPosition}
          variant="heading"
          isTabular
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {`${index + 1} / ${photoCount}`}
        </AppText>
        {photoCount > 1 && (
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            isDisabled={index === photoCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  pager: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Balances the Close button.
    marginRight: sizes.touchTarget,
  },
});
