import { getTitleKey } from '../../../functions/domain/notes/titles';
import { listCandidateLinkKeys } from '../../../functions/domain/notes/wikilinkSyntax';
import { compareByField } from '../../utils/sortedArrays';

const compareRecency = compareByField('updatedAt', 'desc');
const compareCreation = compareByField('createdAt');

/** A note claims its title when it is created, renamed or restored from Trash. */
const getTitleClaimTime = ({ createdAt, fieldEditedAt }) =>
  Math.max(Date.parse(createdAt), fieldEditedAt.title ?? 0, fieldEditedAt.trashedAt ?? 0);

export const NOTE_INDEXES = {
  notebooks: { byCreation: { getKeys: () => ['all'], compare: compareCreation } },
  notes: {
    byRecency: {
      getKeys: (note) => (note.isPinned ? ['all', 'pinned'] : ['all']),
      compare: compareRecency,
    },
    byNotebook: {
      getKeys: (note) => [note.notebookId],
      compare: (first, second) => second.isPinned - first.isPinned || compareRecency(first, second),
    },
    byTitle: {
      getKeys: (note) => [getTitleKey(note.title)],
      compare: (first, second) =>
        getTitleClaimTime(first) - getTitleClaimTime(second) || compareCreation(first, second),
    },
    byFormerTitle: {
      getKeys: (note) => note.formerTitles.map(getTitleKey),
      compare: compareRecency,
    },
    // Excluding code needs a Markdown parse, so readers do that for the few notes under one key.
    byCandidateLink: {
      getKeys: (note) => listCandidateLinkKeys(note.bodyMd),
      compare: compareRecency,
    },
  },
};
