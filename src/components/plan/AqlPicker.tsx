import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isCountingDefects, isTableAql } from '../../domain/inspection/classPlans';
import type { ClassAql } from '../../domain/inspection/inspection';
import { useServices } from '../../providers/ServicesProvider';
import { spacing, useFontScale } from '../../theme';
import { AppText } from '../AppText';
import type { FieldProps } from '../Field';
import { PickerField } from '../PickerField';
import { Sheet, type SheetHandle } from '../Sheet';
import { AqlGrid, type AqlGridProps } from './AqlGrid';

/** The narrowest window that holds three options to a row at the default text size. */
const THREE_COLUMN_WIDTH = 320;

interface AqlPickerProps<Value extends ClassAql> extends FieldProps, AqlGridProps<Value> {
  valueText: string;
  sheetTitle: string;
}

export function AqlPicker<Value extends ClassAql>({
  options,
  value,
  onChange,
  getPlan,
  sheetTitle,
  ...fieldProps
}: AqlPickerProps<Value>): ReactElement {
  const { haptics } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const sheetRef = useRef<SheetHandle>(null);
  const { width } = useWindowDimensions();
  const columnCount = width >= THREE_COLUMN_WIDTH * useFontScale() ? 3 : 2;
  const namedOptions = options.filter((option) => !isTableAql(option));
  const gridProps = { value, getPlan, onChange: handleChange };
  const groups = {
    'Percent defective': options.filter(
      (option) => isTableAql(option) && !isCountingDefects(option),
    ),
    'Defects per 100 units': options.filter(isCountingDefects),
  };
  const hasPlans = options.some((option) => getPlan(option) !== null);

  function handleChange(aql: Value): void {
    haptics.playEffect('selection');
    onChange(aql);
    sheetRef.current?.slideDown();
  }

  return (
    <>
      <PickerField {...fieldProps} icon="chevron-down" onPress={() => setIsOpen(true)} />
      <Sheet
        ref={sheetRef}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={sheetTitle}
        message="The worst average quality that the buyer tolerates. Lower is stricter. Consumer goods usually take 2.5 for major defects and 4.0 for minor."
      >
        <View role="radiogroup" aria-label={sheetTitle} style={styles.groups}>
          {namedOptions.length > 0 && (
            <AqlGrid
              {...gridProps}
              options={namedOptions}
              columnCount={Math.min(namedOptions.length, columnCount - 1)}
            />
          )}
          {Object.entries(groups).map(([name, groupOptions]) => (
            <View key={name} style={styles.group}>
              <View style={styles.groupHeader}>
                <AppText variant="label" tone="secondary">
                  {name}
                </AppText>
                {hasPlans && (
                  <AppText variant="caption" tone="secondary">
                    Sample size · Ac/Re
                  </AppText>
                )}
              </View>
              <AqlGrid {...gridProps} options={groupOptions} columnCount={columnCount} />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  group: { gap: spacing.xs },
  groupHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
