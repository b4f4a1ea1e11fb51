import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import type { Inspection } from '../../domain/inspection/inspection';
import { spacing, useTheme } from '../../theme';

export type DetailSection = 'defects' | 'checks' | 'photos';

interface SectionTabsProps {
  inspection: Inspection;
  section: DetailSection;
  onChange: (section: DetailSection) => void;
}

export function SectionTabs({ inspection, section, onChange }: SectionTabsProps): ReactElement {
  const { colors } = useTheme();
  const { defects, checks, generalPhotos } = inspection;
  const setCheckCount = checks.filter(({ result }) => result !== null).length;
  return (
    <View style={[styles.tabs, { backgroundColor: colors.background }]}>
      <SegmentedControl
        kind="tabs"
        label="Sections"
        options={[
          { value: 'defects', label: `Defects ${defects.length}` },
          { value: 'checks', label: `Checks ${setCheckCount}/${checks.length}` },
          { value: 'photos', label: `Photos ${generalPhotos.length}` },
        ]}
        value={section}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
