const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Wraps right-to-left text in a bidi isolate, so that adjacent numbers keep their order. */
export function isolateText(text) {
  if (!RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return `${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Joins the non-empty `parts` with a middle dot, isolating each one. */
export function joinDetails(parts) {
  return parts.filter(Boolean).map(isolateText).join(' · ');
}
