/**
 * Runs in the page. Multiplies the font size and line height of each text by
 * `fontScale`, as a phone's text size setting does. It does not reach WebView content,
 * `adjustsFontSizeToFit` or the `fontScale` of `useWindowDimensions`.
 */
export function scaleText(fontScale) {
  const textSelector = '[dir=auto], span[style*=font-size]';
  const scaledElements = new WeakSet();

  /** react-native-web drops the scaling props from the DOM, so they are read from React's fibers. */
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function getScaledStyle(element) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    const scaleLength = (length) => (length === 'normal' ? length : `calc(${length} * ${scale})`);
    return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
  }

  function scaleNewElements() {
    const elements = [...document.querySelectorAll(textSelector)].filter(
      (element) => !scaledElements.has(element),
    );
    const styles = elements.map(getScaledStyle);
    elements.forEach((element, index) => {
      Object.assign(element.style, styles[index]);
      scaledElements.add(element);
    });
  }

  scaleNewElements();
  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
