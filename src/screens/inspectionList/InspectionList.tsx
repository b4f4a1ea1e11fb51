import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { Inspection } from '../../domain/inspection/inspection';
import {
  cacheSearchTexts,
  filterInspections,
  type InspectionFilter,
} from '../../domain/inspection/inspectionFilter';
import { getCalendarDate } from '../../domain/text/dates';
import { useDeleteInspection } from '../../hooks/useDeleteInspection';
import { useServices } from '../../providers/ServicesProvider';
import { useToastOffset } from '../../providers/ToastProvider';
import { radius, shadows, sizes, spacing } from '../../theme';
import { BackupReminder } from './BackupReminder';
import { FilterChips } from './FilterChips';
import { InspectionCard } from './InspectionCard';
import { LoadingFooter } from './LoadingFooter';
import { NoMatches } from './NoMatches';
import { RecoveryNotices } from './RecoveryNotices';
import { SearchField } from './SearchField';
import { useFocusedAppState } from './useFocusedAppState';

const BUTTON_CLEARANCE = sizes.mainButton + spacing.lg;

// The default would keep the old first card in place and push a new inspection out of view.
const SCROLL_ANCHORING = { disabled: true };

const getKey = ({ id }: Inspection): string => id;

export function InspectionList({ onCreate }: { onCreate: () => void }): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { bottom } = useSafeAreaInsets();
  const deleteInspection = useDeleteInspection();
  const inspections = useFocusedAppState((state) => state.inspections);
  const isLoading = useFocusedAppState((state) => state.loadStatus === 'partial');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<InspectionFilter>('all');
  const matches = useMemo(
    () => filterInspections(inspections, query, filter),
    [inspections, query, filter],
  );
  const today = getCalendarDate(clock.getNow());
  useToastOffset(BUTTON_CLEARANCE);

  const openInspection = useCallback(
    ({ id }: Inspection) => {
      Keyboard.dismiss();
      navigation.navigate('InspectionDetail', { inspectionId: id });
    },
    [navigation],
  );
  const renderItem = useCallback<ListRenderItem<Inspection>>(
    ({ item }) => (
      <InspectionCard
        inspection={item}
        today={today}
        onOpen={openInspection}
        onDelete={deleteInspection}
      />
    ),
    [today, openInspection, deleteInspection],
  );

  function clearSearch(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen>
      <FlashList
        data={matches}
        renderItem={renderItem}
        keyExtractor={getKey}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottom + BUTTON_CLEARANCE + spacing.lg }}
        ListHeaderComponent={
          <View style={styles.header}>
            <RecoveryNotices />
            <BackupReminder />
            <SearchField
              value={query}
              onChange={setQuery}
              onFocus={() => cacheSearchTexts(inspections)}
            />
            <FilterChips value={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={
          isLoading ? null : <NoMatches query={query} filter={filter} onClear={clearSearch} />
        }
        ListFooterComponent={isLoading ? <LoadingFooter /> : null}
      />
      <Button
        label="New inspection"
        icon="add"
        onPress={onCreate}
        style={[styles.floatingButton, { bottom: bottom + spacing.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: 20,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
});
