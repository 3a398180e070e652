import { removeSeparators } from '../digits.js';
import { parseAmount } from '../money.js';
import { MAX_MARKUP_PCT, MAX_MONTHS } from '../terms.js';
import { assignPersonColumns } from './assignPersonColumns.js';
import { FIELD_LABELS, FIGURE_FIELDS, GUARANTOR_FIELDS } from './fields.js';
import { matchHeading } from './matchHeading.js';
import { parseRegisterDay } from './parseRegisterDay.js';
import { hasLetter } from './words.js';

const MAX_DAY_OF_MONTH = 31;
const MIN_LIKELY_INSTALLMENT = 200;

/** A vague heading takes the first of its fields that no exact heading has taken. */
const FIELDS_BY_VAGUE_MEANING = {
  price: ['totalPayable', 'cashPrice'],
  amount: ['totalPayable'],
  date: ['saleDate'],
  startDate: ['saleDate', 'firstDueDate'],
  serialNumber: ['serial'],
  salesman: ['agentName'],
  brand: ['productName'],
};

/** Corrects a heading's meaning where every sample value in its column contradicts it. */
function refineMeaning(meaning, samples) {
  const isEverySample = (predicate) => samples.length > 0 && samples.every(predicate);
  const amounts = samples.map(parseAmount).filter(Boolean);
  const isEveryAmount = (predicate) => amounts.length > 0 && amounts.every(predicate);
  const isWording = (text) => hasLetter(text) && !/\d{5}/.test(removeSeparators(text));
  const isCount = isEveryAmount((amount) => amount <= MAX_MONTHS);

  switch (meaning) {
    // In a phone shop's register, "Mobile" may head the product.
    case 'mobile':
      return isEverySample(isWording) ? 'brand' : meaning;
    case 'months':
      return isEveryAmount((amount) => amount >= MIN_LIKELY_INSTALLMENT)
        ? 'installmentAmount'
        : meaning;
    case 'installmentAmount':
      return isCount ? 'months' : meaning;
    // "Paid" and "Remaining" may count installments instead of rupees.
    case 'paidAmount':
    case 'balance':
      return isCount ? null : meaning;
    case 'markupPct':
      return isEveryAmount((amount) => amount > MAX_MARKUP_PCT) ? null : meaning;
    // "First installment" may be an amount.
    case 'firstDueDate':
      return isEverySample((text) => parseAmount(text) && !parseRegisterDay(text)) ? null : meaning;
    // A full "Due date" is as often the next one as the first, so the owner must assign it.
    case 'dueDate':
      return isEveryAmount((amount) => amount <= MAX_DAY_OF_MONTH) ? 'dueDay' : null;
    default:
      return meaning;
  }
}

function matchColumns(columns) {
  const matches = columns.map(({ heading }) => matchHeading(heading));
  const nameIndex = matches.findIndex((match) => match?.meaning === 'name');
  return matches.map((match, index) => {
    // Before the name, "Serial No" only numbers the rows.
    if (!match || (match.meaning === 'serialNumber' && index < nameIndex)) return null;
    return { ...match, meaning: refineMeaning(match.meaning, columns[index].samples) };
  });
}

/** Returns the likeliest field, or null, for each of `columns` (`{ heading, samples }`). */
export function guessColumns(columns) {
  const matches = matchColumns(columns);
  const fields = assignPersonColumns(matches);
  const meanings = matches.map((match) => (match?.person === 'guarantor' ? null : match?.meaning));

  function assignMeaning(meaning, candidateFields) {
    const field = candidateFields.find((candidate) => !fields.includes(candidate));
    const index = meanings.indexOf(meaning);
    // Of two balances or two totals, only the owner knows which one is current.
    const isAmbiguous = FIGURE_FIELDS.includes(field) && index !== meanings.lastIndexOf(meaning);
    if (field && index !== -1 && !isAmbiguous) fields[index] = field;
  }

  for (const field of Object.keys(FIELD_LABELS)) {
    const isPersonField = field in GUARANTOR_FIELDS[0];
    if (!isPersonField) assignMeaning(field, [field]);
  }
  for (const [meaning, candidateFields] of Object.entries(FIELDS_BY_VAGUE_MEANING)) {
    assignMeaning(meaning, candidateFields);
  }
  return fields;
}
