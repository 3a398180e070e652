import * as v from 'valibot';
import { parseCnic } from '../cnic.js';
import { normalizeDigits } from '../digits.js';
import { formatRupees, MAX_AMOUNT, parseAmount } from '../money.js';
import { parseMobile, parsePhone } from '../phone.js';
import { areaField, personEntries } from '../schemas/customer.js';
import { createIntegerField } from '../schemas/fields.js';
import { relationField } from '../schemas/guarantor.js';
import { markupPctField, productEntries, termEntries } from '../schemas/plan.js';
import { MAX_MONTHS } from '../terms.js';
import { shortenCell, SPREADSHEET_ERROR } from './cells.js';
import { FIELD_LABELS, GUARANTOR_FIELDS } from './fields.js';
import { WORDS_BY_CATEGORY } from './headingPhrases.js';
import { parseRegisterDay } from './parseRegisterDay.js';
import { hasLetter, splitWords } from './words.js';

const NIL = /^(nil+|صفر)$/i;
const SETTLED = /^(clear(ed)?|paid|completed?)$/i;
const ZEROS = /^[0\s-]+$/;
const ZERO_DECIMALS = /\.0{1,2}$/;
const MONTH_UNIT = /\s*(months?|mths?|mos?|m|maa?h|mah[ie]+n[aey]+|qist\w*|ماہ|مہینے|اقساط)\.?$/i;
const YEAR_COUNT = /^(\d)\s*(years?|yrs?|saal|سال)$/i;
const MONTHS_PER_YEAR = 12;
const LEAP_YEAR = 2000;
const ROUNDED_CAUSE = 'was rounded by the spreadsheet. Type it again in a Text cell.';

