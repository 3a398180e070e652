import { hasPermission } from '@qistwar/core/roles.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRow, queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';

const SELECT_HELD_PAYMENTS = `
  SELECT h.id, h.entry_number, h.client_id, h.amount, h.date, h.method, h.note, h.reference,
         h.reason, h.created_at, h.received_by, receiver.name AS received_by_name,
         h.plan_id, p.product_name, p.customer_id, c.name AS customer_name,
         CASE WHEN h.resolved_at IS NULL THEN 'held' ELSE 'resolved' END AS status,
         h.resolved_at, h.resolved_by, resolver.name AS resolved_by_name, h.resolution_note,
         h.applied_amount, h.returned_amount, h.payment_id, y.plan_id AS applied_plan_id
  FROM held_payments h
  JOIN members receiver ON receiver.business_id = $1 AND receiver.id = h.received_by
  LEFT JOIN members resolver ON resolver.business_id = $1 AND resolver.id = h.resolved_by
  LEFT JOIN plans p ON p.business_id = $1 AND p.id = h.plan_id
  LEFT JOIN customers c ON c.business_id = $1 AND c.id = p.customer_id
  LEFT JOIN payments y ON y.business_id = $1 AND y.id = h.payment_id`;

// $2 is the only member whose held payments are visible, or null for the owner.
const IS_VISIBLE = 'h.business_id = $1 AND ($2::uuid IS NULL OR h.received_by = $2)';

const SELECT_UNRESOLVED_TOTAL = `
  SELECT count(*), coalesce(sum(h.amount), 0) AS amount FROM held_payments h
  WHERE ${IS_VISIBLE} AND h.resolved_at IS NULL`;

function getVisibilityValues({ businessId, member }) {
  return [businessId, hasPermission(member.role, 'manageCash') ? null : member.id];
}

const presentHeldPayment = ({ entryNumber: _entryNumber, ...heldPayment }) => heldPayment;

export async function readHeldPayment(db, context, id) {
  const statement = `${SELECT_HELD_PAYMENTS} WHERE ${IS_VISIBLE} AND h.id = $3`;
  const row = await queryRow(db, statement, [...getVisibilityValues(context), id]);
  return presentHeldPayment(requireRecord(row, 'held payment'));
}

/** Lists held payments, newest first, with the `{ count, amount }` of all that are `unresolved`. */
export async function listHeldPayments(context) {
  const { pool, query } = context;
  const { values, bind } = createParameters(...getVisibilityValues(context));
  const conditions = [IS_VISIBLE];
  if (query.status === 'held') conditions.push('h.resolved_at IS NULL');
  if (query.status === 'resolved') conditions.push('h.resolved_at IS NOT NULL');
  if (query.cursor) {
    const [entryNumber] = decodeCursor(query.cursor, ['integer']);
    conditions.push(`h.entry_number < ${bind(entryNumber)}`);
  }
  const statement = `${SELECT_HELD_PAYMENTS} WHERE ${conditions.join(' AND ')}
                     ORDER BY h.entry_number DESC LIMIT ${bind(query.limit + 1)}`;
  const [rows, unresolved] = await Promise.all([
    queryRows(pool, statement, values),
    queryRow(pool, SELECT_UNRESOLVED_TOTAL, getVisibilityValues(context)),
  ]);
  const page = buildPage(rows, query.limit, (row) => [row.entryNumber], presentHeldPayment);
  return { ...page, unresolved };
}
