import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';
import { getBusinessDay } from '../days.js';
import { describePromise } from './promises.js';

// A timeline entry is `{ id, type, date, recordedAt, memberId }` plus the fields of its type.

function buildPlanEntries(plan) {
  const planFields = { planId: plan.id, productName: plan.productName };
  return [
    {
      ...planFields,
      id: plan.id,
      type: 'sale',
      date: plan.saleDate,
      recordedAt: plan.createdAt,
      memberId: plan.createdBy,
      amount: plan.totalPayable,
    },
    ...plan.payments.map((payment) => buildPaymentEntry(payment, plan)),
    ...plan.events.map((event, index) => ({
      ...planFields,
      ...pick(event, 'kind', 'date', 'reason'),
      id: `${plan.id}_event_${index}`,
      type: 'plan_event',
      recordedAt: event.createdAt,
      memberId: event.createdBy,
    })),
  ];
}

export function buildPaymentEntry(payment, plan) {
  return {
    ...pick(payment, 'id', 'clientId', 'planId', 'date', 'amount', 'method', 'deletedAt'),
    type: 'payment',
    recordedAt: payment.createdAt,
    memberId: payment.receivedBy,
    productName: plan?.productName,
  };
}

export function buildReminderEntry(reminder) {
  return {
    ...pick(reminder, 'id', 'clientId', 'kind', 'channel', 'mobile', 'text'),
    type: 'reminder',
    date: getBusinessDay(reminder.sentAt),
    recordedAt: reminder.sentAt,
    memberId: reminder.sentBy,
  };
}

export function buildVisitEntry(visit, payments, today) {
  const entry = {
    ...pick(visit, 'id', 'clientId', 'outcome', 'note'),
    type: 'visit',
    date: getBusinessDay(visit.visitedAt),
    recordedAt: visit.visitedAt,
    memberId: visit.visitedBy,
  };
  if (visit.outcome !== 'promised') return entry;
  const promise = describePromise(visit, payments, today);
  return {
    ...entry,
    type: 'promise',
    ...pick(promise, 'promisedDate', 'promisedAmount', 'status'),
  };
}

/** Latest day first and, within a day, latest entry first. */
export function sortTimeline(entries) {
  return orderBy(entries, ['date', (entry) => new Date(entry.recordedAt)], ['desc', 'desc']);
}

/** Merges a customer's plans (with their payments and events), reminders and visits. */
export function buildTimeline({ plans, reminders, visits }, today) {
  const payments = plans.flatMap((plan) => plan.payments);
  return sortTimeline([
    ...visits.map((visit) => buildVisitEntry(visit, payments, today)),
    ...reminders.map(buildReminderEntry),
    ...plans.flatMap(buildPlanEntries).reverse(),
  ]);
}
