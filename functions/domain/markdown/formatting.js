/** Editing commands. Each takes a draft `{ text, selection }` and returns the next one. */
import { createCaret, getLineRange, replaceRange } from './textChanges.js';

/** Captures the indentation or quote markers, the list marker and the checkbox of a list item. */
const LIST_ITEM_PATTERN = /^([ \t>]*)([-*+]|\d{1,9}[.)]) +(\[[ xX]\](?: |$))?/;
const HEADING_PATTERN = /^#{1,6} +/;
const MAX_HEADING_LEVEL = 3;

export function insertText({ text, selection }, insertedText) {
  return {
    text: replaceRange(text, selection, insertedText),
    selection: createCaret(selection.start + insertedText.length),
  };
}

/** Inserts `block` after the selected lines, as a paragraph of its own. */
export function insertBlock({ text, selection }, block) {
  const { end } = getLineRange(text, selection);
  const newlineCount = text.slice(0, end).slice(-2).match(/\n*$/)[0].length;
  const separator = end === 0 ? '' : '\n'.repeat(2 - newlineCount);
  return insertText({ text, selection: createCaret(end) }, `${separator}${block}\n\n`);
}

function replaceLines({ text, selection }, mapLines) {
  const range = getLineRange(text, selection);
  const lines = mapLines(text.slice(range.start, range.end).split('\n')).join('\n');
  const end = Math.max(range.start, selection.end + lines.length - (range.end - range.start));
  return {
    text: replaceRange(text, range, lines),
    selection: selection.start === selection.end ? createCaret(end) : { start: range.start, end },
  };
}

export function cycleHeading(draft) {
  return replaceLines(draft, ([firstLine, ...otherLines]) => {
    const level = (firstLine.match(HEADING_PATTERN)?.[0].trim().length ?? 0) + 1;
    const marker = level > MAX_HEADING_LEVEL ? '' : `${'#'.repeat(level)} `;
    return [marker + firstLine.replace(HEADING_PATTERN, ''), ...otherLines];
  });
}

function toggleListMarker(draft, marker, hasMarker) {
  return replaceLines(draft, (lines) => {
    const isItem = (line) => lines.length === 1 || line.trim() !== '';
    const isRemoving = lines.filter(isItem).every((line) => {
      const match = line.match(LIST_ITEM_PATTERN);
      return match && hasMarker({ listMarker: match[2], checkbox: match[3] });
    });
    return lines.map((line) => {
      if (!isItem(line)) return line;
      const content = line.replace(LIST_ITEM_PATTERN, '$1');
      return isRemoving ? content : content.replace(/^[ \t>]*/, `$&${marker}`);
    });
  });
}

export const toggleBullets = (draft) =>
  toggleListMarker(draft, '- ', ({ listMarker, checkbox }) => !checkbox && !/\d/.test(listMarker));

export const toggleChecklist = (draft) =>
  toggleListMarker(draft, '- [ ] ', ({ checkbox }) => Boolean(checkbox));

/** Markdown ignores an emphasis marker that has whitespace on its inner side. */
function trimSelection(text, { start, end }) {
  const selectedText = text.slice(start, end);
  const trimmedStart = end - selectedText.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + selectedText.trim().length };
}

function toggleEmphasis({ text, selection }, markerLength) {
  const { start, end } = trimSelection(text, selection);
  const openingLength = text.slice(Math.max(0, start - 3), start).match(/\**$/)[0].length;
  const closingLength = text.slice(end, end + 3).match(/^\**/)[0].length;
  // One asterisk is italic, two are bold and three are both.
  const includesMarker = (length) => length === markerLength || length === 3;
  const selectedText = text.slice(start, end);

  if (includesMarker(Math.min(openingLength, closingLength))) {
    const outerRange = { start: start - markerLength, end: end + markerLength };
    return {
      text: replaceRange(text, outerRange, selectedText),
      selection: { start: outerRange.start, end: end - markerLength },
    };
  }
  if (start === end && openingLength === 0 && includesMarker(closingLength)) {
    return { text, selection: createCaret(end + markerLength) };
  }
  const marker = '*'.repeat(markerLength);
  return {
    text: replaceRange(text, { start, end }, marker + selectedText + marker),
    selection: { start: start + markerLength, end: end + markerLength },
  };
}

export const toggleBold = (draft) => toggleEmphasis(draft, 2);

export const toggleItalic = (draft) => toggleEmphasis(draft, 1);

/**
 * Takes the draft just after a typed newline. Starts the next list item, or ends the list after an
 * empty item. Returns null outside a list.
 */
export function continueList(draft) {
  const { text, selection } = draft;
  const itemRange = getLineRange(text, createCaret(selection.start - 1));
  const line = text.slice(itemRange.start, itemRange.end);
  const match = line.match(LIST_ITEM_PATTERN);
  if (!match) return null;

  const [prefix, indentation, listMarker, checkbox] = match;
  const isEmptyItem = prefix === line && getLineRange(text, selection).end === selection.end;
  if (isEmptyItem) {
    // The blank line keeps the next paragraph out of the last item.
    return { text: replaceRange(text, itemRange, ''), selection: createCaret(itemRange.start + 1) };
  }
  const nextMarker = listMarker.replace(/\d+/, (number) => Number(number) + 1);
  return insertText(draft, `${indentation}${nextMarker} ${checkbox ? '[ ] ' : ''}`);
}
