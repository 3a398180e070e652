import { normalizeForSearch } from '../search.js';

const WORD_PATTERN = /1st|2nd|\d+|\p{L}+/gu;

export const hasLetter = (text) => /\p{L}/u.test(text);

/** Splits text into normalized words and numbers: `Father'sName2` gives father, name, 2. */
export function splitWords(text) {
  const spaced = text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/['’]s\b/gi, '')
    .replace(/[-+().]/g, ' ');
  return normalizeForSearch(spaced).match(WORD_PATTERN) ?? [];
}

export const createWordSet = (wordList) => new Set(splitWords(wordList));
