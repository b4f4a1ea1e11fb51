import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { getReadingState, type ToleranceBand } from '../../domain/checks/measurement';
import { appendBlankReading, parseReading } from '../../domain/checks/measurementForm';
import { MAX_READING_COUNT } from '../../domain/inspection/limits';
import { spacing, useTheme } from '../../theme';
import { DECIMAL_KEYBOARD_TYPE, type CheckFormControl } from './checkFormControl';
import { FieldRow } from './FieldRow';
import { READING_STATE_LABELS, ReadingFlag } from './ReadingFlag';

interface ReadingFieldsProps {
  control: CheckFormControl;
  /** Null while the nominal value or a tolerance is not valid. */
  band: ToleranceBand | null;
}

export function ReadingFields({ control, band }: ReadingFieldsProps): ReactElement {
  const { color, tint } = useTheme().tones.critical;
  const { field, formState } = useController({ control, name: 'measurement.readings' });
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);
  const inputs = useRef<(TextInput | null)[]>([]);
  const readings = field.value;

  function setReading(index: number, text: string): void {
    field.onChange(
      appendBlankReading(
        readings.map((other, otherIndex) => (otherIndex === index ? text : other)),
      ),
    );
  }

  function renderReading(index: number): ReactElement {
    const text = readings[index];
    if (text === undefined) return <View />;
    const result = parseReading(text);
    const state =
      band && result.ok && result.value !== null ? getReadingState(result.value, band) : null;
    // Text that is still being typed, such as "-", is not an error yet.
    const isErrorShown = index !== focusedIndex || formState.isSubmitted;
    const isLast = index === readings.length - 1;
    return (
      <TextField
        ref={(input) => {
          inputs.current[index] = input;
          if (index === 0) field.ref(input);
        }}
        label={`Reading ${index + 1}`}
        accessory={state && <ReadingFlag state={state} />}
        {...(state && { accessibilityHint: READING_STATE_LABELS[state] })}
        error={!result.ok && isErrorShown ? result.reason : undefined}
        value={text}
        keyboardType={DECIMAL_KEYBOARD_TYPE}
        autoCorrect={false}
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={() => inputs.current[index + 1]?.focus()}
        onChangeText={(newText) => setReading(index, newText)}
        onFocus={() => setFocusedIndex(index)}
        onBlur={() => setFocusedIndex(null)}
        inputStyle={
          state !== null &&
          state !== 'within' && { borderColor: color, outlineColor: color, backgroundColor: tint }
        }
      />
    );
  }

  return (
    <View style={styles.readings}>
      {Array.from({ length: Math.ceil(readings.length / 2) }, (_, rowIndex) => (
        <FieldRow key={rowIndex}>
          {renderReading(2 * rowIndex)}
          {renderReading(2 * rowIndex + 1)}
        </FieldRow>
      ))}
      {readings.length >= MAX_READING_COUNT && (
        <AppText variant="caption" tone="secondary">
          {`A check holds up to ${MAX_READING_COUNT} readings. Add another check for more.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { gap: spacing.md },
});
