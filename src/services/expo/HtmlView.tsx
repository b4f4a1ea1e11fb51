import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../types';

/** Both engines honour these tags after the document's end, where they leave its doctype first. */
function appendViewport(html: string, contentWidth: number): string {
  return (
    html +
    `<meta name="viewport" content="width=${contentWidth}, minimum-scale=0.1">` +
    '<style>html { -webkit-text-size-adjust: 100%; }</style>'
  );
}

export function HtmlView({ html, contentWidth, accessibilityLabel }: HtmlViewProps): ReactElement {
  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.container}>
      <WebView
        source={{ html: appendViewport(html, contentWidth) }}
        javaScriptEnabled={false}
        // The library opens a URL outside the whitelist in the browser, so all reach the callback.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        // An iPad otherwise uses desktop mode, which ignores the viewport.
        contentMode="mobile"
        dataDetectorTypes={['none']}
        textZoom={100}
        scrollEnabled={false}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        importantForAccessibility="no-hide-descendants"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
