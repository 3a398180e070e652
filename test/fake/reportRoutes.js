import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { paymentFilterSchema, reportRangeSchema } from '@qistwar/core/schemas/report.js';
import map from 'lodash/map.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { getCollectorId } from '../../server/dashboard/collections.js';
import { listPayments } from './collectionRoutes.js';
import { presentPlans } from './presenters.js';
import { filterRecords, isInRange } from './records.js';
import { buildBusinessFigures, listSubtotals } from './reportFigures.js';

function listCollections(context) {
  return filterRecords(listPayments(context), { receivedBy: getCollectorId(context.member) })
    .filter((payment) => !payment.deletedAt)
    .map((payment) => ({ ...payment, memberId: payment.receivedBy }));
}

const sumPayments = (payments) => ({ count: payments.length, total: sumBy(payments, 'amount') });

function buildCollections(payments) {
  const byUser = listSubtotals(payments, 'memberId', uniq(map(payments, 'memberId'))).map(
    (row) => ({
      ...row,
      name: payments.find((payment) => payment.memberId === row.memberId).receivedByName,
    }),
  );
  return {
    ...sumPayments(payments),
    byDay: listSubtotals(payments, 'date', uniq(map(payments, 'date')).sort()),
    byUser: orderBy(byUser, 'amount', 'desc'),
    byMethod: listSubtotals(payments, 'method', Object.keys(PAYMENT_METHOD_LABELS)),
  };
}

function buildReport(context) {
  const { query, member, today } = context;
  const collectorId = getCollectorId(member);
  const plans = presentPlans(context);
  const payments = listCollections(context);
  const sales = plans.filter((plan) => isInRange(plan.saleDate, query));
  const refundEvents = map(plans, 'closure').filter(
    (event) => event?.refund && isInRange(event.date, query),
  );
  return {
    ...query,
    today,
    scope: collectorId ? 'own' : 'business',
    collections: buildCollections(payments),
    advances: sumBy(filterRecords(sales, { createdBy: collectorId }), 'advance'),
    refunds: sumBy(filterRecords(refundEvents, { createdBy: collectorId }), 'refund'),
    ...(!collectorId && buildBusinessFigures(plans, payments, context)),
  };
}

const readRoute = { method: 'get', access: 'viewAccounts' };

export const reportRoutes = [
  { ...readRoute, path: '/reports', query: reportRangeSchema, handle: buildReport },
  {
    ...readRoute,
    path: '/reports/collections',
    query: paymentFilterSchema,
    handle: (context) => sumPayments(listCollections(context)),
  },
];
