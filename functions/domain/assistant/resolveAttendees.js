import { emailSchema } from '../fields.js';
import { foldText } from '../search/foldText.js';

const splitWords = (text) => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function findCandidates(name, colleagues) {
  const email = emailSchema.safeParse(name).data;
  if (email) {
    return [
      colleagues.find((person) => person.email === email) ?? { email, name: null, memberId: null },
    ];
  }
  const words = splitWords(name);
  return colleagues.filter((person) => {
    const personWords = splitWords(person.name ?? person.email.split('@')[0]);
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
