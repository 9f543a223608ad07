/** Texts on which a parser with superlinear time or memory does not finish. */
import { parseEmailList } from '../../functions/domain/access/parseEmailList.js';
import { buildChunks } from '../../functions/domain/assistant/buildChunks.js';
import { renderMarkdown } from '../../functions/domain/markdown/renderMarkdown.js';
import { MAX_NOTE_LENGTH } from '../../functions/domain/notes/collections.js';
import { listWikilinks } from '../../functions/domain/notes/wikilinks.js';
import { parseQuickAdd } from '../../functions/domain/parseQuickAdd.js';
import { parseSlides } from '../../functions/domain/scripts/parseSlides.js';
import { mergeText } from '../../functions/domain/sync/mergeText.js';
import { splitSentences } from '../../functions/domain/text/splitSentences.js';
import { parseInvitation } from '../../functions/src/meetings/parseInvitation.js';

const MILLION = 1_000_000;
const OPTIONS = { now: 0, timeZone: 'Europe/Madrid', locale: 'es', fileName: 'a.ics' };

/** Each unit opens a construct that is never closed. */
const MARKDOWN_TEXTS = ['[[a', '[a](', '*a ', '`a``', '> ', '|-', 'Sr. '].map(
  (unit) => `a ${unit.repeat(MAX_NOTE_LENGTH / unit.length - 1)}`,
);

const countTexts = (isExpected) => MARKDOWN_TEXTS.filter(isExpected).length;

export const REPETITIVE_INPUTS = [
  {
    description: 'a note of unclosed markup renders, with no link',
    expected: MARKDOWN_TEXTS.length,
    getResult: () =>
      countTexts((text) => renderMarkdown(text, {}) !== '' && listWikilinks(text).length === 0),
  },
  {
    description: 'a note of unclosed markup is indexed',
    expected: MARKDOWN_TEXTS.length,
    getResult: () =>
      countTexts((bodyMd) => buildChunks('notes', { title: 'a', bodyMd }, {}).length > 0),
  },
  {
    description: 'a script of unclosed markup is one slide',
    expected: MARKDOWN_TEXTS.length,
    getResult: () => countTexts((text) => parseSlides(text).length === 1),
  },
  {
    description: 'a million abbreviations are one sentence',
    expected: 1,
    getResult: () => splitSentences('Sr. '.repeat(MILLION)).length,
  },
  {
    description: 'a note of 100,000 equal lines merges',
    expected: false,
    getResult() {
      const baseText = 'a\n'.repeat(MAX_NOTE_LENGTH / 2);
      return mergeText({ baseText, preferredText: `b\n${baseText}`, otherText: `${baseText}c` })
        .hasConflict;
    },
  },
  {
    description: 'quick add reads no phrase from a megabyte',
    expected: 0,
    getResult: () => parseQuickAdd('a las 5 '.repeat(MILLION / 8), OPTIONS).matches.length,
  },
  {
    description: 'a list of a million invalid addresses reports the first 100',
    expected: 100,
    getResult: () => parseEmailList('a\n'.repeat(MILLION)).invalidEntries.length,
  },
  {
    description: 'an invitation with 3 million escapes keeps the start of its description',
    expected: 'ab',
    async getResult() {
      const description = 'ab\\,'.repeat(3 * MILLION);
      const text = `BEGIN:VEVENT\nUID:a\nDESCRIPTION:${description}\nEND:VEVENT`;
      return (await parseInvitation(Buffer.from(text), OPTIONS)).description.slice(0, 2);
    },
  },
];
