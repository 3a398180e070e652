import { normalizeForSearch } from '../search.js';

// Latin and Arabic-script letters.
const LETTERS = 'a-z\\u00c0-\\u024f\\u0621-\\u064a\\u066e-\\u06d3';
const LETTER_PATTERN = new RegExp(`[${LETTERS}]`, 'i');
const WORD_PATTERN = new RegExp(`1st|2nd|\\d+|[${LETTERS}]+`, 'g');

export const hasLetter = (text) => LETTER_PATTERN.test(text);

/** Splits text into normalized words and numbers: `Father'sName2` gives father, name, 2. */
export function splitWords(text) {
  const spaced = text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/['’]s\b/gi, '')
    .replace(/[-+().]/g, ' ');
  return normalizeForSearch(spaced).match(WORD_PATTERN) ?? [];
}

export const createWordSet = (wordList) => new Set(splitWords(wordList));
