import { listCanvasIds } from '../../../functions/domain/notes/canvasBlocks';
import {
  DEFAULT_NOTEBOOK_ID,
  MAX_FORMER_TITLE_COUNT,
} from '../../../functions/domain/notes/collections';
import { findUniqueTitle, getTitleKey, toNoteTitle } from '../../../functions/domain/notes/titles';
import { listCandidateLinkKeys } from '../../../functions/domain/notes/wikilinkSyntax';
import {
  applyEdits,
  applyUndoableEdits,
  buildDeleteEdit,
  buildUpdateEdit,
  createDocument,
} from '../documents/edits';
import { selectDocument, selectList } from '../documents/selectors';
import { buildLinkRewrites } from './buildLinkRewrites';
import { selectIsTitleTaken, selectLinkTarget } from './selectors';

/** Numbers `title` if it is taken. Returns the ID of the new note. */
export const createNote =
  ({ title, notebookId = DEFAULT_NOTEBOOK_ID, bodyMd }) =>
  (dispatch, getState) => {
    const isTaken = (candidate) => selectIsTitleTaken(getState(), candidate);
    return dispatch(
      createDocument('notes', { notebookId, title: findUniqueTitle(title, isTaken), bodyMd }),
    );
  };

/** Returns the ID of the note that `[[title]]` opens. A missing one is created in `notebookId`. */
export const getOrCreateLinkTarget = (title, notebookId) => (dispatch, getState) => {
  const validTitle = toNoteTitle(title);
  return (
    selectLinkTarget(getState(), validTitle)?.id ??
    dispatch(createNote({ title: validTitle, notebookId }))
  );
};

export const deleteIfUnchanged = (noteId) => (dispatch, getState) => {
  const note = selectDocument(getState(), 'notes', noteId);
  if (note && Object.keys(note.fieldEditedAt).length === 0) {
    dispatch(applyEdits([buildDeleteEdit('notes', noteId)]));
  }
};

export function moveNote(noteId, notebook) {
  return applyUndoableEdits([buildUpdateEdit('notes', noteId, { notebookId: notebook.id })], {
    messageKey: 'notes.moved',
    values: { name: notebook.name },
  });
}

const omitTitles = (titles, titleKeys) =>
  titles.filter((title) => !titleKeys.includes(getTitleKey(title)));

/**
 * Renames a note and rewrites the links to it, unless `title` is taken. The title that a new note
 * starts with, marked by `isPlaceholder`, is not kept as a former title.
 */
export const renameNote =
  (noteId, title, { isPlaceholder = false } = {}) =>
  (dispatch, getState) => {
    const state = getState();
    const note = selectDocument(state, 'notes', noteId);
    if (!note || note.title === title || selectIsTitleTaken(state, title, noteId)) return;
    const earlierTitles = isPlaceholder ? note.formerTitles : [note.title, ...note.formerTitles];
    const formerTitles = omitTitles(earlierTitles, [getTitleKey(title)]);
    dispatch(
      applyEdits([
        buildUpdateEdit('notes', noteId, {
          title,
          formerTitles: formerTitles.slice(0, MAX_FORMER_TITLE_COUNT),
        }),
        ...buildLinkRewrites(state, note.title, title),
      ]),
    );
  };

/** Stops links to `titleKey` from following the notes that once had that title. */
export const releaseFormerTitle = (titleKey) => (dispatch, getState) => {
  const edits = selectList(getState(), 'notes', 'byFormerTitle', titleKey).map((note) =>
    buildUpdateEdit('notes', note.id, { formerTitles: omitTitles(note.formerTitles, [titleKey]) }),
  );
  dispatch(applyEdits(edits));
};

/** A canvas is deleted with its note, so one that was cut and pasted must change notes too. */
const adoptCanvas = (canvasId, noteId) => (dispatch, getState) => {
  const canvas = selectDocument(getState(), 'canvases', canvasId);
  if (!canvas || canvas.noteId === noteId) return;
  const owner = selectDocument(getState(), 'notes', canvas.noteId);
  if (!owner || owner.trashedAt || !listCanvasIds(owner.bodyMd).includes(canvasId)) {
    dispatch(applyEdits([buildUpdateEdit('canvases', canvasId, { noteId })]));
  }
};

/**
 * Follows up on the links and canvas blocks that an edit adds to a note. This device knows of
 * every rename in its store, so a link typed here to a former title means a new note.
 */
export const registerReferences =
  (noteId, { partBefore, partAfter }) =>
  (dispatch) => {
    function listAdded(listValues) {
      const previousValues = new Set(listValues(partBefore));
      return listValues(partAfter).filter((value) => !previousValues.has(value));
    }
    for (const titleKey of listAdded(listCandidateLinkKeys)) dispatch(releaseFormerTitle(titleKey));
    for (const canvasId of listAdded(listCanvasIds)) dispatch(adoptCanvas(canvasId, noteId));
  };
