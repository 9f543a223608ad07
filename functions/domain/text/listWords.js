import { foldText } from '../search/foldText.js';

const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

/** Returns the folded words of `text`, in order. */
export const listWords = (text) => foldText(text).match(WORD_PATTERN) ?? [];
