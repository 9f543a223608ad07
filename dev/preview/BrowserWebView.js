import { View } from 'react-native';

/** The props of react-native-webview that the app uses, on a sandboxed iframe. */
export function BrowserWebView({ source, style }) {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe title="WebView" sandbox="" srcDoc={source.html} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
