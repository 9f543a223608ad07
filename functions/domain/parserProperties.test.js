/** Properties of the parsers whose own test files hold only examples. */
import fc from 'fast-check';
import { parseEmailList } from './access/parseEmailList.js';
import { readPeriod } from './assistant/readPeriod.js';
import { renderMarkdown } from './markdown/renderMarkdown.js';
import { formatCanvasBlock, listCanvasIds } from './notes/canvasBlocks.js';
import { completeWikilink } from './notes/linkCompletion.js';
import { listStrokes } from './notes/strokes.js';
import { noteTitleSchema, toNoteTitle } from './notes/titles.js';
import { formatRecurrenceRule, parseRecurrenceRule } from './recurrence/rule.js';
import { parseSlides } from './scripts/parseSlides.js';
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

test('readPeriod returns no period, or one of at least a day', () => {
  const question = joinFragments(
    ...['next ', 'last ', 'el ', 'de ', 'in ', 'by ', 'pasado ', 'viernes ', 'week ', 'days '],
    ...['febrero ', 'may ', 'mañana ', '0 ', '29 ', '31 ', '999 ', '2028 ', '31/2 ', '?'],
  );
  const now = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') });
  assertProperty(question, now, (text, nowMs) => {
    const { period } = readPeriod(text, { now: nowMs, timeZone: 'Europe/Madrid', locale: 'es' });
    expect(period === null || Date.parse(period.startDate) < Date.parse(period.endDate)).toBe(true);
  });
});

test('parseSlides keeps each word, whatever markup surrounds it', () => {
  const prefix = fc.constantFrom('', '# ', '## ', '- ', '  - ', '1. ', '> ', '**', '`', '| ');
  const separator = fc.constantFrom('\n', '\n\n', '\r\n', '\n---\n', ' ');
  assertProperty(fc.array(fc.tuple(prefix, separator)), (lines) => {
    const markdown = lines.map(([start, end], index) => `${start}word${index}x${end}`).join('');
    const slidesJson = JSON.stringify(parseSlides(markdown), (key, value) =>
      key === 'source' ? undefined : value,
    );
    expect(new Set(slidesJson.match(/word\d+x/g)).size).toBe(lines.length);
  });
});

test('listCanvasIds finds a block after any text', () => {
  const markdown = joinFragments('![', '[', ']', '(', ')', 'canvas:', '\n', ' ', 'a');
  assertProperty(markdown, fc.uuid(), (text, canvasId) => {
    expect(listCanvasIds(text + formatCanvasBlock(canvasId, 'Drawing')).at(-1)).toBe(canvasId);
  });
});

test('completeWikilink closes the link, and keeps the text before it', () => {
  const markdown = joinFragments('[[', ']]', '|', '\\', '#', '\n', ' ', 'a');
  assertProperty(markdown, markdown, (textBefore, textAfter) => {
    const caret = `${textBefore}[[Pl`.length;
    const draft = {
      text: `${textBefore}[[Pl${textAfter}`,
      selection: { start: caret, end: caret },
    };
    const { text, selection } = completeWikilink(draft, 'Plan');
    expect(text.slice(0, caret + 2)).toBe(`${textBefore}[[Plan`);
    expect(text.slice(0, selection.end)).toMatch(/\]\]$/);
  });
});

test('toNoteTitle returns a valid title', () => {
  const fragments = joinFragments('[', ']', '|', '#', '\n', ' ', 'é', '😀', 'x'.repeat(99));
  assertProperty(fragments, (text) => {
    expect(noteTitleSchema.safeParse(toNoteTitle(`a${text}`)).error).toBeUndefined();
  });
});

test('listStrokes returns only finite points, whatever is stored', () => {
  const encodedStroke = joinFragments('pen blue 2 1', ' 5', ' -7', ' 1e308', ' x', ' ');
  assertProperty(fc.oneof(encodedStroke, fc.jsonValue()), (value) => {
    const points = listStrokes({ id: value }).flatMap((stroke) => stroke.points);
    expect(points.filter((coordinate) => !Number.isFinite(coordinate))).toEqual([]);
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
