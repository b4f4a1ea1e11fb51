import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';

export function CardHeading({ title, caption }: { title: string; caption: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
