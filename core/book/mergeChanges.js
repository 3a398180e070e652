import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { summarizeAccount } from './figures.js';

const NO_DUE_DATE = '9999-12-31';

// A full book is ranked again after each change to an account that it lacks. Accounts are never
// modified, and their next due date does not depend on `today`.
const nextDueDateByAccount = new WeakMap();

function getNextDueDate(account, today) {
  if (!nextDueDateByAccount.has(account)) {
    nextDueDateByAccount.set(account, summarizeAccount(account, today).nextDueDate ?? NO_DUE_DATE);
  }
  return nextDueDateByAccount.get(account);
}

/** A stable bucket sort, because thousands of accounts share a few hundred dates. */
function sortByNextDueDate(accounts, today) {
  const accountsByDate = groupBy(accounts, (account) => getNextDueDate(account, today));
  return Object.keys(accountsByDate)
    .sort()
    .flatMap((date) => accountsByDate[date]);
}

/** Returns the ids of the accounts to drop, keeping the member's own and then the soonest due. */
function selectExcessIds(accounts, { memberId, maxAccounts, today }) {
  if (accounts.size <= maxAccounts) return [];
  const isOwn = (account) => account.customer.assignedMemberId === memberId;
  const ranked = partition([...accounts.values()], isOwn).flatMap((group) =>
    sortByNextDueDate(group, today),
  );
  return ranked.slice(maxAccounts).map((account) => account.customer.id);
}

/**
 * Returns `{ book, changedIds }` after the consecutive `pages` of GET /sync/changes, whose accounts
 * are unpacked. `previousBook` is null before the first download, and is not modified.
 */
export function mergeChanges(previousBook, pages, { memberId, maxAccounts, today }) {
  const book = { ...previousBook, accounts: new Map(previousBook?.accounts) };
  const changedIds = new Set();

  function removeAccount(customerId) {
    book.accounts.delete(customerId);
    changedIds.add(customerId);
  }

  for (const page of pages) {
    if (page.rebuild) {
      [...book.accounts.keys()].forEach(removeAccount);
      Object.assign(book, { builtOn: today, isPartial: false });
    }
    page.removed.forEach(removeAccount);
    for (const account of page.accounts) {
      book.accounts.set(account.customer.id, account);
      changedIds.add(account.customer.id);
    }
    book.isPartial ||= page.truncated;
    book.cursor = page.cursor;
    book.collected = page.collected;
    book.cashBalance = page.cashBalance;
    book.clockSample = page.clockSample;
    book.members = page.members ?? book.members;
  }

  const excessIds = selectExcessIds(book.accounts, { memberId, maxAccounts, today });
  excessIds.forEach(removeAccount);
  book.isPartial ||= excessIds.length > 0;
  return { book, changedIds };
}
