import isNil from 'lodash/isNil.js';
import omit from 'lodash/omit.js';
import orderBy from 'lodash/orderBy.js';
import { getPlanBalance } from './figures.js';
import { takePage } from './paging.js';

const OPEN_STATUSES = ['active', 'defaulted'];
// These select the plans behind a report's figure, to which the open ones alone would not add up.
const REPORT_FILTERS = [
  'closureKind',
  'closedFrom',
  'closedTo',
  'cancelled',
  'hasAdvance',
  'memberId',
];

function createPlanFilter({ status, category, from, to }) {
  return (plan) =>
    getPlanBalance(plan) > 0 &&
    (!status || plan.status === status) &&
    (!category || plan.category === category) &&
    (!from || plan.saleDate >= from) &&
    (!to || plan.saleDate <= to);
}

function selectPlans(book, customerId) {
  if (customerId) return book.accounts.get(customerId)?.plans ?? [];
  return [...book.accounts.values()].flatMap((account) => account.plans);
}

/** The open plans of GET /plans, newest sale first. Undefined if `query` asks only for others. */
export function listBookPlans(book, query) {
  if (REPORT_FILTERS.some((name) => !isNil(query[name]))) return undefined;
  if (query.open === false || (query.status && !OPEN_STATUSES.includes(query.status))) {
    return undefined;
  }
  const plans = selectPlans(book, query.customerId);
  const sorted = orderBy(plans.filter(createPlanFilter(query)), 'saleDate', 'desc');
  return takePage(sorted, query.limit, (plan) => ({
    ...omit(plan, 'guarantors', 'agreementNumber', 'localPayments'),
    balance: getPlanBalance(plan),
    forgivenAmount: 0,
    refund: 0,
    closureKind: null,
    customerName: book.accounts.get(plan.customerId).customer.name,
  }));
}
