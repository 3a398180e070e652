import { CUSTOMER_REMINDER_KINDS } from '@qistwar/core/messages/messageKinds.js';
import {
  LAST_VISIT_FIELDS,
  PROMISE_FIELDS,
  RECENT_PAYMENT_FIELDS,
} from '@qistwar/core/rounds/followUp.js';
import pg from 'pg';
import { selectFields, selectObject } from '../database/rows.js';

const LAST_REMINDER_TIME = `
  SELECT r.sent_at FROM reminders r
  WHERE r.business_id = $1 AND r.customer_id = c.id
    AND r.kind IN (${CUSTOMER_REMINDER_KINDS.map(pg.escapeLiteral)})
  ORDER BY r.sent_at DESC LIMIT 1`;

const selectLastVisit = (fields, condition) => `
  SELECT ${selectFields('v', fields)} FROM visits v
  WHERE v.business_id = $1 AND v.customer_id = c.id AND ${condition}
  ORDER BY v.visited_at DESC, v.entry_number DESC LIMIT 1`;

/** The latest promise of the customer `c`. */
export const LATEST_PROMISE = selectLastVisit(PROMISE_FIELDS, "v.outcome = 'promised'");

/** Returns SQL for the day in Pakistan of the SQL timestamp `visitedAt`. */
export const buildVisitDay = (visitedAt) => `(${visitedAt} AT TIME ZONE 'Asia/Karachi')::date`;

/** The day on which `promise`, a row of LATEST_PROMISE, was made. */
export const PROMISE_VISIT_DAY = buildVisitDay('promise."visitedAt"');

// Today, for a customer without a promise.
const RECENT_FROM_DAY = `least($3::date, ${PROMISE_VISIT_DAY})`;

const RECENT_PAYMENTS = `
  SELECT json_agg(payment) FROM plans p, LATERAL (
    SELECT ${selectFields('y', RECENT_PAYMENT_FIELDS)} FROM payments y
    WHERE y.business_id = $1 AND y.plan_id = p.id AND y.deleted_at IS NULL
    -- OFFSET 0 keeps the date condition out, or the planner may read the whole shop's day.
    OFFSET 0
  ) payment
  WHERE p.business_id = $1 AND p.customer_id = c.id AND p.paid_amount > 0
    AND payment.date >= ${RECENT_FROM_DAY} AND a.last_paid_on >= ${RECENT_FROM_DAY}`;

/** The customers $2 of business $1 as `c`, with their accounts as `a`. LIMIT keeps it a key lookup. */
export const CUSTOMERS_WITH_ACCOUNTS = `
  customers c, LATERAL (SELECT * FROM accounts WHERE business_id = $1 AND customer_id = c.id LIMIT 1) a
  WHERE c.business_id = $1 AND c.id = ANY($2)`;

/** A column for a query on CUSTOMERS_WITH_ACCOUNTS: the input of buildFollowUp on day $3. */
export const FOLLOW_UP_COLUMN = `(
  SELECT ${selectObject(`
    (${LAST_REMINDER_TIME}) AS "lastRemindedAt", visit AS "lastVisit", promise,
    (${RECENT_PAYMENTS}) AS payments`)}
  FROM (SELECT) one_row
  LEFT JOIN (${selectLastVisit(LAST_VISIT_FIELDS, 'true')}) visit ON true
  LEFT JOIN (${LATEST_PROMISE}) promise ON true)`;

/** Returns a follow-up (see core/rounds/followUp.js), or undefined if all its fields are null. */
export function buildFollowUp(fields) {
  const entries = Object.entries(fields).filter(([, value]) => value !== null);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
