import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the control's accessible name without drawing it. */
  isLabelHidden?: boolean;
  /** Drawn at the end of the label's line. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around any control. */
export function Field({
  label,
  isLabelHidden = false,
  accessory,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="label" tone="secondary" style={styles.label}>
            {label}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
