import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAccountOfPlan } from '@qistwar/core/book/details.js';
import { mergeChanges } from '@qistwar/core/book/mergeChanges.js';
import { buildPlan } from '../support/planFixtures.js';

function buildAccount(id, firstDueDate, { assignedMemberId = null, ...planFields } = {}) {
  const plans = firstDueDate
    ? [{ ...buildPlan({ firstDueDate }), paidAmount: 0, ...planFields }]
    : [];
  return { customer: { id, assignedMemberId }, plans };
}

function mergeAccounts(book, accounts, maxAccounts = 2) {
  const options = { memberId: 'agent', maxAccounts, today: '2027-01-15' };
  return mergeChanges(book, [{ accounts, removed: [] }], options).book;
}

const listIds = (book) => [...book.accounts.keys()];

/** Returns a function that counts the reads of `account.plans` from now on. */
function spyOnPlans(context, account) {
  const { plans } = account;
  const getPlans = context.mock.fn(() => plans);
  Object.defineProperty(account, 'plans', { get: getPlans });
  return () => getPlans.mock.callCount();
}

test("a full book keeps the member's own account before one that is due sooner", () => {
  const own = buildAccount('own', '2027-02-20', { assignedMemberId: 'agent' });
  const book = mergeAccounts(null, [buildAccount('sooner', '2027-02-01'), own], 1);
  assert.deepEqual(listIds(book), ['own']);
});

test('a full book first drops an account that owes nothing', () => {
  const book = mergeAccounts(null, [buildAccount('paid'), buildAccount('owing', '2027-02-20')], 1);
  assert.deepEqual(listIds(book), ['owing']);
});

test('a full book does not replace an account with one due on the same day', () => {
  const book = mergeAccounts(null, [buildAccount('old', '2027-02-10')], 1);
  assert.deepEqual(listIds(mergeAccounts(book, [buildAccount('new', '2027-02-10')], 1)), ['old']);
});

test('a changed account is ranked by its new due date', () => {
  const accounts = [buildAccount('first', '2027-02-01'), buildAccount('second', '2027-02-10')];
  const book = mergeAccounts(null, accounts, 1);

  const changedBook = mergeAccounts(book, [buildAccount('first', '2027-02-20'), accounts[1]], 1);

  assert.deepEqual(listIds(changedBook), ['second']);
});

test('ranking a full book again does not read the plans of an unchanged account', (context) => {
  const unchanged = buildAccount('unchanged', '2027-02-01');
  const book = mergeAccounts(null, [unchanged, buildAccount('dropped', '2027-02-10')], 1);
  const countReads = spyOnPlans(context, unchanged);

  mergeAccounts(book, [buildAccount('new', '2027-02-20')], 1);

  assert.equal(countReads(), 0);
});

test('a second lookup of a plan reads no other account', (context) => {
  const other = buildAccount('other', '2027-02-01');
  const holder = buildAccount('holder', '2027-02-01', { id: 'repeated' });
  const book = mergeAccounts(null, [other, holder]);
  findAccountOfPlan(book, 'repeated');
  const countReads = spyOnPlans(context, other);

  assert.equal(findAccountOfPlan(book, 'repeated'), holder);
  assert.equal(countReads(), 0);
});

test('a plan that has left its account since the last lookup is not found', () => {
  const book = mergeAccounts(null, [buildAccount('holder', '2027-02-01', { id: 'closed' })]);
  findAccountOfPlan(book, 'closed');

  const changedBook = mergeAccounts(book, [buildAccount('holder')]);

  assert.equal(findAccountOfPlan(changedBook, 'closed'), undefined);
});
