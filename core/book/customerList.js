import partition from 'lodash/partition.js';
import { getRiskBand } from '../risk.js';
import { listMissingProfileFields } from '../saleEligibility.js';
import { normalizeIdentifier, parseSearchQuery } from '../search.js';
import { summarizeAccount } from './figures.js';
import { takePage } from './paging.js';

/** Returns a book account as a row of GET /customers. */
export function presentBookCustomer(account, today) {
  const { customer } = account;
  const { amountDue: _amountDue, ...figures } = summarizeAccount(account, today);
  return {
    ...customer,
    ...figures,
    isIncomplete: listMissingProfileFields(customer).length > 0,
    riskBand: getRiskBand(customer.riskScore),
  };
}

function createAccountFilter({ q, band, blacklisted }) {
  const terms = parseSearchQuery(q ?? '');
  return ({ customer, searchText }) =>
    terms.every((term) => searchText.includes(term)) &&
    (!band || getRiskBand(customer.riskScore) === band) &&
    customer.blacklisted === (blacklisted ?? customer.blacklisted);
}

function compareByName(first, second) {
  if (first.sortName !== second.sortName) return first.sortName < second.sortName ? -1 : 1;
  return first.customer.id < second.customer.id ? -1 : 1;
}

function moveKhataHoldersFirst(accounts, searchQuery) {
  const khataKey = normalizeIdentifier(searchQuery ?? '');
  if (!/\d/.test(khataKey)) return accounts;
  return partition(accounts, ({ khataKeys }) => khataKeys.includes(khataKey)).flat();
}

/** GET /customers, with the server's filters and order. */
export function listBookCustomers(book, query, today) {
  const matches = [...book.accounts.values()].filter(createAccountFilter(query));
  const sorted = moveKhataHoldersFirst(matches.sort(compareByName), query.q);
  return takePage(sorted, query.limit, (account) => presentBookCustomer(account, today));
}

/** GET /cnic-check. The book knows only customers' CNICs. */
export function checkBookCnic(book, cnic) {
  const { customer } =
    [...book.accounts.values()].find((account) => account.customer.cnic === cnic) ?? {};
  return {
    customer: customer ? { id: customer.id, name: customer.name } : null,
    guarantor: null,
    blacklistReason: customer?.blacklistReason ?? null,
  };
}
