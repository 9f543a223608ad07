import { selectKeySentences } from '../text/selectKeySentences.js';

/** A text of this many sentences is its own summary. */
const SHORT_SENTENCE_COUNT = 3;
const LIST_SECTIONS = ['agreements', 'actionItems'];

function selectSentences(sentences, section, maxCount) {
  // Key-sentence selection would drop entries that are each a decision.
  if (LIST_SECTIONS.includes(section)) return sentences.slice(0, 2 * maxCount);
  if (sentences.length <= SHORT_SENTENCE_COUNT) return sentences;
  const keyTexts = new Set(
    selectKeySentences(sentences.map(({ text }) => text).join('\n'), { maxCount }),
  );
  return sentences.filter(({ text }) => keyTexts.delete(text));
}

/**
 * Returns the key sentences of one item's `chunks`, as `[{ text, section, startS }]`, with about
 * `maxCount` for each section. A meeting's agenda counts only while it has no other section.
 */
export function summarizeChunks(chunks, maxCount) {
  const allSections = [...new Set(chunks.map(({ section }) => section))];
  const sections = allSections.filter(
    (section) => section !== 'agenda' || allSections.length === 1,
  );
  return sections.flatMap((section) => {
    // The stored summary of a recording repeats sentences of its transcript.
    const seenTexts = new Set();
    const sentences = chunks
      .flatMap((chunk) => (chunk.section === section ? chunk.sentences : []))
      .filter(({ text }) => !seenTexts.has(text) && seenTexts.add(text));
    const bodySentences = sentences.filter(({ isHeading }) => !isHeading);
    return selectSentences(
      bodySentences.length > 0 ? bodySentences : sentences,
      section,
      maxCount,
    ).map(({ text, startS }) => ({ text, section, startS }));
  });
}
