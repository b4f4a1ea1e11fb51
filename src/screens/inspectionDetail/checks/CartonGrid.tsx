import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CardGrid, useColumnCount } from '../../../components/CardGrid';
import { IconButton } from '../../../components/IconButton';
import type { Carton } from '../../../domain/cartons/cartonSample';
import { formatNumber } from '../../../domain/text/numbers';
import { sizes, spacing, useFontScale } from '../../../theme';
import { CartonCell, type CartonHandlers } from './CartonCell';

/** A draw can hold 3,150 cartons, so the grid shows one page of them. */
const PAGE_ROW_COUNT = 6;
const DIGIT_WIDTH = 10;
const MIN_DIGIT_COUNT = 3;

interface CartonGridProps {
  cartons: readonly Carton[];
  /** By carton number. Null if these cartons cannot hold the sample. */
  unitCounts: ReadonlyMap<number, number> | null;
  /** Null if the cartons are read-only. */
  handlers: CartonHandlers | null;
}

export function CartonGrid({ cartons, unitCounts, handlers }: CartonGridProps): ReactElement {
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(cartons.at(-1)?.number).length);
  const textWidth = digitCount * DIGIT_WIDTH * useFontScale();
  const columnCount = useColumnCount(Math.max(sizes.touchTarget, textWidth + spacing.md));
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
      <CardGrid columnCount={columnCount}>
        {page.map((carton) => (
          <CartonCell
            key={carton.number}
            carton={carton}
            unitCount={unitCounts?.get(carton.number)}
            handlers={handlers}
          />
        ))}
      </CardGrid>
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
});
