import { listActionItems, listAgreements } from '../meetings/entries.js';
import { listParticipants } from '../meetings/participants.js';
import { listSegments } from '../voice/transcript.js';

const IMAGE_PATTERN = /!\[[^[\]\n]*\]\([^()\s]*\)/g;

/** An image, such as a canvas, has a generated label and URL that the member never wrote. */
const removeImages = (markdown) =>
  markdown?.includes('![') ? markdown.replace(IMAGE_PATTERN, '') : markdown;

const toPassages = (...texts) => texts.flat().map((text) => ({ text }));

/**
 * The searchable text of each kind of content, by collection. On-device search and the assistant
 * both read it, so a new kind is one entry here. Every kind has a `title`, which is not a passage.
 *
 * - `getPassages(document, children)`: the text below the title, in reading order, as
 *   `{ text, startSeconds }`. Only a passage of a recording has `startSeconds`.
 * - `childCollections`: collections whose `parent` is this one. `children[name]` lists the
 *   document's own that are not in Trash.
 */
export const SEARCHABLE_KINDS = {
  notes: { getPassages: (note) => toPassages(removeImages(note.bodyMd)) },
  tasks: {
    childCollections: ['checklistItems', 'comments'],
    getPassages: (task, { checklistItems, comments }) =>
      toPassages(
        task.description,
        task.tags?.map((tag) => `#${tag}`).join(' '),
        checklistItems.map((item) => item.text),
        comments.map((comment) => comment.body),
      ),
  },
  events: { getPassages: (event) => toPassages(event.location) },
  meetings: {
    getPassages: (meeting) =>
      toPassages(
        meeting.agendaMd,
        meeting.minutesMd,
        [...listAgreements(meeting), ...listActionItems(meeting)].map((entry) => entry.text),
        meeting.location,
        listParticipants(meeting)
          .flatMap(({ name, email }) => name ?? email ?? [])
          .join(', '),
      ),
  },
  voiceNotes: {
    // The transcript comes first, so that a match in both it and the summary has a time.
    getPassages: (voiceNote) => [
      ...listSegments(voiceNote).map(({ text, startS }) => ({ text, startSeconds: startS })),
      ...toPassages(voiceNote.summary),
    ],
  },
  scripts: { getPassages: (script) => toPassages(script.bodyMd) },
};

/** On-device search also finds projects and notebooks, whose only text is their `name`. */
export const SEARCHED_COLLECTIONS = [...Object.keys(SEARCHABLE_KINDS), 'projects', 'notebooks'];

export const getItemTitle = (document) => document.title ?? document.name;

/** Returns the non-empty passages of `document`. */
export const listPassages = (collection, document, children) =>
  SEARCHABLE_KINDS[collection]?.getPassages(document, children).filter((passage) => passage.text) ??
  [];
