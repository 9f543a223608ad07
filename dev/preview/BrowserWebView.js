import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

/** Comes before the page's own content security policy, which therefore does not block it. */
const MESSAGE_BRIDGE = `<script>
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, '*') };
</script>`;

/** The props of react-native-webview that the app uses, on a sandboxed iframe. */
export function BrowserWebView({ source, onMessage, style }) {
  const frameRef = useRef(null);
  const handleMessage = useEffectEvent((event) => {
    if (event.source === frameRef.current?.contentWindow) {
      onMessage({ nativeEvent: { data: event.data } });
    }
  });
  useEffect(() => {
    const controller = new AbortController();
    window.addEventListener('message', (event) => handleMessage(event), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);

  // Chromium leaves a frame blank if it navigates while its screen is hidden, so each page gets its own.
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe
        key={source.html}
        ref={frameRef}
        title="WebView"
        sandbox={onMessage ? 'allow-scripts' : ''}
        srcDoc={onMessage ? source.html.replace('<head>', `<head>${MESSAGE_BRIDGE}`) : source.html}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}
