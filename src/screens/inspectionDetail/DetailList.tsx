import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { Defect } from '../../domain/defects/defect';
import { isDefectCounted } from '../../domain/inspection/classPlans';
import type { Inspection } from '../../domain/inspection/inspection';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useActions } from '../../providers/AppStoreProvider';
import { spacing } from '../../theme';
import { ChecksSection } from './checks/ChecksSection';
import { DefectRow } from './defects/DefectRow';
import { DefectsFooter } from './defects/DefectsFooter';
import { useDefectIncrement } from './defects/useDefectIncrement';
import { useNewDefect } from './defects/useNewDefect';
import { PhotosSection } from './photos/PhotosSection';
import { SectionTabs, type DetailSection } from './SectionTabs';
import { InspectionSummary } from './summary/InspectionSummary';
import { usePinnedHeader } from './usePinnedHeader';
import { VerdictStrip } from './VerdictStrip';

const SECTION_FOOTERS = { defects: DefectsFooter, checks: ChecksSection, photos: PhotosSection };

interface DetailListProps {
  inspection: Inspection;
  section: DetailSection;
  onSectionChange: (section: DetailSection) => void;
}

/** Unclassified defects come first. The order never depends on a quantity, which +1 changes. */
function sortDefects(defects: readonly Defect[]): Defect[] {
  return [
    ...defects.filter(({ severity }) => severity === null),
    ...defects.filter(({ severity }) => severity !== null),
  ];
}

const getDefectId = ({ id }: Defect): string => id;

export function DetailList({
  inspection,
  section,
  onSectionChange,
}: DetailListProps): ReactElement {
  const navigation = useNavigation();
  const { openDefectEditor } = useActions();
  const { openEditor } = useOpenEditor();
  const incrementDefect = useDefectIncrement();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Defect>>(null);
  const header = usePinnedHeader();
  const newDefect = useNewDefect(inspection.defects, listRef);
  const isDraft = inspection.status === 'draft';
  const defects = section === 'defects' ? sortDefects(inspection.defects) : [];
  const SectionFooter = SECTION_FOOTERS[section];

  // Completing or reopening changes the verdict, whose card may be scrolled out of view.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }, [isDraft, isMotionReduced]);

  const openDefect = useCallback(
    ({ id: defectId, inspectionId }: Defect) => {
      if (isDraft) openEditor(() => openDefectEditor(inspectionId, defectId));
      else navigation.navigate('DefectEditor', { inspectionId, defectId });
    },
    [isDraft, openEditor, openDefectEditor, navigation],
  );

  function showSection(newSection: DetailSection): void {
    onSectionChange(newSection);
    const animated = !isMotionReduced && !header.areTabsPinned;
    // The list cannot scroll that far until the new section is laid out.
    requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({ offset: header.tabsOffset, animated }),
    );
  }

  function renderDefect({ item, index }: ListRenderItemInfo<Defect>): ReactElement {
    const row = (
      <DefectRow
        defect={item}
        isCounted={isDefectCounted(inspection, item)}
        isFirst={index === 0}
        isLast={index === defects.length - 1}
        onOpen={openDefect}
        onIncrement={isDraft ? incrementDefect : undefined}
      />
    );
    if (item.id !== newDefect.id) return row;
    return <Animated.View style={newDefect.rowStyle}>{row}</Animated.View>;
  }

  const tabs = (
    <View onLayout={header.onTabsLayout}>
      <SectionTabs inspection={inspection} section={section} onChange={showSection} />
    </View>
  );
  return (
    <>
      <View style={styles.pinned}>
        {header.isVerdictPinned && <VerdictStrip inspection={inspection} />}
        {header.areTabsPinned && tabs}
      </View>
      <FlashList
        ref={listRef}
        data={defects}
        renderItem={renderDefect}
        keyExtractor={getDefectId}
        onScroll={header.onScroll}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            <View onLayout={header.onSummaryLayout}>
              <InspectionSummary inspection={inspection} />
            </View>
            {header.areTabsPinned ? <View style={{ height: header.tabsHeight }} /> : tabs}
          </>
        }
        ListFooterComponent={<SectionFooter inspection={inspection} />}
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
