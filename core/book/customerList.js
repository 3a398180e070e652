import partition from 'lodash/partition.js';
import { getRiskBand } from '../risk.js';
import { listMissingProfileFields } from '../saleEligibility.js';
import { getNamePrefix, normalizeIdentifier, parseSearchQuery } from '../search.js';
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

function moveNameStartsFirst(accounts, searchQuery) {
  const namePrefix = getNamePrefix(searchQuery);
  return partition(accounts, ({ sortName }) => sortName.startsWith(namePrefix)).flat();
}

function moveKhataHoldersFirst(accounts, searchQuery) {
  const khataKey = normalizeIdentifier(searchQuery ?? '');
  if (!/\d/.test(khataKey)) return accounts;
  return partition(accounts, ({ khataKeys }) => khataKeys.includes(khataKey)).flat();
}

/** GET /customers, with the server's filters and order. */
export function listBookCustomers(book, query, today) {
  const matches = [...book.accounts.values()].filter(createAccountFilter(query));
  matches.sort(compareByName);
  const sorted = moveKhataHoldersFirst(moveNameStartsFirst(matches, query.q), query.q);
  return takePage(sorted, query.limit, (account) => presentBookCustomer(account, today));
}

/** GET /blacklist, by name. The book lacks deleted customers, and each entry's author and date. */
export function listBookBlacklist(book, { limit }, today) {
  const page = listBookCustomers(book, { blacklisted: true, limit }, today);
  const items = page.items.map(({ id, name, cnic, mobile, balance, blacklistReason }) => ({
    customerId: id,
    name,
    cnic,
    mobile,
    balance,
    reason: blacklistReason,
  }));
  return { ...page, items };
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
