import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { BottomBarButton } from '../../components/BottomBarButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SHARE_PROBLEM_TEXTS } from '../../components/problemTexts';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Touchable } from '../../components/Touchable';
import type { RootScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../providers/AppStoreProvider';
import { useDialog } from '../../providers/DialogProvider';
import { spacing } from '../../theme';
import { RecoveredFilePreview } from './RecoveredFilePreview';
import { RecoveredFileSheet } from './RecoveredFileSheet';
import { formatRecoveredCount, getRecoveredFileLabel } from './recoveredFileText';
import { useDeleteRecoveredFiles } from './useDeleteRecoveredFiles';

export function RecoveredPhotosScreen({
  navigation,
}: RootScreenProps<'RecoveredPhotos'>): ReactElement {
  const fileNames = useAppState((state) => state.recoveredFileNames);
  const actions = useActions();
  const { showMessage } = useDialog();
  const deleteFiles = useDeleteRecoveredFiles();
  const [openFileName, setOpenFileName] = useState<string | null>(null);
  const header = (
    <ScreenHeader title="Recovered photos" subtitle={formatRecoveredCount(fileNames)} />
  );

  async function shareFile(fileName: string): Promise<void> {
    const problem = SHARE_PROBLEM_TEXTS[await actions.shareRecoveredFile(fileName)];
    if (problem) await showMessage(problem);
  }

  if (fileNames.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="checkmark-done"
          tone="accept"
          title="No recovered photos"
          message="Every photo on this phone belongs to an inspection."
        >
          <Button label="Back to inspections" onPress={() => navigation.popTo('Home')} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <BottomBarButton
            label="Delete all"
            icon="trash-outline"
            variant="destructive"
            onPress={() => void deleteFiles(fileNames)}
          />
        </BottomBar>
      }
    >
      <FlashList
        data={fileNames}
        numColumns={3}
        keyExtractor={(fileName) => fileName}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <View style={styles.explanation}>
            <Notice
              tone="primary"
              message="Lotmark found these without an inspection. Tap one to view, share or delete it."
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={getRecoveredFileLabel(item, index)}
            onPress={() => setOpenFileName(item)}
            style={styles.tile}
          >
            <RecoveredFilePreview fileName={item} style={styles.preview} />
          </Touchable>
        )}
      />
      {openFileName !== null && fileNames.includes(openFileName) && (
        <RecoveredFileSheet
          fileName={openFileName}
          title={getRecoveredFileLabel(openFileName, fileNames.indexOf(openFileName))}
          onShare={() => void shareFile(openFileName)}
          onDelete={() => void deleteFiles([openFileName])}
          onClose={() => setOpenFileName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  explanation: { padding: spacing.xs, paddingBottom: spacing.sm },
  tile: { padding: spacing.xs },
  preview: { aspectRatio: 1 },
});
