import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, spacing } from '../../theme';

/** Fits nine digits at the default text size. */
const MIN_FIELD_WIDTH = 112;

/** Lays short fields out side by side, and wraps them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
