import { emailSchema } from '../fields.js';
import { listWords } from '../text/listWords.js';

const ATTENDEES_PATTERN =
  /(?:^| )(?:with|con) (.+?)(?= (?:about|to|on|for|re|regarding|in|at|called|sobre|para|por|acerca|en|[-–—]) |:| \(|$)/i;
const NAME_SEPARATOR_PATTERN = /\s*,\s*(?:(?:and|y|e) )?| (?:and|y|e|&) /i;

/** Returns the `names` after "with" or "con" in `title`, and the `subject` that is left. */
export function readAttendeeNames(title) {
  const [attendeesText = '', namesText = ''] = title.match(ATTENDEES_PATTERN) ?? [];
  return {
    names: namesText.split(NAME_SEPARATOR_PATTERN).filter(Boolean),
    subject: title.replace(attendeesText, ''),
  };
}

function findCandidates(name, colleagues) {
  const email = emailSchema.safeParse(name).data;
  if (email) {
    return [
      colleagues.find((person) => person.email === email) ?? { email, name: null, memberId: null },
    ];
  }
  const words = listWords(name);
  return colleagues.filter((person) => {
    const personWords = listWords(person.name ?? person.email.split('@')[0]);
    return words.length > 0 && words.every((word) => personWords.includes(word));
  });
}

/**
 * Looks up names and addresses in the `members` of the directory. Returns `{ people, unresolved }`:
 * the `{ email, name, memberId }` of each name with one match, and `{ name, candidates }` for the others.
 */
export function resolveAttendees(names, members) {
  const colleagues = members.map(({ id, displayName, email }) => ({
    memberId: id,
    name: displayName,
    email,
  }));
  const matches = names.map((name) => ({ name, candidates: findCandidates(name, colleagues) }));
  const people = matches.flatMap(({ candidates }) => (candidates.length === 1 ? candidates : []));
  return {
    people: [...new Set(people)],
    unresolved: matches.filter(({ candidates }) => candidates.length !== 1),
  };
}
