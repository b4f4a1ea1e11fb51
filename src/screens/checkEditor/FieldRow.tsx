import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useFontScale } from '../../theme';

/** Fits nine digits at the default text size. */
const MIN_FIELD_WIDTH = 112;

/** Lays short fields out side by side, and wraps them on a narrow screen or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const fontScale = useFontScale();
  const flexBasis = MIN_FIELD_WIDTH * fontScale;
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
  field: { flexGrow: 1 },
});
