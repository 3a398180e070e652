import uniqBy from 'lodash/uniqBy.js';
import { RuleError } from '../errors.js';
import { normalizeForSearch } from '../search.js';
import { MultiMap } from './MultiMap.js';
import { createPersonIndex, hasSameName } from './personIndex.js';
import { createSaleIndex } from './saleIndex.js';

/** Copies the values that `person` lacks from `profile`. Nothing is ever overwritten. */
function fillBlanks(person, profile) {
  for (const [field, value] of Object.entries(profile)) person[field] ??= value;
}

function couldBeSamePerson(person, profile) {
  if (person.cnic && profile.cnic) return person.cnic === profile.cnic;
  return person.mobile === profile.mobile || hasSameName(person, profile);
}

/** Throws unless `sale`, which `entry` repeats, is an account that the shop already has. */
function validateRepeat(entry, customer, sale) {
  const { khataNumber } = entry.plan;
  const createError = (message) => new RuleError('repeated_account', message);
  if (sale.row && khataNumber && sale.khataKey) {
    throw createError(`Khata ${khataNumber} is also in row ${sale.row}. Give each its own number.`);
  }
  if (sale.row) {
    throw createError(
      `Row ${sale.row} has the same person, product and sale date. If this is a second sale, add “(2)” to its product.`,
    );
  }
  if (sale.customer.id !== customer?.id && !couldBeSamePerson(sale.customer, entry.customer)) {
    throw createError(`Khata ${khataNumber} already belongs to ${sale.customer.name}.`);
  }
}

/** Returns a function from an entry to its agent's member id. It warns once for an unknown name. */
function createAgentMatcher(members, warnings, hashKey) {
  const memberIdByName = new Map();
  return ({ row, agentName }) => {
    if (!agentName) return null;
    const key = hashKey(normalizeForSearch(agentName));
    if (!memberIdByName.has(key)) {
      const namesakes = members.filter((member) => hasSameName(member, { name: agentName }));
      memberIdByName.set(key, namesakes.length === 1 ? namesakes[0].id : null);
      if (namesakes.length !== 1) {
        const subject = namesakes.length === 0 ? 'Nobody' : 'More than one person';
        const message = `${subject} in your team is called ${agentName}, so this agent's customers are not assigned.`;
        warnings.push({ row, message });
      }
    }
    return memberIdByName.get(key);
  };
}

/**
 * Matches a register's entries against each other and against what the shop has. Call
 * `matchBatch(entries, { customers, guarantors, sales })` with each batch and the shop's records
 * that it could match. The entries' profiles are reused: one that becomes a new person gets
 * `id: createId()` and `isNew: true`. The indexes hold `hashKey(text)` in place of each key, so
 * their size does not depend on the length of names.
 *
 * `result` has `repeatedCount`, and:
 * - `customers`, `guarantors`, `sales`, `problems` and `warnings`: lists from `createList()`, with
 *   `length`, `push`, `set` and a `get` that may return a copy. A sale is
 *   `{ row, customerListIndex, plan, guarantorLinks }`.
 * - `saleIndexesByCustomer`: the indexes in `sales` for each customer's `listIndex`.
 */
export function createEntryMatcher(members, { createId, createList, hashKey }) {
  const result = {
    customers: createList(),
    guarantors: createList(),
    sales: createList(),
    saleIndexesByCustomer: new MultiMap(),
    repeatedCount: 0,
    problems: createList(),
    warnings: createList(),
  };
  const customerIndex = createPersonIndex(result.customers, hashKey);
  const guarantorIndex = createPersonIndex(result.guarantors, hashKey);
  const saleIndex = createSaleIndex(hashKey);
  const findAgentId = createAgentMatcher(members, result.warnings, hashKey);

  function resolvePerson(index, profile, row, customerId) {
    const match = index.findPerson(profile, customerId);
    if (match && !hasSameName(match, profile)) {
      const message = `${profile.name} has the same CNIC as ${match.name}, and is taken as that person.`;
      result.warnings.push({ row, message });
    }
    if (match) fillBlanks(match, profile);
    const person = match ?? Object.assign(profile, { id: createId(), isNew: true });
    index.savePerson(person, customerId);
    return person;
  }

  /** Throws if a guarantor is ambiguous, or would be once the one before them is saved. */
  function validateGuarantors(profiles, customerId) {
    const unsavedPeople = [];
    for (const profile of profiles) {
      const person = { ...guarantorIndex.findPerson(profile, customerId, unsavedPeople) };
      fillBlanks(person, profile);
      unsavedPeople.push(person);
    }
  }

  function addSale(entry) {
    const { row, plan, warning } = entry;
    entry.customer.assignedMemberId = findAgentId(entry);
    const customer = resolvePerson(customerIndex, entry.customer, row);
    const links = entry.guarantors.map((profile) => ({
      guarantorId: resolvePerson(guarantorIndex, profile, row, customer.id).id,
      relation: profile.relation,
    }));
    const guarantorLinks = uniqBy(links, 'guarantorId');
    saleIndex.addSale(customer.id, plan, row);
    result.saleIndexesByCustomer.add(customer.listIndex, result.sales.length);
    result.sales.push({ row, customerListIndex: customer.listIndex, plan, guarantorLinks });
    if (warning) result.warnings.push({ row, message: warning });
  }

  function matchEntry(entry) {
    const customer = customerIndex.findPerson(entry.customer);
    const repeatedSale = saleIndex.findSale(customer?.id, entry.plan);
    if (repeatedSale) {
      validateRepeat(entry, customer, repeatedSale);
      saleIndex.markRepeated(repeatedSale, entry.plan);
      result.repeatedCount += 1;
      return;
    }
    // An ambiguous guarantor must throw before the row has changed any index.
    validateGuarantors(entry.guarantors, customer?.id);
    addSale(entry);
  }

  function matchBatch(entries, stored) {
    customerIndex.setStoredPeople(stored.customers);
    guarantorIndex.setStoredPeople(stored.guarantors);
    saleIndex.setStoredSales(stored.sales);
    for (const entry of entries) {
      try {
        matchEntry(entry);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        result.problems.push({ row: entry.row, message: error.message });
      }
    }
  }

  return { matchBatch, result };
}
