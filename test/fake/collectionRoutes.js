import { randomUUID } from 'node:crypto';
import { validatePayment } from '@qistwar/core/allocation.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { createReminderSchema, reminderListQuerySchema } from '@qistwar/core/schemas/message.js';
import { createPaymentSchema, paymentListQuerySchema } from '@qistwar/core/schemas/payment.js';
import sortBy from 'lodash/sortBy.js';
import { createClientIdConflictError } from '../../server/http/errors.js';
import { selectPlans } from './planRoutes.js';
import { createReadRoutes, filterRecords, findRecord, isInRange, pickFields } from './records.js';

export function listPayments(context) {
  const { memberId, method, reference } = context.query;
  const payments = selectPlans(context)
    .flatMap((plan) =>
      plan.payments.map((payment) => ({ ...payment, customerName: plan.customer.name })),
    )
    .filter((payment) => isInRange(payment.date, context.query));
  return sortBy(
    filterRecords(payments, { receivedBy: memberId, method, reference }),
    'date',
  ).reverse();
}

function findRepeatedPayment(context) {
  const { clientId, planId, amount } = context.body;
  const payment = listPayments(context).find((candidate) => candidate.clientId === clientId);
  if (payment && (payment.planId !== planId || payment.amount !== amount)) {
    throw createClientIdConflictError();
  }
  return payment;
}

function createPayment({ shop, member, body, now, today }) {
  const plan = findRecord(shop.plans, body.planId, 'plan');
  validatePayment(replayPlan(plan, today), body, today);
  plan.payments.push({
    id: randomUUID(),
    ...pickFields(body, createPaymentSchema.entries),
    customerId: plan.customerId,
    productName: plan.productName,
    receivedBy: member.id,
    receivedByName: member.name,
    createdAt: now,
    deletedAt: null,
    deletedBy: null,
    deletedByName: null,
    deleteReason: null,
  });
  return replayPlan(plan, today).payments.at(-1);
}

function createReminder({ shop, member, body, now }) {
  const customer = findRecord(shop.customers, body.customerId, 'customer');
  const reminder = {
    id: randomUUID(),
    ...pickFields(body, createReminderSchema.entries),
    mobile: body.mobile ?? customer.mobile,
    sentBy: member.id,
    sentByName: member.name,
    sentAt: body.sentAt ?? now,
  };
  shop.reminders.unshift(reminder);
  return reminder;
}

const createRoute = { method: 'post', access: 'recordCollections', status: 201 };

export const collectionRoutes = [
  {
    ...createRoute,
    path: '/payments',
    body: createPaymentSchema,
    findRepeat: findRepeatedPayment,
    handle: createPayment,
  },
  {
    ...createRoute,
    path: '/reminders',
    body: createReminderSchema,
    findRepeat: ({ shop, body }) =>
      shop.reminders.find(({ clientId }) => clientId === body.clientId),
    handle: createReminder,
  },
  ...createReadRoutes({
    recordName: 'payment',
    query: paymentListQuerySchema,
    listRecords: listPayments,
  }),
  ...createReadRoutes({
    recordName: 'reminder',
    query: reminderListQuerySchema,
    listRecords: ({ shop, query }) =>
      filterRecords(shop.reminders, { customerId: query.customerId }),
  }),
];
