import { sumBy } from '../sums.js';
import { getBlockText, parseBlocks } from './parseBlocks.js';
import { splitSlides } from './splitSlides.js';

const WORDS_PER_MINUTE = 140;
const MAX_SENTENCE_LENGTH = 280;
const SENTENCE_END_PATTERN = /[.!?…]["'”’»)]?(?=\s+[^\s\p{Ll}\d])/gu;
const ABBREVIATION_PATTERN =
  /(?:^|[\s.(])(?:\p{Lu}|Sra?|Sres|Srta|Dra?|Dña|Uds?|Avda|Mrs?|Ms|Prof|St|EE|vs|ej|e\.g|i\.e)\.$/u;

function getFirstSentence(paragraph) {
  const text = paragraph.slice(0, MAX_SENTENCE_LENGTH).replace(/\n/g, ' ');
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const sentence = text.slice(0, match.index + match[0].length);
    if (!ABBREVIATION_PATTERN.test(sentence)) return sentence;
  }
  return paragraph.length > MAX_SENTENCE_LENGTH ? `${text.replace(/\s+\S*$/, '')}…` : text;
}

function getContent(blocks, paragraphs) {
  const content = blocks.filter((block) => block.type !== 'paragraph');
  if (content[0]?.type === 'heading') content[0] = { type: 'title', runs: content[0].runs };
  if (content.length > 0 || paragraphs.length === 0) return content;
  return [{ type: 'sentence', runs: [{ text: getFirstSentence(paragraphs[0]) }] }];
}

function estimateSeconds(text) {
  const wordCount = text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;
  return Math.ceil((wordCount * 60) / WORDS_PER_MINUTE);
}

function parseSlide(source) {
  const blocks = parseBlocks(source);
  const paragraphs = blocks
    .filter((block) => block.type === 'paragraph')
    .map(getBlockText)
    .filter(Boolean);
  const content = getContent(blocks, paragraphs);
  const heading = content.find((block) => ['title', 'heading', 'sentence'].includes(block.type));
  const speakerText = paragraphs.join('\n\n');
  return {
    source,
    blocks,
    content,
    title: heading ? getBlockText(heading) : '',
    contentText: content
      .filter((block) => block !== heading)
      .map(getBlockText)
      .join('\n'),
    speakerText,
    seconds: estimateSeconds(speakerText || content.map(getBlockText).join(' ')),
  };
}

/**
 * Returns `{ offset, source, blocks, content, title, contentText, speakerText, seconds }` for each
 * slide. `content` holds the blocks that the slide shows: a leading heading has type `title`, and a
 * slide of paragraphs alone has one `sentence`. A slide with no speaker text is timed as read aloud.
 * A slide whose source is in `previousSlides` is not parsed again and keeps the same `content`.
 */
export function parseSlides(markdown, previousSlides = []) {
  const slidesBySource = new Map(previousSlides.map((slide) => [slide.source, slide]));
  return splitSlides(markdown).map(({ offset, source }) => ({
    ...(slidesBySource.get(source) ?? parseSlide(source)),
    offset,
  }));
}

export const getTotalSeconds = (slides) => sumBy(slides, (slide) => slide.seconds);
