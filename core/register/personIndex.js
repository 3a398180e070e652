import groupBy from 'lodash/groupBy.js';
import unionBy from 'lodash/unionBy.js';
import { RuleError } from '../errors.js';
import { normalizeIdentifier } from '../search.js';
import { MultiMap } from './MultiMap.js';

export const hasSameName = (person, other) =>
  normalizeIdentifier(person.name) === normalizeIdentifier(other.name);

const buildContactKey = (person, customerId) =>
  [person.mobile ?? person.altPhone ?? customerId, normalizeIdentifier(person.name)].join(' ');

/**
 * Finds people by CNIC, or else by name and phone, among those added from the file and the stored
 * ones of the current batch. A guarantor may have no phone; `customerId` then limits the match to
 * that customer's guarantors, because a name alone identifies nobody.
 *
 * Added people are kept only in the list `people`, and each has its position there as `listIndex`.
 */
export function createPersonIndex(people, hashKey) {
  const listIndexByCnic = new Map();
  const listIndexesByContact = new MultiMap();
  // Reading a person from `people` is slow, so namesakes are ruled out by these two first.
  const hasCnicByListIndex = [];
  const storedIdsWithFilledCnic = new Set();
  let storedByCnic = new Map();
  let storedByContact = {};

  function setStoredPeople(storedPeople) {
    const peopleWithCnic = storedPeople.filter(({ cnic }) => cnic);
    storedByCnic = new Map(peopleWithCnic.map((person) => [person.cnic, person]));
    storedByContact = groupBy(storedPeople, (person) => buildContactKey(person, person.id));
  }

  /** Adds a person, or saves the values that were filled in on one whom findPerson returned. */
  function savePerson(person, customerId) {
    person.listIndex ??= people.length;
    const { listIndex, cnic } = person;
    people.set(listIndex, person);
    hasCnicByListIndex[listIndex] = Boolean(cnic);
    if (cnic) listIndexByCnic.set(cnic, listIndex);
    if (cnic && !person.isNew && !storedByCnic.has(cnic)) storedIdsWithFilledCnic.add(person.id);
    const key = hashKey(buildContactKey(person, customerId));
    if (!listIndexesByContact.get(key).includes(listIndex))
      listIndexesByContact.add(key, listIndex);
  }

  /** Lists the namesakes with the profile's phone and no other CNIC: all of them, or at least two. */
  function listCandidates(profile, customerId, unsavedPeople) {
    const key = buildContactKey(profile, customerId);
    const canMatch = (hasCnic) => !profile.cnic || !hasCnic;
    const unsaved = unsavedPeople.filter((person) => buildContactKey(person, customerId) === key);
    const added = listIndexesByContact
      .get(hashKey(key))
      .filter((listIndex) => canMatch(hasCnicByListIndex[listIndex]))
      .slice(0, 2)
      .map((listIndex) => people.get(listIndex));
    const stored = storedByContact[key]?.filter(({ id }) =>
      canMatch(storedIdsWithFilledCnic.has(id)),
    );
    return unionBy(unsaved, added, stored, 'id').filter(({ cnic }) => canMatch(Boolean(cnic)));
  }

  /**
   * Returns the person whom `profile` describes, or undefined. Throws if several fit.
   * `unsavedPeople` are matched by name and phone as if they had been saved.
   */
  function findPerson(profile, customerId, unsavedPeople = []) {
    if (listIndexByCnic.has(profile.cnic)) return people.get(listIndexByCnic.get(profile.cnic));
    if (storedByCnic.has(profile.cnic)) return storedByCnic.get(profile.cnic);
    const candidates = listCandidates(profile, customerId, unsavedPeople);
    if (candidates.length <= 1) return candidates[0];
    const message = `More than one ${profile.name} has this mobile number. Add the CNIC to say which one this is.`;
    throw new RuleError('ambiguous_person', message);
  }

  return { setStoredPeople, savePerson, findPerson };
}
