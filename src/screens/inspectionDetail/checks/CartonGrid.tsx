import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import type { Carton } from '../../../domain/cartons/cartonSample';
import { formatNumber } from '../../../domain/text/numbers';
import { sizes, spacing, useFontScale } from '../../../theme';
import { CartonCell, type CartonHandlers } from './CartonCell';

/** A draw can hold 3,150 cartons, so the grid shows one page of them. */
const PAGE_ROW_COUNT = 6;
const CELL_GAP = 6;
const DIGIT_WIDTH = 10;
const MIN_DIGIT_COUNT = 3;

interface CartonGridProps {
  cartons: readonly Carton[];
  /** By carton number. Null if these cartons cannot hold the sample. */
  unitCounts: ReadonlyMap<number, number> | null;
  /** Null if the cartons are read-only. */
  handlers: CartonHandlers | null;
}

function useColumnCount(digitCount: number): number {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  // The screen and the card are each padded on both sides.
  const gridWidth = Math.min(width, sizes.maxContentWidth) - 4 * spacing.lg;
  const textWidth = digitCount * DIGIT_WIDTH * fontScale;
  const cellWidth = Math.max(sizes.touchTarget, textWidth + spacing.md);
  return Math.max(1, Math.floor((gridWidth + CELL_GAP) / (cellWidth + CELL_GAP)));
}

export function CartonGrid({ cartons, unitCounts, handlers }: CartonGridProps): ReactElement {
  const columnCount = useColumnCount(
    Math.max(MIN_DIGIT_COUNT, String(cartons.at(-1)?.number).length),
  );
  const pageSize = PAGE_ROW_COUNT * columnCount;
  const [visibleIndex, setVisibleIndex] = useState(() =>
    Math.max(
      0,
      cartons.findIndex(({ isOpened }) => !isOpened),
    ),
  );
  const startIndex = visibleIndex - (visibleIndex % pageSize);
  const page = cartons.slice(startIndex, startIndex + pageSize);
  const endIndex = startIndex + page.length;
  const replacements = page.flatMap(({ number, replacedNumber }) =>
    replacedNumber === null ? [] : [`${number} instead of ${replacedNumber}`],
  );

  return (
    <>
      {cartons.length > pageSize && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Previous cartons"
            tone="primary"
            isDisabled={startIndex === 0}
            onPress={() => setVisibleIndex(startIndex - pageSize)}
          />
          <AppText variant="label" tone="secondary" isCentered style={styles.range}>
            {`${formatNumber(startIndex + 1)}–${formatNumber(endIndex)} of ${formatNumber(cartons.length)}`}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next cartons"
            tone="primary"
            isDisabled={endIndex === cartons.length}
            onPress={() => setVisibleIndex(endIndex)}
          />
        </View>
      )}
      <View style={styles.grid}>
        {page.map((carton) => (
          // Rounded down, so that a row never wraps early.
          <View
            key={carton.number}
            style={[styles.slot, { width: `${Math.floor(1e4 / columnCount) / 100}%` }]}
          >
            <CartonCell
              carton={carton}
              unitCount={unitCounts?.get(carton.number)}
              handlers={handlers}
            />
          </View>
        ))}
      </View>
      {replacements.length > 0 && (
        <AppText variant="caption" tone="secondary">
          {`Chosen by hand: ${replacements.join(', ')}`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  range: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_GAP / 2 },
  slot: { padding: CELL_GAP / 2 },
});
