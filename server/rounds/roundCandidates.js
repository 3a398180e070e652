import { getDayStart } from '@qistwar/core/days.js';
import { INDEXED_DUE_DATE } from '../accounts/accountQuery.js';
import { createParameters } from '../database/query.js';
import { LATEST_PROMISE, PROMISE_VISIT_DAY } from '../recovery/followUps.js';
import { buildCustomerCondition } from '../recovery/recoveryFilter.js';
import { buildPaidSinceSelect } from './paidPromises.js';

// Core decides who is on the round, and where. These queries list everyone who may be, each no
// later than core could rank them, so that their reader can stop once the round is full.

// IS TRUE makes it a hash lookup. A join would read every area before it returned the first row.
const buildRowTest = (table, condition) =>
  `(c.id IN (SELECT customer_id FROM ${table} WHERE business_id = $1 AND ${condition})) IS TRUE`;

const IS_DUE = `${INDEXED_DUE_DATE} <= $2`;
const HAS_PAID_TODAY = 'a.last_paid_on = $2';
const IS_VISITED_TODAY = buildRowTest('visits', 'visited_at >= $3');
const IS_PAID_OR_VISITED = `(${HAS_PAID_TODAY} OR ${IS_VISITED_TODAY}) IS TRUE`;
const MAY_OWE_PAST_PROMISE = buildRowTest('visits', 'promised_date < $2 AND NOT is_marked_paid');
const HAS_PROMISE_FOR_TODAY = buildRowTest('visits', 'promised_date = $2');
const HAS_LATER_PROMISE = buildRowTest('visits', 'promised_date > $2');

// Unlike IN, EXISTS falls back to key lookups if the rows are too many to hash.
const HAS_DUE_ACCOUNT = `EXISTS (
  SELECT FROM accounts a WHERE business_id = $1 AND customer_id = c.id AND ${IS_DUE}) IS TRUE`;

const PAID_SINCE_PROMISE = buildPaidSinceSelect('c.id', PROMISE_VISIT_DAY);

const MAY_HAVE_BROKEN_PROMISE = `${IS_DUE} AND EXISTS (
  SELECT FROM (${LATEST_PROMISE}) promise
  WHERE "promisedDate" < $2 AND "promisedAmount" >
    CASE WHEN a.last_paid_on > ${PROMISE_VISIT_DAY} THEN (${PAID_SINCE_PROMISE}) ELSE 0 END)`;

// Only core can tell a promise's status, so those whose rank depends on it come first in their area.
const MAY_RANK_BY_PROMISE = `${HAS_PROMISE_FOR_TODAY} OR (${IS_PAID_OR_VISITED} AND ${HAS_LATER_PROMISE})`;

const selectCandidates = ({ customers, condition, mayHaveBrokenPromise }) => `
  SELECT c.id, ${HAS_PAID_TODAY} AS has_paid_today,
    ${mayHaveBrokenPromise} AS may_have_broken_promise, ${MAY_RANK_BY_PROMISE} AS may_rank_by_promise
  FROM (${customers}) c,
    LATERAL (SELECT * FROM accounts WHERE business_id = $1 AND customer_id = c.id LIMIT 1) a
  WHERE ${condition}
  ORDER BY may_have_broken_promise DESC, c.area_key, may_rank_by_promise DESC,
    ${IS_PAID_OR_VISITED}, ${IS_DUE}, a.next_due_date, c.id`;

/** Looks up every customer's account, in the order of its index. */
const listStatementsForFew = (customers) => [
  selectCandidates({
    customers: `${customers} ORDER BY c.id`,
    condition: `${IS_DUE} OR ${IS_PAID_OR_VISITED} OR ${HAS_PROMISE_FOR_TODAY}`,
    mayHaveBrokenPromise: MAY_HAVE_BROKEN_PROMISE,
  }),
];

/** Each statement reads an area at a time, and looks up only the accounts of likely candidates. */
const listStatementsForMany = (customers) => [
  selectCandidates({
    customers,
    condition: `${MAY_OWE_PAST_PROMISE} AND ${MAY_HAVE_BROKEN_PROMISE}`,
    mayHaveBrokenPromise: 'true',
  }),
  selectCandidates({
    customers,
    condition: `${HAS_DUE_ACCOUNT} OR ${buildRowTest('accounts a', HAS_PAID_TODAY)}
      OR ${IS_VISITED_TODAY} OR ${HAS_PROMISE_FOR_TODAY}`,
    mayHaveBrokenPromise: 'false',
  }),
];

/**
 * Returns `[{ text, values }]`, whose rows are `{ id, hasPaidToday, mayHaveBrokenPromise,
 * mayRankByPromise }`. Read the queries in turn. A customer may be listed by more than one.
 */
export function buildCandidateQueries({ businessId, today, query }, isFewCustomers) {
  const { values, bind } = createParameters(businessId, today, getDayStart(today));
  const customers = `SELECT c.id, c.area_key FROM customers c WHERE ${buildCustomerCondition(query, bind)}`;
  const listStatements = isFewCustomers ? listStatementsForFew : listStatementsForMany;
  return listStatements(customers).map((text) => ({ text, values }));
}
