const URDU_AND_ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Contact apps and WhatsApp wrap copied numbers in invisible direction marks.
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASH_VARIANTS = /[\u2010-\u2015\u2212]/g;

/** Converts Urdu digits and dash variants to ASCII and removes invisible marks. */
export function normalizeDigits(text) {
  return (
    text
      // Both digit blocks start at a multiple of 16, so the low four bits are the digit's value.
      .replace(URDU_AND_ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(INVISIBLE_MARKS, '')
      .replace(DASH_VARIANTS, '-')
  );
}

/** Normalizes digits and removes the spaces and dashes that group an identifier. */
export function removeSeparators(text) {
  return normalizeDigits(text).replace(/[\s-]/g, '');
}
