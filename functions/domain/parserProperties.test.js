/** Properties of the parsers whose own test files hold only examples. */
import fc from 'fast-check';
import { parseEmailList } from './access/parseEmailList.js';
import { renderMarkdown } from './markdown/renderMarkdown.js';
import { formatRecurrenceRule, parseRecurrenceRule } from './recurrence/rule.js';
import { foldText } from './search/foldText.js';
import { findTerm, parseQuery } from './search/terms.js';
import { mergeText } from './sync/mergeText.js';
import { splitSentences } from './text/splitSentences.js';

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 300 });

const joinFragments = (...fragments) =>
  fc.string({ unit: fc.constantFrom(...fragments), size: 'medium' });

test('parseEmailList finds each address, whatever surrounds it', () => {
  const entry = fc.record({
    email: fc.stringMatching(/^[a-z]{1,5}([.'+-][a-z]{1,5})?@[a-z]{1,5}\.(com|es)$/),
    format: fc.constantFrom('$', 'Ana Ruiz <$>', '"Ruiz, Ana" <$>', "'$'", 'mailto:$', '($)'),
    separator: fc.constantFrom(' ', ',', '; ', '\t', '\n', '\r\n', '\u00a0'),
  });
  assertProperty(fc.array(entry), (entries) => {
    const text = entries
      .map(({ email, format, separator }) => format.split('$').join(email) + separator)
      .join('');
    const emails = [...new Set(entries.map(({ email }) => email))];
    expect(parseEmailList(text)).toEqual({ emails, invalidEntries: [] });
  });
});

test('parseRecurrenceRule inverts formatRecurrenceRule', () => {
  const date = fc.date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true });
  const rule = fc.record({
    frequency: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
    interval: fc.integer({ min: 1, max: 999 }),
    weekdayIndexes: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    untilDate: fc.option(date.map((value) => value.toISOString().slice(0, 10))),
  });
  assertProperty(rule, (parts) => {
    expect(parseRecurrenceRule(formatRecurrenceRule(parts))).toEqual({
      ...parts,
      weekdayIndexes: parts.frequency === 'weekly' ? parts.weekdayIndexes : [],
    });
  });
});

test('each term of parseQuery matches the text that it was typed from', () => {
  const query = joinFragments('"', '«', ' ', '-', '+', '#', 'a', 'Ñ', 'é', 'ß', '7', '😀', '中');
  assertProperty(query, (text) => {
    expect(parseQuery(text).filter((term) => findTerm(foldText(text), term) < 0)).toEqual([]);
  });
});

test('splitSentences drops only whitespace', () => {
  const prose = joinFragments('. ', '?', '¿', '…', '”', '\n', ' ', 'Sr.', 'J', 'Ana', 'va', '3');
  assertProperty(prose, (text) => {
    expect(splitSentences(text).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
});

test('renderMarkdown turns no typed text into a tag or an attribute', () => {
  const markdown = joinFragments(
    ...['[[', ']]', '|', '# ', '- [ ] ', '![', '[', '](', ')', 'canvas:a', 'data:image/png;', '`'],
    ...['\n', ' ', '"', '\\', '<x>', '" x="', '&lt;x&gt;', 'a'],
  );
  const options = {
    labels: { image: 'Image', openCanvas: 'Drawing' },
    canToggle: true,
    hasNote: () => true,
    renderCanvas: () => '',
  };
  assertProperty(markdown, (text) => {
    expect(renderMarkdown(text, options)).not.toMatch(/<x|\sx="[^>]*"[^>]*>/);
  });
});

test('mergeText keeps the new lines of the preferred side, and of both unless they conflict', () => {
  const baseLines = ['a', '', 'b', 'c', '', 'd'];
  const edits = fc.array(fc.record({ index: fc.nat(6), deleteCount: fc.nat(2) }), { maxLength: 3 });
  function applyEdits(side, sideEdits) {
    const lines = [...baseLines];
    sideEdits.forEach(({ index, deleteCount }, editIndex) =>
      lines.splice(index, deleteCount, `${side}${editIndex}`),
    );
    return lines.join('\n');
  }
  assertProperty(edits, edits, (preferredEdits, otherEdits) => {
    const preferredText = applyEdits('P', preferredEdits);
    const otherText = applyEdits('O', otherEdits);
    const baseText = baseLines.join('\n');
    const { text, hasConflict } = mergeText({ baseText, preferredText, otherText });
    const keptText = hasConflict ? preferredText : preferredText + otherText;
    expect(text.split('\n')).toEqual(expect.arrayContaining(keptText.match(/[PO]\d/g) ?? []));
  });
});
