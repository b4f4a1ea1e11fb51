import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText, type ForegroundTone } from '../../components/AppText';
import { useTheme } from '../../theme';
import type { Highlight } from './tableModels';

/** Beyond this, the fixed first column would leave no room for the others on a small phone. */
export const TABLE_MAX_FONT_SCALE = 1.4;

const TEXT_TONES: Record<Highlight, ForegroundTone> = {
  none: 'default',
  guide: 'default',
  start: 'primary',
  path: 'primary',
  result: 'onTone',
};

const LABEL_SUFFIXES: Partial<Record<Highlight, string>> = {
  start: '. Your cell',
  path: '. On the arrow’s path',
  result: '. Your result',
};

interface GridCellProps {
  text: string;
  /** Omitted for a header, since each cell's label names its row and column. */
  label?: string;
  highlight: Highlight;
  size: { width: number; height: number };
  isLeftAligned?: boolean;
}

export const GridCell = memo(function GridCell({
  text,
  label,
  highlight,
  size,
  isLeftAligned,
}: GridCellProps): ReactElement {
  const { colors, tones } = useTheme();
  const { color, tint } = tones.primary;
  const highlightStyles: Record<Highlight, ViewStyle> = {
    none: {},
    guide: { backgroundColor: colors.fill },
    start: { backgroundColor: tint, borderColor: color, borderWidth: 2, borderBottomWidth: 2 },
    path: { backgroundColor: tint, borderColor: tint },
    result: { backgroundColor: color, borderColor: color },
  };
  const isHeader = label === undefined;
  const isPlain = !isHeader && TEXT_TONES[highlight] === 'default';
  const cellProps = {
    accessible: true,
    role: 'cell',
    'aria-label': `${label}${LABEL_SUFFIXES[highlight] ?? ''}`,
  } as const;
  return (
    <View
      {...(!isHeader && cellProps)}
      style={[
        styles.cell,
        isLeftAligned && styles.leftAligned,
        size,
        { borderColor: colors.divider },
        highlightStyles[highlight],
      ]}
    >
      <AppText
        variant="caption"
        weight={isPlain ? 'regular' : 'semibold'}
        tone={TEXT_TONES[highlight]}
        numberOfLines={1}
        maxFontSizeMultiplier={TABLE_MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 1 },
  leftAligned: { alignItems: 'flex-start', paddingLeft: 10 },
});
