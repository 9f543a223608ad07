import { getLinkContext } from '../../../functions/domain/notes/excerpts';
import { getTitleKey } from '../../../functions/domain/notes/titles';
import { listWikilinks } from '../../../functions/domain/notes/wikilinks';
import { selectIsDiscarded, selectList } from '../documents/selectors';

export const selectNotebooks = (state) => selectList(state, 'notebooks', 'byCreation');

export const selectNotebookNotes = (state, notebookId) =>
  selectList(state, 'notes', 'byNotebook', notebookId);

/** A note in a trashed notebook is still in the indexes, but holds no title and is listed nowhere. */
export const selectIsLive = (state, note) => !selectIsDiscarded(state, 'notes', note);

/** Returns the first `maxCount` live notes under `key` of an index. Use with `shallowEqual`. */
export function selectLiveNotes(state, indexName, key, maxCount = Infinity) {
  const liveNotes = [];
  for (const note of selectList(state, 'notes', indexName, key)) {
    if (liveNotes.length === maxCount) break;
    if (selectIsLive(state, note)) liveNotes.push(note);
  }
  return liveNotes;
}

export const selectNoteByTitle = (state, title) =>
  selectLiveNotes(state, 'byTitle', getTitleKey(title), 1)[0] ?? null;

/** Until a link to a renamed note is rewritten, it resolves through the note's former title. */
export const selectLinkTarget = (state, title) =>
  selectNoteByTitle(state, title) ??
  selectLiveNotes(state, 'byFormerTitle', getTitleKey(title), 1)[0] ??
  null;

/** Whether a note other than `noteId` has `title`. */
export function selectIsTitleTaken(state, title, noteId) {
  return selectLiveNotes(state, 'byTitle', getTitleKey(title)).some((note) => note.id !== noteId);
}

const linksByNote = new WeakMap();

function listLinksTo(note, titleKey) {
  if (!linksByNote.has(note)) linksByNote.set(note, listWikilinks(note.bodyMd));
  return linksByNote.get(note).filter((link) => link.key === titleKey);
}

/** Returns the other notes that link to `note`, most recent first. Use with `shallowEqual`. */
export function selectLinkingNotes(state, note) {
  const titleKey = getTitleKey(note.title);
  return selectLiveNotes(state, 'byCandidateLink', titleKey).filter(
    (linkingNote) => linkingNote.id !== note.id && listLinksTo(linkingNote, titleKey).length > 0,
  );
}

export const listLinkContexts = (linkingNote, title, maxCount) =>
  listLinksTo(linkingNote, getTitleKey(title))
    .slice(0, maxCount)
    .map((link) => getLinkContext(linkingNote.bodyMd, link));
