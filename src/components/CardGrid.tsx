import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../theme';

const GAP = 6;

/** Returns how many cells of at least `minCellWidth` fit in a row of a `CardGrid`. */
export function useColumnCount(minCellWidth: number): number {
  const { width } = useWindowDimensions();
  // The screen and the card are each padded on both sides.
  const gridWidth = Math.min(width, sizes.maxContentWidth) - 4 * spacing.lg;
  return Math.max(1, Math.floor((gridWidth + GAP) / (minCellWidth + GAP)));
}

interface CardGridProps {
  columnCount: number;
  children: ReactNode;
}

/** Lays its children out in equal columns across a `Card`. */
export function CardGrid({ columnCount, children }: CardGridProps): ReactElement {
  // Rounded down, so that a row never wraps early.
  const width = `${Math.floor(1e4 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
