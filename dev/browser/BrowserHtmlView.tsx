import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlViewProps } from '../../src/services/types';

export function BrowserHtmlView({
  html,
  contentWidth,
  accessibilityLabel,
}: HtmlViewProps): ReactElement {
  const [size, setSize] = useState({ width: contentWidth, height: 0 });
  const scale = size.width / contentWidth || 1;

  return (
    <View
      role="img"
      aria-label={accessibilityLabel}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.container}
    >
      <iframe
        inert
        sandbox=""
        srcDoc={html}
        title={accessibilityLabel}
        style={{
          position: 'absolute',
          width: contentWidth,
          height: size.height / scale,
          border: 0,
          background: '#ffffff',
          colorScheme: 'light',
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
