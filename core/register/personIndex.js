import { RuleError } from '../errors.js';
import { normalizeIdentifier } from '../search.js';

export const hasSameName = (person, other) =>
  normalizeIdentifier(person.name) === normalizeIdentifier(other.name);

/**
 * Finds people by CNIC, or else by name and phone. A guarantor may have no phone; `customerId`
 * then limits the match to that customer's guarantors, because a name alone identifies nobody.
 */
export function createPersonIndex(knownPeople) {
  const personByCnic = new Map();
  const peopleByContact = new Map();
  const buildContactKey = (person, customerId) =>
    `${person.mobile ?? person.altPhone ?? customerId} ${normalizeIdentifier(person.name)}`;

  /** Adds a person, or indexes them again after their CNIC was filled in. */
  function addPerson(person, customerId) {
    if (person.cnic) personByCnic.set(person.cnic, person);
    const key = buildContactKey(person, customerId);
    const namesakes = peopleByContact.get(key) ?? [];
    if (!namesakes.includes(person)) peopleByContact.set(key, namesakes.concat(person));
  }

  /** Returns the person whom `profile` describes, or undefined. Throws if several fit. */
  function findPerson(profile, customerId) {
    if (personByCnic.has(profile.cnic)) return personByCnic.get(profile.cnic);
    const namesakes = peopleByContact.get(buildContactKey(profile, customerId)) ?? [];
    const candidates = namesakes.filter((person) => !profile.cnic || !person.cnic);
    if (candidates.length <= 1) return candidates[0];
    const message = `More than one ${profile.name} has this mobile number. Add the CNIC to say which one this is.`;
    throw new RuleError('ambiguous_person', message);
  }

  for (const person of knownPeople) addPerson(person);
  return { addPerson, findPerson };
}