// Corruption by a spreadsheet, and shorthand that only a person can resolve.
const CAUSE_BY_PATTERN = [
  [/^\d([.,]\d+)?e\+?\d+$/i, ROUNDED_CAUSE],
  [SPREADSHEET_ERROR, 'is a spreadsheet error. Type the value itself.'],
  [/^\?[?\s]+$|\ufffd/, 'lost its letters when the file was saved. Save it as .xlsx instead.'],
  [/^("|''|〃|\/\/|-?do-?|ditto|same|ایضاً?)$/i, 'points to another row. Write it out in full.'],
];

const categoryByWord = new Map(
  Object.entries(WORDS_BY_CATEGORY).flatMap(([category, words]) =>
    splitWords(words).map((word) => [word, category]),
  ),
);

// A reader returns `{ value }`, `{}` for a cell that says nothing, or `{ cause }`: the end of a
// sentence that starts with the cell.

const createSchemaReader = (schema) => (cell) => {
  const { success, output, issues } = v.safeParse(schema, cell, { abortPipeEarly: true });
  return success ? { value: output } : { cause: `cannot be used. ${issues[0].message}` };
};

const treatZeroAsBlank = (read) => (cell) => (ZEROS.test(cell) || NIL.test(cell) ? {} : read(cell));

/** A number format applied to a whole sheet turns a phone into 3,001,234,567.00. */
const removeNumberFormat = (cell) => cell.replace(ZERO_DECIMALS, '').replace(/,(?=\d{3}\b)/g, '');

function readName(cell) {
  return hasLetter(cell)
    ? createSchemaReader(personEntries.name)(cell)
    : { cause: 'is not a name.' };
}

function readCnic(cell) {
  const value = parseCnic(removeNumberFormat(cell));
  if (!value) return { cause: 'does not have 13 digits.' };
  // 3.52021E+12, once saved as a number again, is 3520210000000.
  return /^\d{5}[1-9]0{7}$/.test(cell) ? { cause: ROUNDED_CAUSE } : { value };
}

/** Reads one or two numbers into `{ mobile, altPhone }`, either of which may be undefined. */
function readPhones(cell) {
  const single = parsePhone(removeNumberFormat(cell));
  const phones = single ? [single] : cell.split(/\s*[/,;&،]\s*| (?=03\d\d)/).map(parsePhone);
  if (phones.includes(null)) return { cause: 'is not a phone number like 0300-1234567.' };
  if (phones.length > 2) return { cause: 'has more than two numbers.' };
  const mobile = phones.find(parseMobile);
  return { value: { mobile, altPhone: phones.find((phone) => phone !== mobile) } };
}

function readMobile(cell) {
  const result = readPhones(cell);
  return result.value && !result.value.mobile ? { cause: 'is a landline, not a mobile.' } : result;
}

function readAmount(cell) {
  const value = NIL.test(cell) ? 0 : parseAmount(cell);
  if (value > MAX_AMOUNT) return { cause: `is more than ${formatRupees(MAX_AMOUNT)}.` };
  if (value !== null) return { value };
  const isNegative = /^[-(]/.test(normalizeDigits(cell));
  return { cause: isNegative ? 'is less than zero.' : 'is not in whole rupees, like 15,000.' };
}

function readPositiveAmount(cell) {
  const result = readAmount(cell);
  return result.value === 0 ? {} : result;
}

function readMonths(cell) {
  const text = normalizeDigits(cell);
  const yearCount = YEAR_COUNT.exec(text)?.[1];
  const months = text.replace(MONTH_UNIT, '').replace(ZERO_DECIMALS, '');
  return createSchemaReader(termEntries.months)(yearCount ? yearCount * MONTHS_PER_YEAR : months);
}

const readInteger = createSchemaReader(createIntegerField('the installments', 0, MAX_MONTHS));
const readCount = (cell) =>
  NIL.test(cell)
    ? { value: 0 }
    : readInteger(cell.replace(MONTH_UNIT, '').replace(ZERO_DECIMALS, ''));

/** `dateOrders` has two entries while the file's order is in doubt and the owner has not chosen. */
function readDay(cell, dateOrders) {
  const [value, ...otherValues] = dateOrders.map((order) => parseRegisterDay(cell, order));
  if (otherValues.some((otherValue) => otherValue !== value)) {
    return { cause: 'may have its day and month swapped. Choose how the dates are written.' };
  }
  if (value) return { value };
  if (parseRegisterDay(`${cell} ${LEAP_YEAR}`)) {
    return { cause: 'is incomplete. Write the day, month and year.' };
  }
  const existsSwapped = parseRegisterDay(cell) ?? parseRegisterDay(cell, 'month_first');
  return { cause: existsSwapped ? 'has its day and month swapped.' : 'is not a real date.' };
}

function readCategory(cell) {
  const categories = splitWords(cell).map((word) => categoryByWord.get(word));
  return { value: categories.find(Boolean) };
}

const PERSON_READERS = {
  name: treatZeroAsBlank(readName),
  fatherName: treatZeroAsBlank(createSchemaReader(personEntries.fatherName)),
  cnic: treatZeroAsBlank(readCnic),
  mobile: treatZeroAsBlank(readPhones),
  address: treatZeroAsBlank(createSchemaReader(personEntries.address)),
  relation: createSchemaReader(relationField),
};

const READER_BY_FIELD = {
  ...PERSON_READERS,
  ...Object.fromEntries([
    ...GUARANTOR_FIELDS.flatMap(Object.entries).map(([key, field]) => [field, PERSON_READERS[key]]),
    ...Object.entries(productEntries).map(([field, schema]) => [field, createSchemaReader(schema)]),
  ]),
  mobile: treatZeroAsBlank(readMobile),
  altPhone: PERSON_READERS.mobile,
  occupation: createSchemaReader(personEntries.occupation),
  area: createSchemaReader(areaField),
  agentName: createSchemaReader(personEntries.name),
  category: readCategory,
  saleDate: readDay,
  firstDueDate: readDay,
  dueDay: (cell) => createSchemaReader(termEntries.dueDay)(cell.replace(/(st|nd|rd|th)$/i, '')),
  status: (cell) => ({ value: shortenCell(cell) }),
  cashPrice: readPositiveAmount,
  markupPct: createSchemaReader(markupPctField),
  markupAmount: readAmount,
  totalPayable: readAmount,
  advance: readAmount,
  months: readMonths,
  installmentAmount: readPositiveAmount,
  paidAmount: readAmount,
  balance: (cell) => (SETTLED.test(cell) ? { value: 0 } : readAmount(cell)),
  paidCount: readCount,
  remainingCount: readCount,
};

/** Reads a non-blank cell. Returns `{ value }`, or `{ problem }` with a sentence for the owner. */
export function readCell(field, cell, dateOrders) {
  const knownDefect = CAUSE_BY_PATTERN.find(([pattern]) => pattern.test(cell));
  const { value, cause } = knownDefect
    ? { cause: knownDefect[1] }
    : READER_BY_FIELD[field](cell, dateOrders);
  return cause ? { problem: `${FIELD_LABELS[field]} “${shortenCell(cell)}” ${cause}` } : { value };
}
