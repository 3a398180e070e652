import { normalizeIdentifier } from '@qistwar/core/search.js';
import { PLAN_FIELDS } from '../accounts/accountFields.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, prepareStatement, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';

const SELECT_OPEN_PLANS_BY_SERIAL = prepareStatement(`
  SELECT p.id, p.product_name, p.customer_id, c.name AS customer_name FROM plans p
  JOIN customers c ON c.business_id = p.business_id AND c.id = p.customer_id
  WHERE p.business_id = $1 AND p.serial_key = $2 AND p.balance > 0 LIMIT 5`);

function buildConditions(query, bind) {
  const conditions = ['p.business_id = $1'];
  if (query.customerId) conditions.push(`p.customer_id = ${bind(query.customerId)}`);
  if (query.status) conditions.push(`p.status = ${bind(query.status)}`);
  if (query.category) conditions.push(`p.category = ${bind(query.category)}`);
  if (query.open === true) conditions.push('p.balance > 0');
  if (query.open === false) conditions.push('p.balance = 0');
  if (query.cancelled === true) conditions.push("p.status = 'cancelled'");
  if (query.cancelled === false) conditions.push("p.status <> 'cancelled'");
  if (query.hasAdvance === true) conditions.push('p.advance > 0');
  if (query.hasAdvance === false) conditions.push('p.advance = 0');
  if (query.memberId) conditions.push(`p.created_by = ${bind(query.memberId)}`);
  if (query.from) conditions.push(`p.sale_date >= ${bind(query.from)}`);
  if (query.to) conditions.push(`p.sale_date <= ${bind(query.to)}`);
  if (query.closureKind) conditions.push(`p.closure_kind = ${bind(query.closureKind)}`);
  if (query.closedFrom) conditions.push(`p.closed_on >= ${bind(query.closedFrom)}`);
  if (query.closedTo) conditions.push(`p.closed_on <= ${bind(query.closedTo)}`);
  if (query.cursor) {
    conditions.push(
      `(p.sale_date, p.entry_number) < (${decodeCursor(query.cursor, ['day', 'integer']).map(bind)})`,
    );
  }
  return conditions;
}

/** Lists plans, newest sale first. */
export async function listPlans({ pool, businessId, query }) {
  const { values, bind } = createParameters(businessId);
  const rows = await queryRows(
    pool,
    `SELECT ${selectFields('p', PLAN_FIELDS)}, p.status, p.paid_amount, p.balance, p.forgiven_amount,
            p.closure_kind, p.closed_on, p.entry_number, c.name AS customer_name,
            (SELECT coalesce(sum(refund), 0) FROM plan_events
             WHERE business_id = p.business_id AND plan_id = p.id) AS refund
     FROM plans p JOIN customers c ON c.business_id = p.business_id AND c.id = p.customer_id
     WHERE ${buildConditions(query, bind).join(' AND ')}
     ORDER BY p.sale_date DESC, p.entry_number DESC LIMIT ${bind(query.limit + 1)}`,
    values,
  );
  return buildPage(
    rows,
    query.limit,
    (row) => [row.saleDate, row.entryNumber],
    ({ entryNumber: _entryNumber, ...plan }) => plan,
  );
}

/** Tells the wizard whether a serial or IMEI is already on an open plan. */
export async function checkSerial({ pool, businessId, query }) {
  const serialKey = normalizeIdentifier(query.serial);
  return { openPlans: await queryRows(pool, SELECT_OPEN_PLANS_BY_SERIAL, [businessId, serialKey]) };
}
