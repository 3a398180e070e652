import { randomUUID } from 'node:crypto';
import { formatDay, getBusinessDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { validateVisit, VISIT_OUTCOME_LABELS } from '@qistwar/core/rounds/visits.js';
import sumBy from 'lodash/sumBy.js';
import { queryRow } from '../database/query.js';
import { insertRow } from '../database/rows.js';
import { createClientIdConflictError, requireRecord } from '../http/errors.js';
import { resolveDeviceTime } from '../recovery/deviceTime.js';
import { runWrite } from '../writes/runWrite.js';

export const SELECT_VISITS = `
  SELECT id, client_id, customer_id, outcome, note, promised_date, promised_amount,
         visited_by, visited_at, created_at
  FROM visits WHERE business_id = $1`;

/** A promise may wait in an Outbox while someone else takes a payment; that must not refuse it. */
function getBalanceAt(account, instant) {
  const laterPayments = account.plans
    .flatMap((plan) => plan.payments)
    .filter((payment) => !payment.deletedAt && new Date(payment.createdAt) > instant);
  return account.stored.balance + sumBy(laterPayments, 'amount');
}

function summarizeVisit({ outcome, promisedAmount, promisedDate }, customer) {
  return outcome === 'promised'
    ? `${customer.name} promised ${formatRupees(promisedAmount)} by ${formatDay(promisedDate)}`
    : `Visit to ${customer.name}: ${VISIT_OUTCOME_LABELS[outcome]}`;
}

export function createVisit(context) {
  const { businessId, member, now, body } = context;
  return runWrite(context, {
    action: 'visit.create',
    clientId: body.clientId,
    lock: { customerId: body.customerId },
    async repeat({ db, recordId }) {
      const visit = await queryRow(db, `${SELECT_VISITS} AND id = $2`, [businessId, recordId]);
      requireRecord(visit, 'visit');
      if (visit.customerId !== body.customerId) throw createClientIdConflictError();
      return visit;
    },
    apply({ db, account }) {
      const visitedAt = resolveDeviceTime(body.visitedAt, now);
      const visit = {
        id: randomUUID(),
        clientId: body.clientId,
        customerId: body.customerId,
        ...validateVisit(body, {
          visitDay: getBusinessDay(visitedAt),
          balance: getBalanceAt(account, visitedAt),
        }),
        visitedBy: member.id,
        visitedAt,
        createdAt: now,
      };
      db.defer(insertRow(db, 'visits', { businessId, ...visit }));
      return { record: visit, summary: summarizeVisit(visit, account.customer) };
    },
  });
}
