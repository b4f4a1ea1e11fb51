import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { Inspection } from '../../domain/inspection/inspection';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/inspection/limits';
import {
  suggestDescriptions,
  type DescriptionIndex,
} from '../../domain/suggestions/descriptionSuggestions';
import { radius, sizes } from '../../theme';
import { CommonDefectsSheet } from './CommonDefectsSheet';
import type { DefectControl } from './defectControl';

const MAX_SINGLE_LINE_LENGTH = 32;

interface DescriptionFieldProps {
  control: DefectControl;
  inspection: Inspection;
  index: DescriptionIndex;
}

export function DescriptionField({
  control,
  inspection,
  index,
}: DescriptionFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'description' });
  // Only typing narrows the chips, so that a wrong chip is corrected by tapping the right one.
  const [query, setQuery] = useState(value);
  // Fixed at mount: iOS replaces the native input, and drops its focus, when this changes.
  const [isMultiline] = useState(value.length > MAX_SINGLE_LINE_LENGTH);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipRowRef = useRef<ScrollView>(null);
  const suggestions = suggestDescriptions(index, query);

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label="Description"
        placeholder="What is wrong?"
        characterLimit={MAX_SHORT_TEXT_LENGTH}
        isCounterPinned
        multiline={isMultiline}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={value}
        error={fieldState.error?.message}
        onBlur={onBlur}
        onChangeText={(text) => {
          // The best match is the first chip.
          chipRowRef.current?.scrollTo({ x: 0, animated: false });
          setQuery(text);
          onChange(text);
        }}
      />
      {suggestions.length > 0 && (
        <ChipRow ref={chipRowRef} label="Suggested descriptions">
          {query === '' && (
            <IconButton
              variant="tinted"
              icon="list"
              iconSize={20}
              label="Browse common defects"
              onPress={() => setIsSheetOpen(true)}
              style={styles.browseButton}
            />
          )}
          {suggestions.map((description) => (
            <Chip key={description} label={description} onPress={() => onChange(description)} />
          ))}
        </ChipRow>
      )}
      {isSheetOpen && (
        <CommonDefectsSheet
          inspection={inspection}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  browseButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    borderRadius: radius.full,
  },
});
