import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { getBusinessDay } from '../days.js';
import { getAreaKey } from './areas.js';
import { buildFollowUpSummary } from './installmentRows.js';

export const MAX_ROUND_ACCOUNTS = 300;

const REASON_ORDER = ['broken_promise', 'promised_today', 'due'];

/** Returns why an account is on the round, or null. A promise for a later day keeps it off. */
function findReason({ customer, promise }, today) {
  if (customer.balance === 0) return null;
  if (promise?.status === 'open') return promise.promisedDate === today ? 'promised_today' : null;
  if (customer.amountDue === 0) return null;
  return promise?.status === 'broken' && promise.remainingAmount > 0 ? 'broken_promise' : 'due';
}

function getAmountToCollect({ customer, promise }, reason) {
  if (reason === 'promised_today') return Math.min(promise.remainingAmount, customer.balance);
  return reason ? customer.amountDue : 0;
}

/** A payment goes to one plan, so the amount offered is what the oldest one can take of the total. */
function getPaymentAmount({ plan, outstanding, customer }, amountToCollect) {
  const limit = customer.amountDue > plan.amountDue ? plan.amountDue : plan.balance;
  return Math.min(amountToCollect, limit) || outstanding;
}

/** A payment or a visit finishes an account for the day, unless the visit ended in "come back today". */
function isDoneToday({ todaysPayments, lastVisit, promise }, reason, today) {
  const isVisitedToday = Boolean(lastVisit) && getBusinessDay(lastVisit.visitedAt) === today;
  const needsSecondVisit =
    isVisitedToday &&
    lastVisit.outcome === 'promised' &&
    reason === 'promised_today' &&
    promise.remainingAmount === promise.promisedAmount;
  return (todaysPayments.length > 0 || isVisitedToday) && !needsSecondVisit;
}

export const hasBrokenPromise = ({ reason }) => reason === 'broken_promise';

/** Returns `{ account, reason, isDone }` for each of `accounts` that is on the round. */
export function listRoundEntries(accounts, today) {
  return accounts
    .map((account) => {
      const reason = findReason(account, today);
      return { account, reason, isDone: isDoneToday(account, reason, today) };
    })
    .filter(({ reason, isDone }) => reason || isDone);
}

/** The server reads candidates in an order that relies on this one: see roundCandidates.js. */
function rankAccounts(accounts, today) {
  return sortBy(listRoundEntries(accounts, today), [
    (entry) => !hasBrokenPromise(entry),
    ({ account }) => getAreaKey(account.customer.area),
    ({ isDone }) => isDone,
    ({ reason }) => REASON_ORDER.indexOf(reason),
    ({ account }) => account.customer.nextDueDate,
    ({ account }) => account.customer.id,
  ]);
}

function buildRoundItem({ account, reason, isDone }, today) {
  const summary = buildFollowUpSummary(account, today);
  const amountToCollect = getAmountToCollect(account, reason);
  return {
    id: account.customer.id,
    ...summary,
    reason,
    isDone,
    amountToCollect,
    paymentAmount: summary.oldestUnpaid
      ? getPaymentAmount(summary.oldestUnpaid, amountToCollect)
      : 0,
    paidToday: sumBy(account.todaysPayments, 'amount'),
  };
}

/**
 * Returns GET /round for the described accounts that match its filter. Without `collectedAmount`,
 * the collected total is what `accounts` paid today.
 */
export function buildRound(accounts, today, collectedAmount = null) {
  const entries = rankAccounts(accounts, today);
  const items = entries.slice(0, MAX_ROUND_ACCOUNTS).map((entry) => buildRoundItem(entry, today));
  const [doneItems, remainingItems] = partition(items, 'isDone');
  const payments = accounts.flatMap((account) => account.todaysPayments);
  return {
    date: today,
    items,
    doneCount: doneItems.length,
    collectedAmount: collectedAmount ?? sumBy(payments, 'amount'),
    remainingAmount: sumBy(remainingItems, 'amountToCollect'),
    isTruncated: entries.length > items.length,
  };
}

/** Splits a round's items into `{ key, title, items }`: broken promises, then one group an area. */
export function groupRoundItems(items) {
  const itemsByKey = groupBy(items, (item) =>
    hasBrokenPromise(item) ? 'broken' : `area:${getAreaKey(item.customer.area) ?? ''}`,
  );
  return Object.entries(itemsByKey).map(([key, groupItems]) => ({
    key,
    title: key === 'broken' ? 'Broken promises' : (groupItems[0].customer.area ?? 'No area'),
    items: groupItems,
  }));
}
