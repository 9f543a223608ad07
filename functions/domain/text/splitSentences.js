const SENTENCE_BOUNDARY = /(?<=[.!?…]["”»)]?)\s+(?=["“«(¿¡]?[\p{Lu}\p{N}])/u;
const TRAILING_ABBREVIATION =
  /(?:^|\s)(?:\p{Lu}|Mrs?|Ms|Dra?|Sra?|Srta|Dña|Prof|St|Avda|núm|art|vs)\.$/u;

function splitLine(line) {
  const sentences = [];
  let isContinuation = false;
  for (const part of line.trim().split(SENTENCE_BOUNDARY)) {
    sentences.push(isContinuation ? `${sentences.pop()} ${part}` : part);
    isContinuation = TRAILING_ABBREVIATION.test(part);
  }
  return sentences;
}

/** Splits Spanish or English `text` at sentence ends and line breaks. */
export const splitSentences = (text) => text.split('\n').flatMap(splitLine).filter(Boolean);
