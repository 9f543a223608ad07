import { listWords } from '../text/listWords.js';

/**
 * Returns the participant whose name opens the action item `text`, or null. A first name counts
 * only when one participant has it. "I" names nobody, because a transcript has no speakers.
 */
export function findAssignee(text, participants) {
  const words = listWords(text);
  const listMatches = (wordCount) =>
    participants.filter(({ name }) => {
      const nameWords = listWords(name ?? '').slice(0, wordCount);
      return (
        nameWords.length === wordCount && nameWords.every((word, index) => word === words[index])
      );
    });
  return [listMatches(2), listMatches(1)].find((matches) => matches.length === 1)?.[0] ?? null;
}
