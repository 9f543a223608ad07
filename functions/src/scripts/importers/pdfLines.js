const WORD_GAP_EM = 0.12;
const CELL_GAP_EM = 0.9;
const MAX_MARKER_GAP_EM = 3.5;
const MARGIN_FRACTION = 0.075;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

// Symbol and Wingdings bullets map to the private use area.
export const LIST_MARKER_PATTERN =
  /^(?:[•◦▪▫■□●○‣⁃∙·➢➤►✓❖\uf000-\uf0ff]\s*|[-–*]\s+|(\d{1,3})[.)]\s+)/;
const LONE_BULLET_PATTERN = /^[•◦\uf000-\uf0ff]$/;
const PAGE_NUMBER_PATTERN = /^[-– ]*(?:(?:page|página|pág\.) )?\d+(?: ?(?:of|de|\/) ?\d+)?[-– ]*$/i;

/** Returns the value of `property` that the most characters in `spans` have. */
function findDominantValue(spans, property) {
  const lengthByValue = new Map();
  for (const { text, [property]: value } of spans) {
    lengthByValue.set(value, (lengthByValue.get(value) ?? 0) + text.length);
  }
  return [...lengthByValue].sort((first, second) => second[1] - first[1])[0]?.[0];
}

export function findBodyFont(spans) {
  const fontSize = findDominantValue(spans, 'fontSize');
  const bodySpans = spans.filter((span) => span.fontSize === fontSize);
  return { fontSize, fontName: findDominantValue(bodySpans, 'fontName') };
}

function hasSameBaseline(first, second) {
  const tolerance = 0.5 * Math.max(first.fontSize, second.fontSize);
  return Math.abs(first.baseline - second.baseline) < tolerance;
}

const isListMarker = (text) => `${text} `.replace(LIST_MARKER_PATTERN, '') === '';

/** A footnote number must not become one more digit of the number before it. */
function raiseSuperscript(first, second) {
  const isRaised =
    second.fontSize < first.fontSize * 0.85 &&
    second.baseline < first.baseline - first.fontSize * 0.2;
  return isRaised ? second.text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[digit]) : second.text;
}

function mergePair(first, second) {
  const gapEm = (second.left - first.right) / second.fontSize;
  const isSpaced = gapEm > WORD_GAP_EM;
  // Word draws its second-level bullet as the letter "o" in another font.
  const isBullet = first.text === 'o' && isSpaced && first.fontName !== second.fontName;
  const firstText = isBullet ? '•' : first.text;
  const hasMarker = isListMarker(firstText);
  const { baseline, fontSize } =
    hasMarker || second.text.length > first.text.length ? second : first;
  return {
    text: firstText + (isSpaced ? ' ' : '') + raiseSuperscript(first, second),
    left: first.left,
    right: Math.max(first.right, second.right),
    baseline,
    fontSize,
    fontName: hasMarker || first.fontName === second.fontName ? second.fontName : null,
  };
}

function mergeSpans(spans, getMaxGapEm) {
  const merged = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    const isAdjacent =
      previous &&
      hasSameBaseline(previous, span) &&
      span.left > previous.right - span.fontSize &&
      span.left - previous.right < getMaxGapEm(previous) * span.fontSize;
    merged.push(isAdjacent ? mergePair(merged.pop(), span) : span);
  }
  return merged;
}

/** Joins spans into phrases: the parts of a line that no gap as wide as a table's divides. */
export const mergePhrases = (spans) =>
  mergeSpans(spans, ({ text }) =>
    text === 'o' || isListMarker(text) ? MAX_MARKER_GAP_EM : CELL_GAP_EM,
  ).filter(({ text }) => !LONE_BULLET_PATTERN.test(text));

export const mergeLines = (phrases) => mergeSpans(phrases, () => Infinity);

/** Removes page numbers, and the headers and footers that repeat on at least half of `pages`. */
export function removeRunningText(pages, bodyFontSize) {
  const getKey = (phrase) => phrase.text.replace(/\d+/g, '0');
  const isInMargin = (phrase, { height }) =>
    phrase.fontSize <= bodyFontSize * 1.1 &&
    Math.min(phrase.baseline, height - phrase.baseline) < height * MARGIN_FRACTION;

  const pageCountByKey = new Map();
  for (const page of pages) {
    const keys = new Set(page.phrases.filter((phrase) => isInMargin(phrase, page)).map(getKey));
    for (const key of keys) pageCountByKey.set(key, (pageCountByKey.get(key) ?? 0) + 1);
  }
  const isRepeated = (phrase) =>
    pageCountByKey.get(getKey(phrase)) >= Math.max(2, pages.length / 2);

  return pages.map((page) => {
    const isPageNumber = (phrase) =>
      phrase.baseline > page.height * 0.8 &&
      PAGE_NUMBER_PATTERN.test(phrase.text) &&
      page.phrases.every(
        (other) => other === phrase || other.baseline < phrase.baseline - 2 * phrase.fontSize,
      );
    const phrases = page.phrases.filter(
      (phrase) => !(isInMargin(phrase, page) && isRepeated(phrase)) && !isPageNumber(phrase),
    );
    return { ...page, phrases };
  });
}
