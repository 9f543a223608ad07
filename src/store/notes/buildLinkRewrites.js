import { MAX_NOTE_LENGTH } from '../../../functions/domain/notes/collections';
import { getTitleKey } from '../../../functions/domain/notes/titles';
import { rewriteWikilinks } from '../../../functions/domain/notes/wikilinks';
import { buildUpdateEdit } from '../documents/edits';
import { selectLiveNotes } from './selectors';

const MAX_REWRITE_COUNT = 100;
const MAX_REWRITTEN_LENGTH = 1_000_000;

/**
 * Returns the edits that point links to `previousTitle` at `title`, as many as fit one transaction.
 * `reconcileTitles` makes the rest. A note that would pass its length limit keeps its link, which
 * resolves through the former title.
 */
export function buildLinkRewrites(state, previousTitle, title) {
  const edits = [];
  let totalLength = 0;
  for (const note of selectLiveNotes(state, 'byCandidateLink', getTitleKey(previousTitle))) {
    const bodyMd = rewriteWikilinks(note.bodyMd, previousTitle, title);
    if (bodyMd === note.bodyMd || bodyMd.length > MAX_NOTE_LENGTH) continue;
    edits.push(buildUpdateEdit('notes', note.id, { bodyMd }));
    totalLength += bodyMd.length;
    if (edits.length === MAX_REWRITE_COUNT || totalLength > MAX_REWRITTEN_LENGTH) break;
  }
  return edits;
}
