import { useMemo, useState } from 'react';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { renderMarkdown, toggleCheckbox } from '../../functions/domain/markdown/renderMarkdown';
import { getTitleKey } from '../../functions/domain/notes/titles';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { showToast } from '../store/toasts/toastsSlice';
import { buildPreviewPage } from './markdown/buildPreviewPage';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;
const INITIAL_HEIGHT = 25;

/** The view passes a URL outside this list to the system, so `isOwnPage` must see every one. */
const ALL_ORIGINS = ['*'];
const isOwnPage = ({ url }) => url.startsWith('about:');

/**
 * Shows `markdown`, as tall as its content. In a parent with less room it shrinks and scrolls.
 *
 * - `onChange(markdown)`: lets checkboxes be ticked.
 * - `background`: the theme colour behind it.
 * - `heading`: the heading to open at.
 * - `hasNote(title)`, `renderCanvas(canvasId)`: see `renderMarkdown`. Keep their identities.
 * - `onAction(action)`: `{ type: 'wikilink', title, heading }` or `{ type: 'canvas', canvasId }`.
 */
export function MarkdownPreview({
  markdown,
  background = 'surface',
  heading,
  hasNote,
  renderCanvas,
  onChange,
  onAction,
  style,
}) {
  const { t, locale } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { WebView, createId } = useServices();
  const dispatch = useDispatch();
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const [scrollOffset, setScrollOffset] = useState(null);
  const [page, setPage] = useState({});
  const [viewKey, setViewKey] = useState(0);

  const canToggle = Boolean(onChange);
  const appearance = useMemo(
    () => ({ colors, background, fontScale, locale }),
    [colors, background, fontScale, locale],
  );
  const bodyHtml = useMemo(() => {
    const labels = { image: t('markdown.image'), openCanvas: t('canvas.open') };
    return renderMarkdown(markdown, { labels, canToggle, hasNote, renderCanvas });
  }, [t, markdown, canToggle, hasNote, renderCanvas]);

  if (page.bodyHtml !== bodyHtml || page.appearance !== appearance) {
    // The loaded page already shows its own tick, and loading it again would flicker.
    const source =
      page.tickedMarkdown === markdown
        ? page.source
        : {
            html: buildPreviewPage({
              bodyHtml,
              appearance,
              nonce: createId(),
              headingKey: heading && scrollOffset === null ? getTitleKey(heading) : null,
              scrollOffset: scrollOffset ?? 0,
            }),
          };
    setPage({ bodyHtml, appearance, source });
  }

  function handleCheckbox({ lineIndex }) {
    const tickedMarkdown = toggleCheckbox(markdown, lineIndex);
    setPage({ ...page, tickedMarkdown });
    onChange(tickedMarkdown);
  }

  function handleUrl({ url }) {
    const showFailure = () => dispatch(showToast({ messageKey: 'markdown.cannotOpenLink' }));
    if (EXTERNAL_URL_PATTERN.test(url)) Linking.openURL(url).catch(showFailure);
    else showFailure();
  }

  function handleMessage({ nativeEvent }) {
    const action = JSON.parse(nativeEvent.data);
    if (action.type === 'height') setHeight(action.height);
    else if (action.type === 'scroll') setScrollOffset(action.offset);
    else if (action.type === 'checkbox') handleCheckbox(action);
    else if (action.type === 'url') handleUrl(action);
    else onAction(action);
  }

  /** The system can end a WebView's process to free memory, and on Android the view is then unusable. */
  function replaceView() {
    setViewKey(viewKey + 1);
    setPage({});
  }

  return (
    <View style={[styles.container, { height }, style]}>
      <WebView
        key={viewKey}
        source={page.source}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isOwnPage}
        onMessage={handleMessage}
        onContentProcessDidTerminate={replaceView}
        onRenderProcessGone={replaceView}
        allowsLinkPreview={false}
        bounces={false}
        textZoom={100}
        style={{ backgroundColor: colors[background] }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexShrink: 1 } });
