import unionBy from 'lodash/unionBy.js';
import { RuleError } from '../errors.js';
import { normalizeIdentifier } from '../search.js';

export const hasSameName = (person, other) =>
  normalizeIdentifier(person.name) === normalizeIdentifier(other.name);

const buildContactKey = (person, customerId) =>
  [person.mobile ?? person.altPhone ?? customerId, normalizeIdentifier(person.name)].join(' ');

const createLookup = () => ({ personByCnic: new Map(), peopleByContact: new Map() });

function addToLookup({ personByCnic, peopleByContact }, person, customerId) {
  if (person.cnic) personByCnic.set(person.cnic, person);
  const key = buildContactKey(person, customerId);
  const namesakes = peopleByContact.get(key) ?? [];
  if (!namesakes.includes(person)) peopleByContact.set(key, namesakes.concat(person));
}

/**
 * Finds people by CNIC, or else by name and phone, among those added from the file and the stored
 * ones of the current batch. A guarantor may have no phone; `customerId` then limits the match to
 * that customer's guarantors, because a name alone identifies nobody.
 */
export function createPersonIndex() {
  const added = createLookup();
  let stored = createLookup();

  function setStoredPeople(people) {
    stored = createLookup();
    for (const person of people) addToLookup(stored, person, person.id);
  }

  /** Adds a person, or indexes them again after their CNIC was filled in. */
  const addPerson = (person, customerId) => addToLookup(added, person, customerId);

  /** Returns the person whom `profile` describes, or undefined. Throws if several fit. */
  function findPerson(profile, customerId) {
    const sameCnic = added.personByCnic.get(profile.cnic) ?? stored.personByCnic.get(profile.cnic);
    if (sameCnic) return sameCnic;
    const key = buildContactKey(profile, customerId);
    const namesakes = unionBy(
      added.peopleByContact.get(key),
      stored.peopleByContact.get(key),
      'id',
    );
    const candidates = namesakes.filter((person) => !profile.cnic || !person.cnic);
    if (candidates.length <= 1) return candidates[0];
    const message = `More than one ${profile.name} has this mobile number. Add the CNIC to say which one this is.`;
    throw new RuleError('ambiguous_person', message);
  }

  return { setStoredPeople, addPerson, findPerson };
}
