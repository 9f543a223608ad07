import { findEventOccurrence } from '../calendar/occurrences.js';
import { getItemTitle } from '../search/searchableKinds.js';

const SIGNED_SECTIONS = ['minutes', 'agreements', 'actionItems'];

/** Signatures do not cover the agenda. */
export const isSignedSection = (document, section) =>
  document.status === 'signed' && SIGNED_SECTIONS.includes(section);

/** Returns the due value or the start of `document`. For a series, that is its next occurrence. */
function getItemDate(collection, document, { today }) {
  if (collection === 'events') return findEventOccurrence(document, today).startAt;
  return document.dueAt ?? document.startAt ?? null;
}

/** Describes a source `{ collection, document, section, startS }` for a link in an answer. */
export function buildCitation({ collection, document, section, startS = null }, localTime) {
  return {
    collection,
    id: document.id,
    title: getItemTitle(document),
    date: getItemDate(collection, document, localTime),
    startS,
    isSigned: isSignedSection(document, section),
    isDone: document.status === 'done',
  };
}

/**
 * Converts `[{ text, section, sources }]` to `{ statements, citations }`. Each statement refers to
 * its sources by `citationIndexes`, and a source that several statements share is listed once.
 */
export function buildCitedAnswer(drafts, localTime) {
  const citationsByKey = new Map();
  function addCitation(source) {
    const citation = buildCitation(source, localTime);
    const key = JSON.stringify(citation);
    citationsByKey.set(key, citation);
    return [...citationsByKey.keys()].indexOf(key);
  }
  const statements = drafts.map(({ text, section = null, sources }) => ({
    text,
    section,
    citationIndexes: [...new Set(sources.map(addCitation))],
  }));
  return { statements, citations: [...citationsByKey.values()] };
}
