import { insertRows } from '../database/rows.js';

/** Inserts an event dated today and adds it to `plan` in memory. Call saveAccount afterwards. */
export function addPlanEvent(db, { businessId, member, now, today }, plan, fields) {
  const event = { ...fields, date: today, createdBy: member.id, createdAt: now };
  db.defer(insertRows(db, 'plan_events', [{ businessId, planId: plan.id, ...event }]));
  plan.events.push(event);
}
