import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getSlideText } from '../../../../functions/domain/scripts/prompter';
import { renderSlideHtml } from '../../../../functions/domain/scripts/renderSlidesHtml';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from '../../../../functions/domain/scripts/slideLayout';
import { RADIUS } from '../../../constants/layout';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';

/** Shows `slide` at 16:9, centred when it `fillsParent`. Touches pass through, to the swipe gesture. */
export function SlideView({ slide, fillsParent }) {
  const { locale } = useTranslation();
  const { colors } = useTheme();
  const { WebView } = useServices();
  const [crashCount, setCrashCount] = useState(0);
  const source = useMemo(() => ({ html: renderSlideHtml(slide, { locale }) }), [slide, locale]);
  const remountWebView = () => setCrashCount(crashCount + 1);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={getSlideText(slide)}
      style={[styles.slide, fillsParent ? styles.fill : styles.widescreen]}
    >
      <View aria-hidden style={styles.page}>
        <WebView
          key={crashCount}
          source={source}
          javaScriptEnabled={false}
          scrollEnabled={false}
          textZoom={100}
          onContentProcessDidTerminate={remountWebView}
          onRenderProcessGone={remountWebView}
          style={{ backgroundColor: colors.scrim }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: {
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  widescreen: { aspectRatio: SLIDE_WIDTH / SLIDE_HEIGHT },
  page: { flex: 1, pointerEvents: 'none' },
});
