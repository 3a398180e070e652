import { CUSTOMER_REMINDER_KINDS } from '@qistwar/core/messages/messageKinds.js';
import {
  LAST_VISIT_FIELDS,
  PROMISE_FIELDS,
  RECENT_PAYMENT_FIELDS,
} from '@qistwar/core/rounds/followUp.js';
import pickBy from 'lodash/pickBy.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { selectFields } from '../database/rows.js';

const SELECT_FOLLOW_UPS = prepareStatement(`
  SELECT c.id AS customer_id, reminder.sent_at AS last_reminded_at,
         to_json(visit) AS last_visit, to_json(promise) AS promise, recent.payments
  FROM unnest($2::uuid[]) c (id)
  LEFT JOIN LATERAL (
    SELECT to_json(r.sent_at) AS sent_at FROM reminders r
    WHERE r.business_id = $1 AND r.customer_id = c.id AND r.kind = ANY($4)
    ORDER BY r.sent_at DESC LIMIT 1
  ) reminder ON true
  LEFT JOIN LATERAL (
    SELECT ${selectFields('v', LAST_VISIT_FIELDS)} FROM visits v
    WHERE v.business_id = $1 AND v.customer_id = c.id
    ORDER BY v.visited_at DESC, v.entry_number DESC LIMIT 1
  ) visit ON true
  LEFT JOIN LATERAL (
    SELECT ${selectFields('v', PROMISE_FIELDS)} FROM visits v
    WHERE v.business_id = $1 AND v.customer_id = c.id AND v.outcome = 'promised'
    ORDER BY v.visited_at DESC, v.entry_number DESC LIMIT 1
  ) promise ON true
  CROSS JOIN LATERAL (
    SELECT json_agg(payment) AS payments FROM plans p
    CROSS JOIN LATERAL (
      SELECT ${selectFields('y', RECENT_PAYMENT_FIELDS)} FROM payments y
      WHERE y.business_id = $1 AND y.plan_id = p.id AND y.deleted_at IS NULL
      -- OFFSET 0 keeps the date condition out, or the planner may read the whole shop's day.
      OFFSET 0
    ) payment
    WHERE p.business_id = $1 AND p.customer_id = c.id
      AND payment.date >= least($3::date, (promise."visitedAt" AT TIME ZONE 'Asia/Karachi')::date)
  ) recent`);

/** Returns the follow-up (see core/rounds/followUp.js) of each of these customers who has one. */
export async function loadFollowUpsByCustomerId(db, businessId, customerIds, today) {
  const values = [businessId, customerIds, today, CUSTOMER_REMINDER_KINDS];
  const followUpsByCustomerId = {};
  for (const { customerId, ...columns } of await queryRows(db, SELECT_FOLLOW_UPS, values)) {
    const followUp = pickBy(columns);
    if (Object.keys(followUp).length > 0) followUpsByCustomerId[customerId] = followUp;
  }
  return followUpsByCustomerId;
}
