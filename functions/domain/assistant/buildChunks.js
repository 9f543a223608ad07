import { splitSentences } from '../text/splitSentences.js';
import { listSections } from './listSections.js';
import { parseParagraphs } from './parseParagraphs.js';

/** A chunk ends with the first paragraph that takes it past this length, so an edit rarely moves a boundary. */
const MIN_CHUNK_LENGTH = 400;
const MAX_CHUNK_LENGTH = 1500;
const MAX_SENTENCE_LENGTH = 600;

const SENTENCE_PART_PATTERN = new RegExp(
  `\\S.{0,${MAX_SENTENCE_LENGTH - 1}}(?=\\s|$)|\\S{1,${MAX_SENTENCE_LENGTH}}`,
  'gu',
);

/** Returns `[{ sentences, isHeading }]`. Each sentence is `{ text, startS }`, with a null `startS` outside a recording. */
function listParagraphs(passages) {
  return passages.flatMap(({ text, startSeconds = null }) =>
    (startSeconds === null ? parseParagraphs(text ?? '') : [{ text }]).map((paragraph) => ({
      isHeading: Boolean(paragraph.isHeading),
      sentences: splitSentences(paragraph.text)
        .flatMap((sentence) => sentence.match(SENTENCE_PART_PATTERN) ?? [])
        .map((sentence) => ({ text: sentence, startS: startSeconds })),
    })),
  );
}

function groupSentences(paragraphs) {
  const groups = [];
  let length = Infinity;
  paragraphs.forEach(({ sentences, isHeading }, index) => {
    const followsHeading = paragraphs[index - 1]?.isHeading;
    if (!followsHeading && (isHeading || length >= MIN_CHUNK_LENGTH)) length = Infinity;
    for (const sentence of sentences) {
      if (length + sentence.text.length > MAX_CHUNK_LENGTH) {
        groups.push([]);
        length = 0;
      }
      groups.at(-1).push({ ...sentence, isHeading });
      length += sentence.text.length + 1;
    }
  });
  return groups;
}

/**
 * Splits a document into `[{ section, sentences }]`, where a sentence is `{ text, startS, isHeading }`.
 * The title is the first sentence of a task, an event and a document with no other text.
 */
export function buildChunks(collection, document, children) {
  const titleSentence = { text: document.title, startS: null, isHeading: false };
  const leadParagraphs = ['tasks', 'events'].includes(collection)
    ? [{ sentences: [titleSentence], isHeading: false }]
    : [];
  const chunks = Object.entries(listSections(collection, document, children)).flatMap(
    ([section, passages]) =>
      groupSentences([...leadParagraphs, ...listParagraphs(passages)]).map((sentences) => ({
        section,
        sentences,
      })),
  );
  return chunks.length > 0 ? chunks : [{ section: 'body', sentences: [titleSentence] }];
}
