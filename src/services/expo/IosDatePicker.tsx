import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Overlay } from '../../components/Overlay';
import { getCalendarDate } from '../../domain/text/dates';
import { contentColumn, radius, spacing, useTheme } from '../../theme';
import type { DatePickerProps } from '../types';

/** The calendar also reports a change of month or year, so the choice waits for Done. */
export function IosDatePicker({ value, onSelect, onCancel }: DatePickerProps): ReactElement {
  const { colors, tones, isDark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() => dayjs(value).toDate());
  return (
    <Overlay label="Choose a date" onRequestClose={onCancel}>
      <View style={[styles.container, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} onPress={onCancel} style={styles.container} />
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: bottom + spacing.md },
          ]}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={selectedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
            accentColor={tones.primary.color}
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.calendar}
          />
          <View style={styles.buttons}>
            <Button label="Cancel" variant="outlined" onPress={onCancel} style={styles.button} />
            <Button
              label="Done"
              onPress={() => onSelect(getCalendarDate(selectedDate))}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panel: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  calendar: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  button: { flex: 1 },
});
