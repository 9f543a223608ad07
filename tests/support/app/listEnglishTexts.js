import { es } from 'date-fns/locale/es';
import { i18n } from '../../../src/i18n';

/** The text of every item in a language test. */
export const SAMPLE_TEXT = 'Muestra';

/** Names that come from the test's data or the device, in any language. */
const PROPER_NAMES = 'Example Studio Madrid UTC';
const TEXT_PROPS = ['accessibilityLabel', 'accessibilityHint', 'aria-label', 'placeholder'];

const listMessages = (tree) =>
  Object.values(tree).flatMap((value) => (typeof value === 'string' ? value : listMessages(value)));

/** Returns the lower-case words of 3 or more letters, without addresses and placeholder names. */
const listWords = (text) =>
  text
    .replace(/\S+@\S+|%\{\w+\}/g, ' ')
    .toLowerCase()
    .match(/\p{L}{3,}/gu) ?? [];

const listDateNames = (localizeName, count) =>
  Array.from({ length: count }, (_, index) =>
    ['wide', 'abbreviated'].map((width) => localizeName(index, { width })),
  ).flat();

const spanishMessages = new Set(listMessages(i18n.translations.es));
const englishMessages = new Set(listMessages(i18n.translations.en));
const spanishWords = new Set(
  [
    ...spanishMessages,
    ...listDateNames(es.localize.month, 12),
    ...listDateNames(es.localize.day, 7),
    SAMPLE_TEXT,
    PROPER_NAMES,
  ].flatMap(listWords),
);

const isEnglish = (text) =>
  (englishMessages.has(text) && !spanishMessages.has(text)) ||
  listWords(text).some((word) => !spanishWords.has(word));

/**
 * Returns the texts and labels under `root` that are an English-only message, or have a word that is
 * in no Spanish message. That also finds interpolated messages, dates and text with no translation.
 */
export function listEnglishTexts(root) {
  const texts = root
    .findAll((element) => typeof element.type === 'string')
    .flatMap(({ props }) => [props.children, ...TEXT_PROPS.map((name) => props[name])].flat());
  return [...new Set(texts.filter((text) => typeof text === 'string' && isEnglish(text)))];
}
