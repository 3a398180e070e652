import { WebView } from 'react-native-webview';
import { colors } from '../../styles/theme.js';

export function DocumentFrame({ html, title }) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      javaScriptEnabled={false}
      style={{ backgroundColor: colors.fill }}
    />
  );
}
