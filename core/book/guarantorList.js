import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { buildSearchText, getNamePrefix, parseSearchQuery } from '../search.js';
import { listAccountGuarantors } from './details.js';
import { getPlanBalance } from './figures.js';
import { takePage } from './paging.js';

// The book holds the name and mobile of each guarantor who stands for a customer or an open plan.

const sortByName = (people) => sortBy(people, ({ name }) => name.toLowerCase(), 'id');

/** GET /guarantors. */
export function listBookGuarantors(book, { q, limit }) {
  const terms = parseSearchQuery(q ?? '');
  const guarantors = uniqBy([...book.accounts.values()].flatMap(listAccountGuarantors), 'id');
  const matches = guarantors.filter((guarantor) =>
    terms.every((term) => buildSearchText(guarantor).includes(term)),
  );
  const namePrefix = getNamePrefix(q);
  const sorted = sortBy(
    sortByName(matches),
    ({ name }) => !name.toLowerCase().startsWith(namePrefix),
  );
  return takePage(sorted, limit, ({ id, name, mobile }) => ({ id, name, mobile }));
}

/** GET /guarantors/:id, or undefined if the book does not hold the guarantor. */
export function readBookGuarantor(book, guarantorId) {
  const findGuarantor = (guarantors) => guarantors.find(({ id }) => id === guarantorId);
  const findLink = (account) => findGuarantor(listAccountGuarantors(account));
  const hasGuarantor = ({ guarantors }) => Boolean(findGuarantor(guarantors));
  const accounts = [...book.accounts.values()].filter(
    (account) => hasGuarantor(account) || account.plans.some(hasGuarantor),
  );
  if (accounts.length === 0) return undefined;

  const customers = accounts.map((account) => {
    const guaranteedPlans = account.plans.filter((plan) => findGuarantor(plan.guarantors));
    return {
      id: account.customer.id,
      name: account.customer.name,
      relation: findLink(account).relation,
      atStake: sumBy(guaranteedPlans, getPlanBalance),
    };
  });
  const { id, name, mobile } = findLink(accounts[0]);
  const totalAtStake = sumBy(customers, 'atStake');
  return { id, name, mobile, totalAtStake, customers: sortByName(customers) };
}
