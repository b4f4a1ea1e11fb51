import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  INSPECTION_TYPE_LABELS,
  INSPECTION_TYPES,
  type InspectionType,
} from '../../domain/sampling/parameters';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { OptionSheet } from '../OptionSheet';
import { Touchable } from '../Touchable';

const DESCRIPTIONS: Record<InspectionType, string> = {
  normal: 'The starting point for any supplier.',
  tightened: 'Stricter limits, after 2 of the last 5 lots were rejected.',
  reduced: 'A smaller sample, after 10 accepted lots in a row, if the buyer agrees.',
};

const OPTIONS = INSPECTION_TYPES.map((value) => ({
  value,
  label: INSPECTION_TYPE_LABELS[value],
  description: DESCRIPTIONS[value],
}));

interface InspectionTypePickerProps {
  value: InspectionType;
  onChange: (inspectionType: InspectionType) => void;
}

export function InspectionTypePicker({ value, onChange }: InspectionTypePickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = INSPECTION_TYPE_LABELS[value];
  return (
    <>
      <Touchable
        aria-label={`Inspection type, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" tone="primary">
          {label}
        </AppText>
        <Icon name="chevron-down" size={16} tone="primary" />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Inspection type"
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
