import { UNUSED_COLUMN_LABEL } from './fields.js';
import {
  CUSTOMER_WORDS,
  FILLER_WORDS,
  GUARANTOR_WORDS,
  NAME_WORDS,
  PHRASES_BY_MEANING,
  SPELLINGS_BY_WORD,
  UNUSED_PHRASES,
} from './headingPhrases.js';
import { createWordSet, splitWords } from './words.js';

const MAX_HEADING_LENGTH = 80;
// Brackets, slashes, and the point where a bilingual heading changes script.
const PART_SEPARATOR = /[/()|,&]|([\u0600-\u06ff][\u0600-\u06ff ]*)/;

const fillerWords = createWordSet(FILLER_WORDS);
const customerWords = createWordSet(CUSTOMER_WORDS);
const nameWords = createWordSet(NAME_WORDS);
const guarantorWords = createWordSet(GUARANTOR_WORDS);
const wordBySpelling = new Map(
  Object.entries(SPELLINGS_BY_WORD).flatMap(([word, spellings]) =>
    splitWords(spellings).map((spelling) => [spelling, word]),
  ),
);

/** Makes one word of `C.N.I.C` or `A/C`. */
const joinInitials = (heading) => heading.replace(/(?<!['’])\b([a-z])[./](?=[a-z]\b)/gi, '$1');

function listHeadingWords(heading) {
  return splitWords(joinInitials(heading)).map((word) => wordBySpelling.get(word) ?? word);
}

const buildExactKey = (words) => words.join('');
const dropFillerWords = (words) => words.filter((word) => !fillerWords.has(word));
const buildLooseKey = (words) => dropFillerWords(words).sort().join(' ');

function indexPhrases(phrasesByMeaning, buildKey) {
  const entries = Object.entries(phrasesByMeaning).flatMap(([meaning, phrases]) =>
    phrases.split(',').map((phrase) => [buildKey(listHeadingWords(phrase)), meaning]),
  );
  return new Map(entries.filter(([key]) => key !== ''));
}

const exactIndex = indexPhrases({ ...PHRASES_BY_MEANING, unused: UNUSED_PHRASES }, buildExactKey);
// Where two phrases share a loose key ("no of qist", "qist"), the later meaning keeps it.
const looseIndex = indexPhrases(PHRASES_BY_MEANING, buildLooseKey);

function findMeaning(words) {
  const withoutName = words.filter((word) => !nameWords.has(word));
  return (
    exactIndex.get(buildExactKey(words)) ??
    looseIndex.get(buildLooseKey(words)) ??
    looseIndex.get(buildLooseKey(withoutName))
  );
}

/** Reads `Balance (Baqaya)` or `Name نام`, provided that every part means the same. */
function findSharedMeaning(heading) {
  const parts = joinInitials(heading)
    .split(PART_SEPARATOR)
    .map((part) => listHeadingWords(part ?? ''));
  const meanings = new Set(parts.filter(buildLooseKey).map(findMeaning));
  return meanings.size === 1 ? [...meanings][0] : undefined;
}

/**
 * Returns `{ meaning, person, ordinal }`, or null for an unknown heading. `person` is 'customer'
 * or 'guarantor' where the heading says so. The whole heading must match:
 * "Last payment date" and "Opening balance" only resemble known ones.
 */
export function matchHeading(heading) {
  if (heading.length > MAX_HEADING_LENGTH || heading.startsWith(UNUSED_COLUMN_LABEL)) return null;
  const words = listHeadingWords(heading);
  const ordinalWord = words.find((word) => /^[1-9]$/.test(word));
  const ordinal = ordinalWord ? Number(ordinalWord) : null;
  const subject = words.filter((word) => word !== ordinalWord && !guarantorWords.has(word));

  if (words.some((word) => guarantorWords.has(word))) {
    // With no other subject, "Zamin number" is a phone, while "Zamin" and "Zamin no 1" are names.
    const isPhone = subject.length > 0 && ordinal === null;
    const bareMeaning = isPhone ? 'mobile' : 'name';
    const meaning = buildLooseKey(subject) === '' ? bareMeaning : findMeaning(subject);
    return meaning ? { meaning, person: 'guarantor', ordinal } : null;
  }
  const numberedMeaning = ['mobile', 'serial'].find((meaning) => meaning === findMeaning(subject));
  const meaning = findMeaning(words) ?? numberedMeaning ?? findSharedMeaning(heading);
  const person = words.some((word) => customerWords.has(word)) ? 'customer' : null;
  return meaning && meaning !== 'unused' ? { meaning, person, ordinal } : null;
}
