import { INBOX_PROJECT_ID } from '../tasks/collections.js';
import { listWords } from '../text/listWords.js';
import { isAddCommand, removeTitlePrefix, toTitle } from './readCommand.js';

const LOCATION_PREPOSITION = 'in|into|under|en|dentro del?';
const DESTINATION_PREPOSITION = 'to|al?';
const ARTICLE = '(?:(?:the|my|el|la|mi) )?';
const PROJECT_NOUN = '(?:project|board|proyecto|tablero)';

const foldWords = (text) => listWords(text).join(' ');

/** "Send it to Legal" names a project only after "add", or with the word "project". */
function createReferencePattern(project, command) {
  const name = foldWords(project.name);
  const prepositions = [LOCATION_PREPOSITION, isAddCommand(command) && DESTINATION_PREPOSITION];
  const references = [
    `(?:${prepositions.filter(Boolean).join('|')}) ${ARTICLE}${name}`,
    `(?:${LOCATION_PREPOSITION}|${DESTINATION_PREPOSITION}|on|for|para|del) ${ARTICLE}(?:${PROJECT_NOUN} (?:del? )?${name}|${name} ${PROJECT_NOUN})`,
  ];
  return new RegExp(`^(?:${references.join('|')})$`);
}

/** Returns each way to cut `title` into a `reference` at one end and the `rest`, longest reference first. */
function listSplits(title) {
  const words = title.split(' ');
  const joinWords = (start, end) => words.slice(start, end).join(' ');
  return words.flatMap((_, restCount) => {
    const referenceCount = words.length - restCount;
    return [
      { reference: joinWords(restCount), rest: joinWords(0, restCount) },
      {
        reference: joinWords(0, referenceCount),
        rest: removeTitlePrefix(joinWords(referenceCount)),
      },
    ];
  });
}

/**
 * Returns the `projectId` and `title` of the task that the message `command` proposes. A reference to
 * exactly one of `projects` leaves the title. Otherwise the title is whole, in the Inbox.
 */
export function resolveProject({ command, title }, projects) {
  const patterns = projects.map((project) => createReferencePattern(project, command));
  for (const { reference, rest } of listSplits(title)) {
    const text = foldWords(reference);
    const matches = projects.filter((_, index) => patterns[index].test(text));
    if (matches.length > 1) break;
    if (matches.length === 1)
      return {
        projectId: matches[0].id,
        title: toTitle(rest.replace(/^[\s:,–—-]+|[\s:,–—-]+$/g, '')),
      };
  }
  return { projectId: INBOX_PROJECT_ID, title };
}
