const URDU_LETTER = '[\\u0600-\\u06FF\\uFB50-\\uFDFF\\uFE70-\\uFEFC]';
const URDU_PATTERN = new RegExp(URDU_LETTER);
// From an Urdu letter to the last one before a Latin letter, a line break or an existing isolate.
const URDU_PHRASE_PATTERN = new RegExp(
  `${URDU_LETTER}(?:[^A-Za-z\\n\\u2068\\u2069]*${URDU_LETTER})?`,
  'g',
);
const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Wraps Urdu text in a bidi isolate, so that adjacent numbers keep their order. The leading mark
 * keeps the line left-to-right on web, where `dir="auto"` also looks inside isolates.
 */
export function isolateText(text) {
  if (!URDU_PATTERN.test(text)) return text;
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Isolates each Urdu phrase in an English sentence, such as a name in a message of the server. */
export function isolatePhrases(sentence) {
  return typeof sentence === 'string'
    ? sentence.replace(URDU_PHRASE_PATTERN, isolateText)
    : sentence;
}

/** Joins the non-empty `parts` with a middle dot, isolating each one. */
export function joinDetails(parts) {
  return parts.filter(Boolean).map(isolateText).join(' · ');
}
