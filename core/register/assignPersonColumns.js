import partition from 'lodash/partition.js';
import { GUARANTOR_FIELDS } from './fields.js';

const CONTACT_MEANINGS = ['cnic', 'mobile'];
const DETAIL_MEANINGS = [...CONTACT_MEANINGS, 'fatherName', 'address', 'relation'];
const CUSTOMER_FIELDS = {
  name: 'name',
  fatherName: 'fatherName',
  cnic: 'cnic',
  mobile: 'mobile',
  address: 'address',
};
// An agent, a third guarantor or an unexplained name: their details are not imported.
const OTHER_PERSON_FIELDS = {};

/**
 * Decides whose name, CNIC, phone or address each column holds. `matches` are the results of
 * matchHeading in column order. Returns a field or null for each column.
 */
export function assignPersonColumns(matches) {
  const fields = [];
  const isFree = (field) => field !== undefined && !fields.includes(field);
  const findFreeGuarantor = (meaning) =>
    GUARANTOR_FIELDS.find((guarantor) => isFree(guarantor[meaning])) ?? OTHER_PERSON_FIELDS;
  let lastPerson = CUSTOMER_FIELDS;
  let isBesideName = false;

  function findNamedPerson(match, nextMatch) {
    const isGuarantor = match.person === 'guarantor';
    if (!isGuarantor && isFree('name')) return CUSTOMER_FIELDS;
    const hasOwnDetails = !isFree('mobile') && DETAIL_MEANINGS.includes(nextMatch?.meaning);
    return isGuarantor || hasOwnDetails ? findFreeGuarantor('name') : OTHER_PERSON_FIELDS;
  }

  function findDetailOwner({ meaning, person }) {
    if (person === 'customer') return CUSTOMER_FIELDS;
    if (person === 'guarantor') {
      return GUARANTOR_FIELDS.includes(lastPerson) ? lastPerson : findFreeGuarantor(meaning);
    }
    const [guarantorMatches, otherMatches] = partition(
      matches.filter((match) => match?.meaning === meaning),
      (match) => match.person === 'guarantor',
    );
    const followsName = isBesideName && CONTACT_MEANINGS.includes(meaning);
    // Where "Zamin CNIC" exists, a lone "CNIC" is the customer's in any column.
    const isCustomers =
      otherMatches.length === 1
        ? !followsName || guarantorMatches.length > 0
        : !followsName && !isFree('name');
    return isCustomers && isFree(CUSTOMER_FIELDS[meaning]) ? CUSTOMER_FIELDS : lastPerson;
  }

  function findField(match, nextMatch) {
    const isName = match?.meaning === 'name';
    if (!isName && !DETAIL_MEANINGS.includes(match?.meaning)) {
      if (['agentName', 'salesman'].includes(match?.meaning)) lastPerson = OTHER_PERSON_FIELDS;
      isBesideName = false;
      return undefined;
    }
    let person = isName ? findNamedPerson(match, nextMatch) : findDetailOwner(match);
    if (match.person === 'guarantor' && match.ordinal) {
      person = GUARANTOR_FIELDS[match.ordinal - 1] ?? OTHER_PERSON_FIELDS;
    }
    if (isName) {
      lastPerson = person;
      isBesideName = person !== OTHER_PERSON_FIELDS;
    }
    const field = person[match.meaning];
    return field === 'mobile' && !isFree(field) ? 'altPhone' : field;
  }

  for (const [index, match] of matches.entries()) {
    const field = findField(match, matches[index + 1]);
    fields.push(isFree(field) ? field : null);
  }
  return fields;
}
