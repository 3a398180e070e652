import { randomUUID } from 'node:crypto';
import {
  readBookCalendar,
  readBookFollowUp,
  readBookRound,
  readBookRoundFilters,
} from '@qistwar/core/rounds/bookRecovery.js';
import { addReminder, addVisit } from '@qistwar/core/rounds/followUp.js';
import { buildTimeline } from '@qistwar/core/rounds/timeline.js';
import { pageQuerySchema } from '@qistwar/core/schemas/list.js';
import { parseInput } from '@qistwar/core/schemas/parseInput.js';
import { createVisitSchema } from '@qistwar/core/schemas/recovery.js';
import { listCustomerPlans, presentCustomer, presentPlan } from './presenters.js';
import { buildPage, filterRecords, pickFields } from './records.js';

function selectHistory(context, customerId) {
  return {
    plans: listCustomerPlans(context, customerId).map((plan) => presentPlan(context, plan)),
    reminders: filterRecords(context.shop.reminders, { customerId }),
    visits: filterRecords(context.shop.visits, { customerId }),
  };
}

function buildBookAccount(context, customerId) {
  const { plans, reminders, visits } = selectHistory(context, customerId);
  const payments = plans.flatMap((plan) => plan.payments);
  return {
    customer: presentCustomer(context, customerId),
    guarantors: [],
    plans: plans.filter((plan) => plan.balance > 0),
    // Both lists are stored latest first.
    followUp: visits.reduceRight(addVisit, reminders.reduceRight(addReminder, { payments })),
  };
}

/** The shop as an offline book, from which core computes the recovery routes. */
export function buildBook(context) {
  const { customers, members } = context.shop;
  const accounts = new Map(customers.map(({ id }) => [id, buildBookAccount(context, id)]));
  return { accounts, members };
}

function createVisit({ shop, member, body, now }) {
  const visit = {
    id: randomUUID(),
    ...pickFields(body, createVisitSchema.entries),
    visitedBy: member.id,
    visitedAt: body.visitedAt ?? now,
    createdAt: now,
  };
  shop.visits.unshift(visit);
  return visit;
}

const READ_HANDLERS = {
  '/calendar': (context) => readBookCalendar(buildBook(context), context.query, context.today),
  '/round': (context) =>
    readBookRound(buildBook(context), context.query, context.member, context.today),
  '/round/filters': (context) => readBookRoundFilters(buildBook(context)),
  '/customers/:id/follow-up': (context) =>
    readBookFollowUp(buildBook(context), context.params.id, context.today),
  '/customers/:id/timeline': (context) =>
    buildPage(
      buildTimeline(selectHistory(context, context.params.id), context.today),
      parseInput(pageQuerySchema, context.query),
    ),
};

export const recoveryRoutes = [
  ...Object.entries(READ_HANDLERS).map(([path, handle]) => ({
    method: 'get',
    path,
    access: 'viewAccounts',
    handle,
  })),
  {
    method: 'post',
    path: '/visits',
    access: 'recordCollections',
    status: 201,
    body: createVisitSchema,
    findRepeat: ({ shop, body }) => shop.visits.find(({ clientId }) => clientId === body.clientId),
    handle: createVisit,
  },
];
