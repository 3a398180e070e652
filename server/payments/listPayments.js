import { hasPermission } from '@qistwar/core/roles.js';
import { PAYMENT_FIELDS } from '../accounts/accountFields.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';
import { buildPaymentConditions } from './paymentFilter.js';

function buildConditions({ member, query }, bind) {
  const conditions = ['y.business_id = $1', ...buildPaymentConditions(query, bind)];
  if (query.planId) conditions.push(`y.plan_id = ${bind(query.planId)}`);
  if (query.customerId) conditions.push(`p.customer_id = ${bind(query.customerId)}`);
  if (query.reference) conditions.push(`lower(y.reference) = lower(${bind(query.reference)})`);

  // Every role sees an account's history, but across accounts the list is a collections report.
  const isAcrossAccounts = !query.planId && !query.customerId && !query.reference;
  if (isAcrossAccounts && !hasPermission(member.role, 'viewAllReports')) {
    conditions.push(`y.received_by = ${bind(member.id)}`);
  }
  if (query.cursor) {
    conditions.push(
      `(y.date, y.entry_number) < (${decodeCursor(query.cursor, ['day', 'integer']).map(bind)})`,
    );
  }
  return conditions;
}

/** Lists payments, deleted ones included, newest first. */
export async function listPayments(context) {
  const { pool, businessId, query } = context;
  const { values, bind } = createParameters(businessId);
  const rows = await queryRows(
    pool,
    `SELECT ${selectFields('y', PAYMENT_FIELDS)}, y.entry_number, p.customer_id, p.product_name,
            c.name AS customer_name, receiver.name AS received_by_name, deleter.name AS deleted_by_name
     FROM payments y
     JOIN plans p ON p.business_id = y.business_id AND p.id = y.plan_id
     JOIN customers c ON c.business_id = p.business_id AND c.id = p.customer_id
     JOIN members receiver ON receiver.business_id = y.business_id AND receiver.id = y.received_by
     LEFT JOIN members deleter ON deleter.business_id = y.business_id AND deleter.id = y.deleted_by
     WHERE ${buildConditions(context, bind).join(' AND ')}
     ORDER BY y.date DESC, y.entry_number DESC LIMIT ${bind(query.limit + 1)}`,
    values,
  );
  return buildPage(
    rows,
    query.limit,
    (row) => [row.date, row.entryNumber],
    ({ entryNumber: _entryNumber, ...payment }) => payment,
  );
}
