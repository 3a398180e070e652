import { removeSeparators } from '../digits.js';
import { parseAmount } from '../money.js';
import { MAX_MARKUP_PCT, MAX_MONTHS } from '../terms.js';
import { parseRegisterDay } from './parseRegisterDay.js';
import { hasLetter } from './words.js';

const MAX_DAY_OF_MONTH = 31;
const MIN_LIKELY_INSTALLMENT = 200;

// A majority decides, because the samples can include a subtotal or a mistyped cell.
const isTrueForMajority = (values, predicate) =>
  values.filter(predicate).length > values.length / 2;

const isWording = (text) => hasLetter(text) && !/\d{5}/.test(removeSeparators(text));
const isMonthOrDay = (text) => /^\p{L}/u.test(text) || parseRegisterDay(text) !== null;

/** Corrects a heading's meaning where the sample values in its column contradict it. */
export function refineMeaning(meaning, samples) {
  const amounts = samples.map(parseAmount).filter(Boolean);
  const isEverySample = (predicate) => samples.length > 0 && samples.every(predicate);
  const isCount = isTrueForMajority(amounts, (amount) => amount <= MAX_MONTHS);

  switch (meaning) {
    // In a phone shop's register, "Mobile" may head the product.
    case 'mobile':
      return isEverySample(isWording) ? 'brand' : meaning;
    // "Installments" may hold their amount, and "Month" the month of the sale.
    case 'months':
      if (isTrueForMajority(amounts, (amount) => amount >= MIN_LIKELY_INSTALLMENT))
        return 'installmentAmount';
      return isTrueForMajority(samples, isMonthOrDay) ? null : meaning;
    case 'installmentAmount':
      return isCount ? 'months' : meaning;
    // "Paid" may count installments instead of rupees.
    case 'paidAmount':
      return isCount ? 'paidCount' : meaning;
    // A count under "Baqaya" may be of all unpaid installments or of the overdue ones.
    case 'balance':
      return isCount ? null : meaning;
    case 'paidCount':
    case 'remainingCount':
      return amounts.length === 0 || isCount ? meaning : null;
    case 'markupPct':
      return isTrueForMajority(amounts, (amount) => amount > MAX_MARKUP_PCT)
        ? 'markupAmount'
        : meaning;
    // "First installment" may be an amount.
    case 'firstDueDate':
      return isTrueForMajority(samples, (text) => parseAmount(text) && !parseRegisterDay(text))
        ? null
        : meaning;
    // A full "Due date" is as often the next one as the first, so the owner must assign it.
    case 'dueDate':
      return isTrueForMajority(amounts, (amount) => amount <= MAX_DAY_OF_MONTH) ? 'dueDay' : null;
    default:
      return meaning;
  }
}
