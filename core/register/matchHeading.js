import { UNUSED_COLUMN_LABEL } from './fields.js';
import {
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
const nameWords = createWordSet(NAME_WORDS);
const guarantorWords = createWordSet(GUARANTOR_WORDS);
const wordBySpelling = new Map(
  Object.entries(SPELLINGS_BY_WORD).flatMap(([word, spellings]) =>
    splitWords(spellings).map((spelling) => [spelling, word]),
  ),
);

/** Joins initials (`C.N.I.C`, `A/C`) into one word and folds spellings. */
function listHeadingWords(heading) {
  const joined = heading.replace(/(?<!['’])\b([a-z])[./](?=[a-z]\b)/gi, '$1');
  return splitWords(joined).map((word) => wordBySpelling.get(word) ?? word);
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
  const parts = heading.split(PART_SEPARATOR).map((part) => listHeadingWords(part ?? ''));
  const meanings = new Set(parts.filter(buildLooseKey).map(findMeaning));
  return meanings.size === 1 ? [...meanings][0] : undefined;
}

/**
 * Returns `{ meaning, isGuarantor, ordinal }`, or null for an unknown heading. The whole heading
 * must match: "Last payment date" and "Remaining months" only resemble known ones.
 */
export function matchHeading(heading) {
  if (heading.length > MAX_HEADING_LENGTH || heading.startsWith(UNUSED_COLUMN_LABEL)) return null;
  const words = listHeadingWords(heading);
  const ordinalWord = words.find((word) => /^[1-9]$/.test(word));
  const ordinal = ordinalWord ? Number(ordinalWord) : null;
  const subject = words.filter((word) => word !== ordinalWord && !guarantorWords.has(word));

  if (words.some((word) => guarantorWords.has(word))) {
    const isPhone = subject.length > 0 && ordinal === null;
    const bareMeaning = isPhone ? 'mobile' : 'name';
    const meaning = buildLooseKey(subject) === '' ? bareMeaning : findMeaning(subject);
    return meaning ? { meaning, isGuarantor: true, ordinal } : null;
  }
  const numberedMeaning = ['mobile', 'serial'].find((meaning) => meaning === findMeaning(subject));
  const meaning = findMeaning(words) ?? numberedMeaning ?? findSharedMeaning(heading);
  return meaning && meaning !== 'unused' ? { meaning, isGuarantor: false, ordinal } : null;
}
