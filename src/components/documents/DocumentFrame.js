import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { colors } from '../../styles/theme.js';

export function DocumentFrame({ html, title }) {
  // Android kills a WebView's renderer to free memory. That view stays blank, and must be replaced.
  const [restartCount, setRestartCount] = useState(0);
  return (
    <WebView
      key={restartCount}
      onRenderProcessGone={() => setRestartCount(restartCount + 1)}
      accessibilityLabel={title}
      source={{ html }}
      javaScriptEnabled={false}
      // The system's font size would push text out of the tables. Pinching still zooms.
      textZoom={100}
      style={{ backgroundColor: colors.fill }}
    />
  );
}
