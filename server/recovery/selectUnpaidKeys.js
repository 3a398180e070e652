import { INDEXED_DUE_DATE } from '../accounts/accountQuery.js';
import { decodeCursor } from '../database/paging.js';
import { createParameters, prepareStatement, queryRows } from '../database/query.js';
import { CUSTOMER_LOOKUP, PLAN_LOOKUP } from './installmentLookups.js';
import {
  buildCustomerCondition,
  buildDebtorIdSelect,
  hasFilter,
  selectsFewCustomers,
} from './recoveryFilter.js';

export const CURSOR_KEY_TYPES = ['day', 'uuid'];

const KEY_COLUMNS = 'i.due_date, i.plan_id, p.customer_id';
const KEY_ORDER = 'ORDER BY i.due_date, i.plan_id';

/** Returns the SQL condition on `installments i` of `plans p` for all of `query` but its filter. */
function buildInstallmentCondition({ query, today }, bind) {
  const conditions = ['i.business_id = $1', 'i.outstanding > 0'];
  if (query.dueDate) conditions.push(`i.due_date = ${bind(query.dueDate)}`);
  if (query.dueFrom) conditions.push(`i.due_date >= ${bind(query.dueFrom)}`);
  if (query.dueTo) conditions.push(`i.due_date <= ${bind(query.dueTo)}`);
  if (query.status === 'overdue') conditions.push(`i.due_date < ${bind(today)}`);
  // Payments fill installments in order, so the oldest unpaid one has all before it covered.
  if (query.oldestOnly) conditions.push('p.paid_amount >= (i.seq - 1) * p.installment_amount');
  if (query.cursor) {
    const [dueDate, planId] = decodeCursor(query.cursor, CURSOR_KEY_TYPES);
    conditions.push(`(i.due_date, i.plan_id) > (${bind(dueDate)}, ${bind(planId)})`);
  }
  return conditions.join(' AND ');
}

/** With the limit in a subquery, a custom plan is no cheaper, so PostgreSQL stops replanning. */
function buildShopStatement(context, bind) {
  return prepareStatement(`
    SELECT ${KEY_COLUMNS} FROM installments i ${PLAN_LOOKUP}
    WHERE ${buildInstallmentCondition(context, bind)}
    ${KEY_ORDER} LIMIT (SELECT $2::integer)`);
}

/** Reads the shop's installments in order until the page is full. */
function buildStatementForMany(context, bind) {
  return `
    SELECT ${KEY_COLUMNS} FROM installments i ${CUSTOMER_LOOKUP}
    WHERE ${buildInstallmentCondition(context, bind)}
      AND ${buildCustomerCondition(context.query, bind)}
    ${KEY_ORDER} LIMIT $2`;
}

function buildPageDebtorSelect({ query, today }, bind) {
  const lastDueDate = query.dueDate ?? (query.status === 'overdue' ? today : query.dueTo);
  const debtors = buildDebtorIdSelect(query, lastDueDate ?? 'infinity', bind);
  if (query.dueDate || query.dueFrom || query.cursor) return debtors;
  // Each account has a row on its next due date, so the soonest due accounts fill the page.
  return `${debtors} ORDER BY ${INDEXED_DUE_DATE} FETCH FIRST $2 ROWS WITH TIES`;
}

/** OFFSET 0 makes the planner start from the customers who owe something, and look up their rows. */
function buildStatementForFew(context, bind) {
  const { dueDate } = context.query;
  const dayKey = dueDate ? `AND due_date = ${bind(dueDate)} AND outstanding > 0` : '';
  return `
    SELECT ${KEY_COLUMNS} FROM (${buildPageDebtorSelect(context, bind)}) a,
      LATERAL (SELECT * FROM plans
               WHERE business_id = $1 AND customer_id = a.customer_id AND balance > 0 OFFSET 0) p,
      LATERAL (SELECT * FROM installments
               WHERE business_id = $1 AND plan_id = p.id ${dayKey} OFFSET 0) i
    WHERE ${buildInstallmentCondition(context, bind)}
    ${KEY_ORDER} LIMIT $2`;
}

async function buildStatement(db, context, bind) {
  if (!hasFilter(context.query)) return buildShopStatement(context, bind);
  if (await selectsFewCustomers(db, context)) return buildStatementForFew(context, bind);
  return buildStatementForMany(context, bind);
}

/** Returns `{ dueDate, planId, customerId }` for a page of unpaid installments, and one more. */
export async function selectUnpaidKeys(db, context) {
  const { values, bind } = createParameters(context.businessId, context.query.limit + 1);
  return queryRows(db, await buildStatement(db, context, bind), values);
}
