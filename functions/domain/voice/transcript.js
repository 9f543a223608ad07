export const getSegmentKey = ({ startS }) => String(Math.round(startS * 1000));

/** Returns `[{ startS, endS, text }]` with the owner's corrections. Empty until transcribed. */
export function listSegments({ segments = [], corrections = {} }) {
  return segments.map((segment) => ({
    ...segment,
    text: corrections[getSegmentKey(segment)] ?? segment.text,
  }));
}

/** Returns `mm:ss`, rounded down. */
export function formatTimestamp(timeS) {
  const parts = [timeS / 60, timeS % 60];
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

/** Returns one line per segment, each after its timestamp. */
export function formatTranscript(segments) {
  return segments.map(({ startS, text }) => `[${formatTimestamp(startS)}] ${text}`).join('\n');
}
