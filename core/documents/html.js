import escape from 'lodash/escape.js';

const URDU_CHARACTERS = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/g;
const LATIN_LETTERS = /[a-z]/gi;
// An unbalanced embedding or isolate control would end the isolation that <bdi> gives.
const BIDI_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const GROUPED_NUMBER = /\+?\d+(?:[- ]\d+)+/g;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** HTML that is already escaped. Only the tags in this file create it. */
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return escape(String(value));
}

/**
 * A template tag that escapes every value except another tag's result. An array is joined; null,
 * undefined and false give nothing. Attribute values must be quoted.
 */
export function html(strings, ...values) {
  return new Markup(
    strings.reduce((source, text, index) => source + renderValue(values[index - 1]) + text),
  );
}

/** Quotes `text` as a CSS string that cannot end its rule or its <style> element. */
function quoteCssString(text) {
  const escapeCharacter = (character) => `\\${character.codePointAt(0).toString(16)} `;
  return `"${text.replace(/[^\w -]/gu, escapeCharacter)}"`;
}

/** A template tag for a style sheet. Each value becomes a quoted CSS string. */
export function css(strings, ...values) {
  return new Markup(
    strings.reduce((source, text, index) => source + quoteCssString(values[index - 1]) + text),
  );
}

const countMatches = (text, pattern) => text.match(pattern)?.length ?? 0;

export const containsUrdu = (text) => text.search(URDU_CHARACTERS) >= 0;

/** Goes by the majority script, because an Urdu sentence may start with a Latin word like CNIC. */
export function getTextDirection(text) {
  return countMatches(text, URDU_CHARACTERS) > countMatches(text, LATIN_LETTERS) ? 'rtl' : 'ltr';
}

/** Renders text that a user typed, isolated so that Urdu cannot reorder the adjacent text. */
export function renderUserText(text) {
  if (!text) return null;
  const cleanText = text.replace(BIDI_CONTROLS, '');
  if (!containsUrdu(cleanText)) return html`<bdi>${cleanText}</bdi>`;
  // Without the mark, a CNIC or phone number after an Urdu word shows its groups reversed.
  const markedText = cleanText.replace(GROUPED_NUMBER, `${LEFT_TO_RIGHT_MARK}$&`);
  return html`<bdi lang="ur" dir="${getTextDirection(cleanText)}">${markedText}</bdi>`;
}

/** Joins text and markup with a separator, leaving out the empty parts. */
export function joinParts(parts, separator = ' · ') {
  return parts.filter(Boolean).flatMap((part, index) => (index === 0 ? [part] : [separator, part]));
}
