/**
 * A text input lays out and reports its whole text on each keystroke. A long text is therefore
 * edited as segments of whole lines, one input each, which join with a newline.
 */
const MAX_SEGMENT_LENGTH = 12_000;
const TARGET_SEGMENT_LENGTH = 1500;

export const isSplittable = (text) => text.length > MAX_SEGMENT_LENGTH && text.includes('\n');

export function splitIntoSegments(text) {
  if (!isSplittable(text)) return [text];
  const segments = [];
  let start = 0;
  while (text.length - start > TARGET_SEGMENT_LENGTH) {
    const lastNewlineOffset = text.lastIndexOf('\n', start + TARGET_SEGMENT_LENGTH);
    const end = lastNewlineOffset >= start ? lastNewlineOffset : text.indexOf('\n', start);
    if (end === -1) break;
    segments.push(text.slice(start, end));
    start = end + 1;
  }
  return [...segments, text.slice(start)];
}

function findSegmentEnd(text, start, previousSegment, nextSegment) {
  if (text.startsWith(`${previousSegment}\n`, start)) return start + previousSegment.length;
  const end = text.indexOf(`\n${nextSegment}`, start);
  return end === -1 ? text.indexOf('\n', start + previousSegment.length) : end;
}

/** Splits `text` so that each of `previousSegments` that it still contains keeps its index and input. */
export function realignSegments(previousSegments, text) {
  if (!isSplittable(text)) return [text];
  const segments = [];
  let start = 0;
  for (let index = 0; index < previousSegments.length - 1; index += 1) {
    const end = findSegmentEnd(text, start, previousSegments[index], previousSegments[index + 1]);
    if (end === -1) break;
    segments.push(text.slice(start, end));
    start = end + 1;
  }
  return [...segments, text.slice(start)].flatMap(splitIntoSegments);
}

export const getSegmentOffset = (segments, segmentIndex) =>
  segments.slice(0, segmentIndex).reduce((offset, segment) => offset + segment.length + 1, 0);

/** Converts a selection of the whole text to `{ activeIndex, selection }` within one segment. */
export function locateSelection(segments, { start, end }) {
  let activeIndex = 0;
  let offset = 0;
  while (activeIndex < segments.length - 1 && offset + segments[activeIndex].length < end) {
    offset += segments[activeIndex].length + 1;
    activeIndex += 1;
  }
  const clampOffset = (value) =>
    Math.min(Math.max(value - offset, 0), segments[activeIndex].length);
  return { activeIndex, selection: { start: clampOffset(start), end: clampOffset(end) } };
}
