import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DefectBadges } from '../../../components/DefectBadges';
import { Icon } from '../../../components/Icon';
import { PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { Touchable } from '../../../components/Touchable';
import type { Defect } from '../../../domain/defects/defect';
import { formatSeverity } from '../../../domain/inspection/severity';
import { formatCount } from '../../../domain/text/numbers';
import { radius, sizes, spacing, useTheme } from '../../../theme';

/** The width that +1 takes from the right edge of a row. */
export const INCREMENT_COLUMN_WIDTH = sizes.control + 2 * spacing.md;

interface DefectRowProps {
  defect: Defect;
  /** False if the defect's class is not inspected. */
  isCounted: boolean;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (defect: Defect) => void;
  /** Absent on a completed inspection. */
  onIncrement?: (defect: Defect) => void;
}

function getAccessibleName(defect: Defect, isCounted: boolean): string {
  return [
    defect.description,
    formatSeverity(defect.severity),
    `quantity ${defect.quantity}`,
    ...(defect.photos.length > 0 ? [formatCount(defect.photos.length, 'photo')] : []),
    ...(isCounted ? [] : ['Not counted']),
  ].join(', ');
}

export const DefectRow = memo(function DefectRow({
  defect,
  isCounted,
  isFirst,
  isLast,
  onOpen,
  onIncrement,
}: DefectRowProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast ? styles.last : styles.divided,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <Touchable
        aria-label={getAccessibleName(defect, isCounted)}
        onPress={() => onOpen(defect)}
        style={[styles.main, !onIncrement && styles.readOnly]}
      >
        <PhotoThumbnail photo={defect.photos[0]} size={56} />
        <View style={styles.text}>
          <AppText weight="semibold" numberOfLines={2}>
            {defect.description}
          </AppText>
          <DefectBadges defect={defect} isCounted={isCounted} />
        </View>
        {!onIncrement && <Icon name="chevron-forward" size={18} tone="secondary" />}
      </Touchable>
      {onIncrement && (
        <Touchable
          aria-label={`Add one to ${defect.description}`}
          onPress={() => onIncrement(defect)}
          style={styles.incrementColumn}
        >
          <View style={[styles.increment, { backgroundColor: tones.primary.tint }]}>
            <AppText variant="input" weight="bold" tone="primary" maxFontSizeMultiplier={1.5}>
              +1
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: spacing.lg },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divided: { borderBottomWidth: 1 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: 10,
  },
  readOnly: { paddingRight: spacing.lg },
  text: { flex: 1, gap: 6 },
  incrementColumn: {
    width: INCREMENT_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  increment: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
