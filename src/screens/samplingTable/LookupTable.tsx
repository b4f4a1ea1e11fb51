import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { useFontScale, useTheme } from '../../theme';
import { GridCell, TABLE_MAX_FONT_SCALE } from './GridCell';
import { getScrollOffset } from './scrollOffset';
import { getCellHighlight, type Highlight, type TableModel } from './tableModels';

const ROW_HEIGHT = 32;

/** Scrolls both ways under a fixed header row and first column, and opens at the lookup's cell. */
export function LookupTable({ model }: { model: TableModel }): ReactElement {
  const { colors } = useTheme();
  const scale = useFontScale(TABLE_MAX_FONT_SCALE);
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<Animated.ScrollView>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const { columnIndex, startRowIndex, resultRowIndex } = model;
  const height = Math.round(ROW_HEIGHT * scale);
  const rowHeaderSize = { width: Math.round(model.rowHeaderWidth * scale), height };
  const bodyWidth = viewport.width - rowHeaderSize.width;
  const width = Math.max(model.columnWidth * scale, bodyWidth / model.columnHeaders.length);
  // Stable, so that measuring the viewport does not render all 416 cells again.
  const cellSize = useMemo(() => ({ width, height }), [width, height]);

  useEffect(() => {
    const x = getScrollOffset(bodyWidth, width, columnIndex, columnIndex);
    const y = getScrollOffset(viewport.height, height, startRowIndex, resultRowIndex);
    horizontalRef.current?.scrollTo({ x, animated: false });
    verticalRef.current?.scrollTo({ y, animated: false });
  }, [bodyWidth, viewport.height, width, height, columnIndex, startRowIndex, resultRowIndex]);

  function getRowHeaderHighlight(rowIndex: number): Highlight {
    if (rowIndex !== startRowIndex && rowIndex !== resultRowIndex) return 'none';
    return rowIndex === resultRowIndex && startRowIndex !== resultRowIndex ? 'result' : 'path';
  }

  return (
    <>
      <View aria-hidden style={[styles.row, styles.header, { borderColor: colors.border }]}>
        <View style={[styles.firstColumn, { borderColor: colors.border }]}>
          <GridCell text={model.cornerText} highlight="none" size={rowHeaderSize} isLeftAligned />
        </View>
        <View style={styles.headerClip}>
          <Animated.View style={[styles.row, headerStyle]}>
            {model.columnHeaders.map((text, index) => (
              <GridCell
                key={text}
                text={text}
                highlight={index === columnIndex ? 'path' : 'none'}
                size={cellSize}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={verticalRef}
        onLayout={({ nativeEvent: { layout } }) => setViewport(layout)}
        contentContainerStyle={styles.row}
      >
        <View style={[styles.firstColumn, { borderColor: colors.border }]}>
          {model.rows.map(({ header }, rowIndex) => (
            <GridCell
              key={header}
              text={header}
              highlight={getRowHeaderHighlight(rowIndex)}
              size={rowHeaderSize}
              isLeftAligned
            />
          ))}
        </View>
        <Animated.ScrollView ref={horizontalRef} horizontal tabIndex={0} onScroll={handleScroll}>
          <View role="table" aria-label={model.name}>
            {model.rows.map(({ header, cells }, rowIndex) => (
              <View key={header} role="row" style={styles.row}>
                {cells.map((cell, index) => (
                  <GridCell
                    key={index}
                    {...cell}
                    highlight={getCellHighlight(model, rowIndex, index)}
                    size={cellSize}
                  />
                ))}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  header: { borderBottomWidth: 1 },
  headerClip: { flex: 1, overflow: 'hidden' },
  firstColumn: { borderRightWidth: 1 },
});
