import { normalizeDigits } from './digits.js';

const MAX_SEARCH_TERMS = 6;
// As phone boxes print it. Any other slash is kept: khata 12/3 is not 123.
const SLASHED_IMEI = /(\d{6})\/(\d{2})\/(\d{6})\/(\d)/g;
// Arabic keyboards type letters that look like Urdu ones but have other code points.
const URDU_LETTER_BY_ARABIC = { ي: 'ی', ى: 'ی', ك: 'ک', ه: 'ہ', ة: 'ہ' };

/** Folds case, digits, letter variants and punctuation, so that equal-looking text compares equal. */
export function normalizeForSearch(text) {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(SLASHED_IMEI, '$1$2$3$4')
    .replace(/[يىكهة]/g, (letter) => URDU_LETTER_BY_ARABIC[letter])
    .replace(/[-+().]|[\u064b-\u0652]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Normalizes a khata, agreement, serial or registration number, whose spacing means nothing. */
export function normalizeIdentifier(text) {
  return normalizeForSearch(text).replaceAll(' ', '');
}

// Every accepted way to type a number is a substring of one of these two forms.
const listPhoneForms = (phone) => [phone.replace('+92', '0'), phone.replace('+', '00')];

/** Returns the text that a search for a customer or guarantor is matched against. */
export function buildSearchText(person, plans = []) {
  const phones = [person.mobile, person.altPhone].filter(Boolean).flatMap(listPhoneForms);
  const planIdentifiers = plans.flatMap((plan) => [
    plan.khataNumber,
    plan.agreementNumber,
    plan.serial,
    plan.registrationNumber,
  ]);
  const identifiers = [person.cnic, ...phones, ...planIdentifiers].filter(Boolean);
  return [normalizeForSearch(person.name), ...identifiers.map(normalizeIdentifier)].join(' ');
}

/** Returns the terms that must all occur in a search text. A spaced-out number is one term. */
export function parseSearchQuery(query) {
  const normalized = normalizeForSearch(query);
  if (normalized === '') return [];
  if (/^[\d ]+$/.test(normalized)) return [normalized.replaceAll(' ', '')];
  return normalized.split(' ').slice(0, MAX_SEARCH_TERMS);
}

/** Matches whose lowercase name starts with this text are listed before the other matches. */
export const getNamePrefix = (query) => (query ?? '').trim().toLowerCase();
