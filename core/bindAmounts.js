const NO_BREAK_SPACE = '\u00A0';
const CURRENCY_PREFIX_PATTERN = /\bRs (?=\d)/g;
const LONE_AMOUNT_PATTERN = /^-?Rs [\d,]+$/;

/** Keeps each "Rs" in `text` on the same line as its number. */
export const bindAmounts = (text) => text.replace(CURRENCY_PREFIX_PATTERN, `Rs${NO_BREAK_SPACE}`);

export const isLoneAmount = (text) => LONE_AMOUNT_PATTERN.test(text);
