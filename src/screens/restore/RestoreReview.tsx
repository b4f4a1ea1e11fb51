import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { BottomBarButton } from '../../components/BottomBarButton';
import { Card } from '../../components/Card';
import { InspectionRow } from '../../components/InspectionRow';
import { Screen } from '../../components/Screen';
import type { Inspection } from '../../domain/inspection/inspection';
import { getVerdict } from '../../domain/inspection/verdict';
import type { RestoreConflict } from '../../storage/backup/restorePlanner';
import type { RestorePreview } from '../../store/actions/restoreActions';
import { spacing } from '../../theme';
import { ConflictCard } from './ConflictCard';
import { RestoreSummary } from './RestoreSummary';

type ReviewItem =
  | { kind: 'heading'; title: string }
  | ({ kind: 'conflict' } & RestoreConflict)
  | { kind: 'addition'; inspection: Inspection };

interface RestoreReviewProps {
  header: ReactNode;
  preview: RestorePreview;
  onRestore: (keepBothIds: ReadonlySet<string>) => void;
}

export function hasChanges(preview: RestorePreview): boolean {
  const { additions, conflicts, repairedFilePaths, settings } = preview;
  const lists = [additions, conflicts, repairedFilePaths, Object.keys(settings)];
  return lists.some((list) => list.length > 0);
}

function createSection(title: string, items: ReviewItem[]): ReviewItem[] {
  return items.length === 0 ? [] : [{ kind: 'heading', title }, ...items];
}

function getItems({ conflicts, additions }: RestorePreview): ReviewItem[] {
  return [
    ...createSection(
      'Different on this phone',
      conflicts.map((conflict) => ({ kind: 'conflict', ...conflict })),
    ),
    ...createSection(
      'New to this phone',
      additions.map(({ inspection }) => ({ kind: 'addition', inspection })),
    ),
  ];
}

/** Where the phone's record is unreadable, the backup's is the only one that can be opened. */
function getInitialKeepBothIds({ conflicts }: RestorePreview): ReadonlySet<string> {
  const unreadable = conflicts.filter(({ phoneInspection }) => phoneInspection === null);
  return new Set(unreadable.map(({ inspection }) => inspection.id));
}

export function RestoreReview({ header, preview, onRestore }: RestoreReviewProps): ReactElement {
  const [keepBothIds, setKeepBothIds] = useState(() => getInitialKeepBothIds(preview));
  const items = useMemo(() => getItems(preview), [preview]);

  function setKeepsBoth(inspectionId: string, keepsBoth: boolean): void {
    const otherIds = [...keepBothIds].filter((id) => id !== inspectionId);
    setKeepBothIds(new Set(keepsBoth ? [...otherIds, inspectionId] : otherIds));
  }

  function renderContent(item: ReviewItem): ReactElement {
    switch (item.kind) {
      case 'heading':
        return (
          <AppText role="heading" variant="label" tone="secondary" style={styles.heading}>
            {item.title}
          </AppText>
        );
      case 'conflict':
        return (
          <ConflictCard
            conflict={item}
            keepsBoth={keepBothIds.has(item.inspection.id)}
            onChange={(keepsBoth) => setKeepsBoth(item.inspection.id, keepsBoth)}
          />
        );
      case 'addition':
        return (
          <Card style={styles.addition}>
            <InspectionRow
              inspection={item.inspection}
              detail="supplier"
              outcome={getVerdict(item.inspection).outcome}
            />
          </Card>
        );
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <BottomBarButton
            label="Restore"
            icon="arrow-undo-outline"
            onPress={() => onRestore(keepBothIds)}
          />
        </BottomBar>
      }
    >
      <FlashList
        data={items}
        extraData={keepBothIds}
        getItemType={({ kind }) => kind}
        keyExtractor={(item) => (item.kind === 'heading' ? item.title : item.inspection.id)}
        renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
        ListHeaderComponent={<RestoreSummary preview={preview} keepBothIds={keepBothIds} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  addition: { paddingVertical: spacing.md },
  heading: { paddingTop: spacing.sm },
});
