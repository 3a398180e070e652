import { parseAmount } from '../money.js';
import { assignPersonColumns } from './assignPersonColumns.js';
import { FIELD_LABELS, FIGURE_FIELDS, GUARANTOR_FIELDS } from './fields.js';
import { matchHeading } from './matchHeading.js';
import { refineMeaning } from './refineMeaning.js';

const MARKUP_MEANINGS = ['markupPct', 'markupAmount'];

/** A vague heading takes the first of its fields that no exact heading has taken. */
const FIELDS_BY_VAGUE_MEANING = {
  salePrice: ['totalPayable', 'cashPrice'],
  price: ['totalPayable', 'cashPrice'],
  amount: ['totalPayable'],
  date: ['saleDate'],
  startDate: ['saleDate', 'firstDueDate'],
  serialNumber: ['serial'],
  salesman: ['agentName'],
  brand: ['productName'],
  remarks: ['status'],
};

function matchColumns(columns) {
  const matches = columns.map(({ heading }) => matchHeading(heading));
  const nameIndex = matches.findIndex((match) => match?.meaning === 'name');
  return matches.map((match, index) => {
    // Before the name, "Serial No" only numbers the rows.
    if (!match || (match.meaning === 'serialNumber' && index < nameIndex)) return null;
    return { ...match, meaning: refineMeaning(match.meaning, columns[index].samples) };
  });
}

/** Corrects the meanings of "Price" and "Total" that the other columns contradict. */
function refinePrices(meanings, columns) {
  const findMaxAmount = (index) => Math.max(0, ...columns[index].samples.map(parseAmount));
  const priceIndex = meanings.findIndex((meaning) => ['price', 'salePrice'].includes(meaning));
  return meanings.map((meaning, index) => {
    // A price that the markup follows does not include it yet.
    if (meaning === 'price' && meanings.slice(index).some((next) => MARKUP_MEANINGS.includes(next)))
      return 'cashPrice';
    // After a column for each month, "Total" sums the payments.
    const isBelowPrice =
      meaning === 'totalPayable' &&
      priceIndex !== -1 &&
      findMaxAmount(index) > 0 &&
      findMaxAmount(index) < findMaxAmount(priceIndex);
    return isBelowPrice ? null : meaning;
  });
}

/** Returns the likeliest field, or null, for each of `columns` (`{ heading, samples }`). */
export function guessColumns(columns) {
  const matches = matchColumns(columns);
  const fields = assignPersonColumns(matches);
  const meanings = refinePrices(
    matches.map((match) => (match?.person === 'guarantor' ? null : match?.meaning)),
    columns,
  );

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
