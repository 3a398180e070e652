import * as v from 'valibot';
import { parseCnic } from '../cnic.js';
import { parseDay } from '../days.js';
import { normalizeDigits } from '../digits.js';
import { PAYMENT_METHOD_LABELS } from '../labels.js';
import { formatRupees, MAX_AMOUNT, parseAmount } from '../money.js';
import { parseMobile, parsePhone } from '../phone.js';

const MAX_PARSED_TEXT_LENGTH = 60;
// PostgreSQL stores neither NUL nor an unpaired surrogate; the other controls are never intended.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** Makes a field optional. Blank text becomes null, which clears it; an absent key stays absent. */
export function makeOptional(field) {
  return v.optional(
    v.pipe(
      v.unknown(),
      v.transform((value) => (isBlank(value) ? null : value)),
      v.nullable(field),
    ),
  );
}

/** `label` completes the sentence "Enter …", as in `the name`. */
export function createTextField(label, maxLength, { isMultiline = false } = {}) {
  const requiredMessage = `Enter ${label}.`;
  return v.pipe(
    v.string(requiredMessage),
    v.transform((text) => (isMultiline ? text.replace(/\r\n?/g, '\n') : text.replace(/\s+/g, ' '))),
    v.trim(),
    v.nonEmpty(requiredMessage),
    v.maxLength(maxLength, `Keep ${label} to ${maxLength} characters or fewer.`),
    v.check(
      (text) => !UNSTORABLE_CHARACTERS.test(text),
      `Type ${label} again: it has a hidden character that cannot be saved.`,
    ),
  );
}

/** A field that takes text or a number. `parseText` returns the clean value, or null to refuse. */
export function createParsedField(parseText, message) {
  return v.pipe(
    v.union([v.string(), v.number()], message),
    v.transform((value) => String(value).trim()),
    v.maxLength(MAX_PARSED_TEXT_LENGTH, message),
    v.transform(parseText),
    v.check((value) => value !== null, message),
  );
}

export function createAmountField(label, minAmount = 1) {
  return v.pipe(
    createParsedField(parseAmount, `Enter ${label} in whole rupees, like 15,000.`),
    v.minValue(minAmount, `Enter at least ${formatRupees(minAmount)} as ${label}.`),
    v.maxValue(MAX_AMOUNT, `Enter at most ${formatRupees(MAX_AMOUNT)} as ${label}.`),
  );
}

export function createIntegerField(label, min, max) {
  const parseInteger = (text) => {
    const digits = normalizeDigits(text);
    const number = Number(digits);
    return /^\d+$/.test(digits) && number >= min && number <= max ? number : null;
  };
  return createParsedField(parseInteger, `Enter ${label} as a whole number from ${min} to ${max}.`);
}

export function createDayField(label) {
  return createParsedField(parseDay, `Enter ${label} as a real date, like 25/03/2027.`);
}

/** Accepts the keys of a table in labels.js. */
export function createChoiceField(label, labels) {
  return v.picklist(Object.keys(labels), `Choose ${label}.`);
}

export function createIdField(message) {
  return v.pipe(v.string(message), v.uuid(message), v.toLowerCase());
}

export const MEMBER_MESSAGE = 'Choose a team member.';
export const memberIdField = createIdField(MEMBER_MESSAGE);
export const clientIdField = createIdField('clientId must be a UUID.');
export const cnicField = createParsedField(
  parseCnic,
  'Enter the 13 digits of the CNIC, like 35202-1234567-1.',
);
export const mobileField = createParsedField(
  parseMobile,
  'Enter a mobile number, like 0300-1234567.',
);
export const phoneField = createParsedField(
  parsePhone,
  'Enter a mobile number, or a landline with its area code.',
);
export const paymentMethodField = createChoiceField('a payment method', PAYMENT_METHOD_LABELS);
export const reasonField = createTextField('a reason', 300);

const PHOTO_MESSAGE = 'Add the photo again.';

/** A stored file's URL or, in a form, a local photo that the app uploads before it saves. */
export const photoField = v.pipe(
  v.string(PHOTO_MESSAGE),
  v.regex(/^(\/api\/files\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$|data:image\/)/, PHOTO_MESSAGE),
);
