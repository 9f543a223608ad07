import { findUniqueTitle } from '../../../functions/domain/notes/titles';
import { applyEdits, updateDocument } from '../documents/edits';
import { selectIndex } from '../documents/selectors';
import { listEntries } from '../documents/shardedMap';
import { showToast } from '../toasts/toastsSlice';
import { buildLinkRewrites } from './buildLinkRewrites';
import { releaseFormerTitle } from './noteThunks';
import {
  selectIsTitleTaken,
  selectLinkTarget,
  selectLiveNotes,
  selectNoteByTitle,
} from './selectors';

const listIndexEntries = (state, indexName) => listEntries(selectIndex(state, 'notes', indexName));

function numberDuplicateTitles(dispatch, getState) {
  const isTaken = (title) => selectIsTitleTaken(getState(), title);
  for (const [titleKey, notes] of listIndexEntries(getState(), 'byTitle')) {
    if (notes.length === 1) continue;
    for (const note of selectLiveNotes(getState(), 'byTitle', titleKey).slice(1)) {
      const title = findUniqueTitle(note.title, isTaken);
      dispatch(updateDocument('notes', note.id, { title }));
      dispatch(showToast({ messageKey: 'notes.duplicateRenamed', values: { title } }));
    }
  }
}

function rewriteStaleLinks(dispatch, getState) {
  for (const [titleKey] of listIndexEntries(getState(), 'byFormerTitle')) {
    const target = selectLinkTarget(getState(), titleKey);
    if (selectNoteByTitle(getState(), titleKey)) dispatch(releaseFormerTitle(titleKey));
    else if (target) dispatch(applyEdits(buildLinkRewrites(getState(), titleKey, target.title)));
  }
}

/**
 * Repairs what devices that were out of sync can leave behind: two notes with one title, and links
 * to a title from before a rename. Every device derives the same edits, so they never conflict.
 */
export const reconcileTitles = () => (dispatch) => {
  dispatch(numberDuplicateTitles);
  dispatch(rewriteStaleLinks);
};
