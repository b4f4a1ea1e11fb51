import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { useActions } from '../../providers/AppStoreProvider';
import { isRecoveredReport } from '../../storage/recoveredFiles';
import { radius, useTheme } from '../../theme';

interface RecoveredFilePreviewProps {
  fileName: string;
  /** Shows the whole photo instead of filling the frame. */
  isUncropped?: boolean;
  style: StyleProp<ViewStyle>;
}

function RecoveredPhoto({
  fileName,
  isUncropped,
}: Omit<RecoveredFilePreviewProps, 'style'>): ReactElement {
  const actions = useActions();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    actions.getRecoveredPhotoUri(fileName).then(setUri, () => setUri(null));
  }, [actions, fileName]);

  if (uri === undefined) return <View testID="loading-photo" />;
  return (
    <PhotoImage
      uri={uri}
      contentFit={isUncropped ? 'contain' : 'cover'}
      fallback={<Icon name="alert-circle-outline" size={32} tone="warning" />}
    />
  );
}

export function RecoveredFilePreview({
  fileName,
  isUncropped,
  style,
}: RecoveredFilePreviewProps): ReactElement {
  const { colors, tones } = useTheme();
  const isReport = isRecoveredReport(fileName);
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: isReport ? tones.critical.tint : colors.fill },
        style,
      ]}
    >
      {isReport ? (
        <Icon name="document-text" size={40} tone="critical" />
      ) : (
        <RecoveredPhoto key={fileName} fileName={fileName} isUncropped={isUncropped} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
});
