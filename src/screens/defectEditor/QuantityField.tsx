import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { QUANTITY_RANGE } from '../../domain/defects/defectForm';
import { getQuantityHint, getQuantityWarning } from '../../domain/defects/defectGuidance';
import type { Inspection } from '../../domain/inspection/inspection';
import { parseWholeNumber } from '../../domain/text/wholeNumber';
import { useServices } from '../../providers/ServicesProvider';
import { fontFamilies, spacing, useFontScale } from '../../theme';
import type { DefectControl } from './defectControl';

const INPUT_WIDTH = 56;
const MIN_LABEL_WIDTH = 110;

interface QuantityFieldProps {
  control: DefectControl;
  inspection: Inspection;
  defectId: string;
}

export function QuantityField({ control, inspection, defectId }: QuantityFieldProps): ReactElement {
  const { haptics } = useServices();
  const fontScale = useFontScale();
  const severity = useWatch({ control, name: 'severity' });
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'quantity' });

  const parsed = parseWholeNumber(value, QUANTITY_RANGE);
  const quantity = parsed.ok ? parsed.value : null;
  // An empty field is on its way to a new number, so it is refused only on Save.
  const error = parsed.ok || value === '' ? fieldState.error?.message : parsed.reason;
  const hint = getQuantityHint(inspection, severity);
  const warning =
    quantity === null ? null : getQuantityWarning(inspection, { id: defectId, severity, quantity });

  function stepQuantity(delta: number): void {
    haptics.playEffect('selection');
    onChange(String(quantity === null ? QUANTITY_RANGE.min : quantity + delta));
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.text, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
          <AppText variant="label" tone="secondary">
            Quantity
          </AppText>
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        </View>
        <View style={styles.stepper}>
          <IconButton
            variant="tinted"
            icon="remove"
            label="Decrease quantity"
            isDisabled={quantity === QUANTITY_RANGE.min}
            onPress={() => stepQuantity(-1)}
          />
          <TextField
            ref={ref}
            label="Quantity"
            isLabelHidden
            accessibilityHint={error ?? hint}
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            inputStyle={[styles.input, { width: INPUT_WIDTH * Math.max(1, fontScale) }]}
          />
          <IconButton
            variant="tinted"
            icon="add"
            label="Increase quantity"
            isDisabled={quantity === QUANTITY_RANGE.max}
            onPress={() => stepQuantity(1)}
          />
        </View>
      </View>
      {error ? <FieldError message={error} /> : null}
      {warning ? <Notice isAlert title="Check the quantity" message={warning} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1 },
  stepper: { flexDirection: 'row', gap: spacing.sm },
  input: { paddingHorizontal: spacing.xs, textAlign: 'center', fontFamily: fontFamilies.semibold },
});
