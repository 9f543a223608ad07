import { listHeadings, matchTitles } from '../../../functions/domain/notes/linkCompletion';
import { toNoteTitle } from '../../../functions/domain/notes/titles';
import { selectList } from '../documents/selectors';
import { selectIsLive, selectLinkTarget, selectNoteByTitle } from './selectors';

const MAX_SUGGESTION_COUNT = 8;

function selectHeadingSuggestions(state, { title, headingQuery, currentNote }) {
  const note = title.trim() === '' ? currentNote : selectLinkTarget(state, title);
  const headings = listHeadings(note?.bodyMd ?? '').map((heading) => ({ title: heading }));
  return matchTitles(headings, headingQuery, { maxCount: MAX_SUGGESTION_COUNT }).map(
    ({ item, range }) => ({
      title: item.title,
      range,
      target: `${note === currentNote ? '' : note.title}#${item.title}`,
      isHeading: true,
    }),
  );
}

function selectNoteSuggestions(state, query, currentNote) {
  const options = {
    maxCount: MAX_SUGGESTION_COUNT,
    isEligible: (note) => note.id !== currentNote.id && selectIsLive(state, note),
  };
  return matchTitles(selectList(state, 'notes', 'byRecency'), query, options).map(
    ({ item: { title, notebookId }, range }) => ({ title, range, target: title, notebookId }),
  );
}

/**
 * Returns what can complete `[[query` in `currentNote`: `suggestions` of notes, or of headings after
 * a `#`, and the `newTitle` of a note to create, or null.
 */
export function selectLinkSuggestions(state, query, currentNote) {
  const [, title, headingQuery] = query.match(/^([^#]*)(?:#(.*))?/);
  if (headingQuery !== undefined) {
    const suggestions = selectHeadingSuggestions(state, { title, headingQuery, currentNote });
    return { suggestions, newTitle: null };
  }
  const newTitle = toNoteTitle(title);
  return {
    suggestions: selectNoteSuggestions(state, title, currentNote),
    newTitle: newTitle && !selectNoteByTitle(state, newTitle) ? newTitle : null,
  };
}
