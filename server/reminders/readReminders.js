import omit from 'lodash/omit.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { createParameters, queryRow, queryRows } from '../database/query.js';
import { requireRecord } from '../http/errors.js';

const REMINDER_COLUMNS =
  'id, client_id, customer_id, installment_id, kind, channel, mobile, text, sent_by, sent_at';

export const SELECT_REMINDERS = `SELECT ${REMINDER_COLUMNS} FROM reminders WHERE business_id = $1`;

export async function loadReminder(db, businessId, id) {
  const reminder = await queryRow(db, `${SELECT_REMINDERS} AND id = $2`, [businessId, id]);
  return requireRecord(reminder, 'reminder');
}

export async function listReminders({ pool, businessId, query }) {
  const { values, bind } = createParameters(businessId);
  const conditions = ['business_id = $1'];
  if (query.customerId) conditions.push(`customer_id = ${bind(query.customerId)}`);
  if (query.planId) {
    conditions.push(
      `customer_id = (SELECT customer_id FROM plans WHERE business_id = $1 AND id = ${bind(query.planId)})`,
      `starts_with(installment_id, ${bind(query.planId)})`,
    );
  }
  if (query.cursor) {
    const [entryNumber] = decodeCursor(query.cursor, ['integer']);
    conditions.push(`entry_number < ${bind(entryNumber)}`);
  }
  const rows = await queryRows(
    pool,
    `SELECT entry_number, ${REMINDER_COLUMNS} FROM reminders WHERE ${conditions.join(' AND ')}
     ORDER BY entry_number DESC LIMIT ${bind(query.limit + 1)}`,
    values,
  );
  return buildPage(
    rows,
    query.limit,
    (row) => [row.entryNumber],
    (row) => omit(row, 'entryNumber'),
  );
}
