import isNil from 'lodash/isNil.js';
import { formatDay } from '../days.js';
import { formatRupees } from '../money.js';
import { formatPhone } from '../phone.js';
import { MESSAGE_KINDS } from './messageKinds.js';

const PLACEHOLDER_PATTERN = /\{([^{}\n]*)\}/g;
const URDU_LETTER = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

const NUMBER_FORMATTERS = {
  amount: formatRupees,
  balance: formatRupees,
  overdue: formatRupees,
  dueDate: formatDay,
  date: formatDay,
  nextDueDate: formatDay,
  nextDueAmount: formatRupees,
  reference: String,
  daysLate: String,
  phone: formatPhone,
};

const listPlaceholders = (text) => [...text.matchAll(PLACEHOLDER_PATTERN)].map((match) => match[1]);

/** Returns the name of the first placeholder that a message of `kind` cannot fill, or null. */
export function findUnknownPlaceholder(template, kind) {
  const { placeholders } = MESSAGE_KINDS[kind];
  return listPlaceholders(template).find((name) => !placeholders.includes(name)) ?? null;
}

/**
 * Replaces each placeholder in one pass, so that a value that looks like a placeholder stays text.
 * A line is left out if one of its values is absent, such as the next due date of a paid-off plan.
 *
 * After an Urdu letter, the bidi algorithm reverses the groups of `0300-1234567`; a left-to-right
 * mark before each number prevents that. A message without Urdu gets no mark, because one
 * non-GSM character would cut an SMS segment from 160 characters to 70.
 */
export function fillTemplate(template, values) {
  const usedValues = listPlaceholders(template).map((name) => values[name]);
  const numberPrefix = URDU_LETTER.test(template + usedValues.join('')) ? LEFT_TO_RIGHT_MARK : '';
  const formatValue = (_match, name) => {
    const formatNumber = NUMBER_FORMATTERS[name];
    return formatNumber ? numberPrefix + formatNumber(values[name]) : values[name];
  };
  return template
    .split('\n')
    .filter((line) => listPlaceholders(line).every((name) => !isNil(values[name])))
    .join('\n')
    .replace(PLACEHOLDER_PATTERN, formatValue);
}

/** Fills the business's template for `kind`. `values` holds rupees as integers and days as text. */
export function buildMessageText({ kind, business, customer, values }) {
  return fillTemplate(business[MESSAGE_KINDS[kind].templateField], {
    ...values,
    name: customer.name,
    business: business.name,
    phone: business.phone,
  });
}
