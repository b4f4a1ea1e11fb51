import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import type { Defect } from '../../domain/defects/defect';
import { AQL_FIELD_NAMES } from '../../domain/inspection/classPlans';
import type { Inspection } from '../../domain/inspection/inspection';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useActions } from '../../providers/AppStoreProvider';
import { spacing, useTheme } from '../../theme';
import { ChecksSection } from './checks/ChecksSection';
import { DefectRow } from './defects/DefectRow';
import { DefectsFooter } from './defects/DefectsFooter';
import { useDefectIncrement } from './defects/useDefectIncrement';
import { getSectionOptions, type DetailSection } from './detailSections';
import { PhotosSection } from './photos/PhotosSection';
import { InspectionSummary } from './summary/InspectionSummary';
import { VerdictStrip } from './VerdictStrip';

type DetailItem = 'summary' | 'tabs' | Defect;

const STICKY_INDICES = [1];
const FIRST_DEFECT_INDEX = 2;

const SECTION_FOOTERS = { defects: DefectsFooter, checks: ChecksSection, photos: PhotosSection };

interface DetailListProps {
  inspection: Inspection;
  section: DetailSection;
  onSectionChange: (section: DetailSection) => void;
}

/** Unclassified defects come first. The order never depends on a quantity, which +1 changes. */
function getItems({ defects }: Inspection, section: DetailSection): DetailItem[] {
  if (section !== 'defects') return ['summary', 'tabs'];
  return [
    'summary',
    'tabs',
    ...defects.filter(({ severity }) => severity === null),
    ...defects.filter(({ severity }) => severity !== null),
  ];
}

const getItemKey = (item: DetailItem): string => (typeof item === 'string' ? item : item.id);
const getItemType = (item: DetailItem): string => (typeof item === 'string' ? item : 'defect');

export function DetailList({
  inspection,
  section,
  onSectionChange,
}: DetailListProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { openDefectEditor } = useActions();
  const { openEditor } = useOpenEditor();
  const incrementDefect = useDefectIncrement();
  const isDraft = inspection.status === 'draft';
  const items = getItems(inspection, section);
  const SectionFooter = SECTION_FOOTERS[section];

  const openDefect = useCallback(
    ({ id: defectId, inspectionId }: Defect) => {
      if (isDraft) openEditor(() => openDefectEditor(inspectionId, defectId));
      else navigation.navigate('DefectEditor', { inspectionId, defectId });
    },
    [isDraft, openEditor, openDefectEditor, navigation],
  );

  function renderItem({ item, index, target }: ListRenderItemInfo<DetailItem>): ReactElement {
    if (item === 'summary') return <InspectionSummary inspection={inspection} />;
    if (item === 'tabs') {
      return (
        <View style={{ backgroundColor: colors.background }}>
          {target === 'StickyHeader' && <VerdictStrip inspection={inspection} />}
          <View style={styles.tabs}>
            <SegmentedControl
              kind="tabs"
              label="Sections"
              options={getSectionOptions(inspection)}
              value={section}
              onChange={onSectionChange}
            />
          </View>
        </View>
      );
    }
    return (
      <DefectRow
        defect={item}
        isCounted={item.severity === null || inspection[AQL_FIELD_NAMES[item.severity]] !== 'none'}
        isFirst={index === FIRST_DEFECT_INDEX}
        isLast={index === items.length - 1}
        onOpen={openDefect}
        onIncrement={isDraft ? incrementDefect : undefined}
      />
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      stickyHeaderIndices={STICKY_INDICES}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={<SectionFooter inspection={inspection} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
