import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLevel, LEVELS, type Level } from '../../domain/sampling/parameters';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: formatLevel(value) }));

const LEVEL_EXPLANATIONS = {
  'Level II':
    'The usual choice for a pre-shipment inspection. Use it unless the buyer names another.',
  'Level I':
    'Less than half the units of level II on most lots. Quicker, but more bad lots get through.',
  'Level III':
    'About one and a half times the units of level II. For a new supplier or costly goods.',
  'Special levels S-1 to S-4':
    'Very small samples, for tests that are slow or destroy the product.',
};

interface LevelControlProps {
  value: Level;
  onChange: (level: Level) => void;
  /** Drawn at the end of the label's line. */
  accessory?: ReactNode;
}

export function LevelControl({ value, onChange, accessory }: LevelControlProps): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <View style={styles.control}>
      <View style={styles.labelRow}>
        <Touchable
          aria-label="About inspection levels"
          onPress={() => setIsHelpOpen(true)}
          style={styles.label}
        >
          <AppText variant="label" tone="secondary" style={styles.labelText}>
            Inspection level
          </AppText>
          <Icon name="information-circle-outline" size={18} tone="secondary" />
        </Touchable>
        {accessory}
      </View>
      <SegmentedControl
        label="Inspection level"
        options={LEVEL_OPTIONS}
        value={value}
        onChange={onChange}
      />
      <Sheet
        isOpen={isHelpOpen}
        onClose={() => setIsHelpOpen(false)}
        title="Inspection levels"
        message="The level sets how many units are checked. A larger sample tells good lots from bad more reliably."
      >
        {Object.entries(LEVEL_EXPLANATIONS).map(([name, explanation]) => (
          <View key={name}>
            <AppText weight="semibold">{name}</AppText>
            <AppText tone="secondary">{explanation}</AppText>
          </View>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label's line is a full touch target high, so it replaces the card's gap above it.
  control: { marginTop: -spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
  },
  labelText: { flexShrink: 1 },
});
