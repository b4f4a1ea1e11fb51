import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { spacing } from '../../theme';
import { RecoveredFilePreview } from './RecoveredFilePreview';

interface RecoveredFileSheetProps {
  fileName: string;
  title: string;
  onDelete: () => void;
  onShare: () => void;
  onClose: () => void;
}

export function RecoveredFileSheet({
  fileName,
  title,
  onShare,
  onDelete,
  onClose,
}: RecoveredFileSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const sheetRef = useRef<SheetHandle>(null);
  return (
    <Sheet ref={sheetRef} isOpen title={title} onClose={onClose}>
      <RecoveredFilePreview fileName={fileName} isUncropped style={{ height: height * 0.45 }} />
      <View style={styles.actions}>
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructive"
          size="main"
          onPress={onDelete}
          style={styles.action}
        />
        <Button
          label="Share"
          icon="share-outline"
          onPress={() => sheetRef.current?.slideDown(onShare)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
