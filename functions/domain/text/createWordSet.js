export const createWordSet = (words) => new Set(words.trim().split(/\s+/));
