import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { formatReceiptReference } from './receipt.js';

const createCharge = (kind, date, charge) => ({ kind, date, charge, credit: 0 });
const createCredit = (kind, date, credit) => ({ kind, date, charge: 0, credit });

/** A deleted payment is listed, because the customer may hold its receipt, but credits nothing. */
function createPaymentEntry({ clientId, date, amount, method, deletedAt }) {
  const entry = deletedAt
    ? { ...createCredit('deleted_payment', date, 0), deletedAmount: amount }
    : createCredit('payment', date, amount);
  return { ...entry, method, reference: formatReceiptReference(clientId) };
}

/** A refund comes before its cancellation, so that the running balance never falls below 0. */
function listClosureEntries({ closure, forgivenAmount }) {
  if (!closure) return [];
  const refund = closure.refund ?? 0;
  return [
    { ...createCharge('refund', closure.date, refund), method: closure.refundMethod },
    createCredit(closure.kind, closure.date, forgivenAmount + refund),
  ];
}

function listPlanEntries(plan) {
  return [
    createCharge('sale', plan.saleDate, plan.totalPayable),
    createCredit('advance', plan.saleDate, plan.advance),
    createCredit('opening', plan.saleDate, plan.openingAmount),
    ...plan.payments.map(createPaymentEntry),
    ...listClosureEntries(plan),
  ]
    .filter((entry) => entry.charge > 0 || entry.credit > 0 || entry.kind === 'deleted_payment')
    .map((entry) => ({ ...entry, planId: plan.id, productName: plan.productName }));
}

/**
 * Returns the statement of a customer's replayed plans: `entries` in date order, each with
 * `charge`, `credit` and the running `balance`, and totals for which
 * `purchased - paid - waived === balance`. `paid` is net of refunds.
 */
export function buildStatement(plans) {
  let balance = 0;
  const entries = sortBy(plans.flatMap(listPlanEntries), 'date').map((entry) => {
    balance += entry.charge - entry.credit;
    return { ...entry, balance };
  });
  const refunded = sumBy(plans, (plan) => plan.closure?.refund ?? 0);
  return {
    entries,
    purchased: sumBy(plans, 'totalPayable'),
    paid: sumBy(plans, (plan) => plan.advance + plan.paidAmount) - refunded,
    waived: sumBy(plans, 'forgivenAmount') + refunded,
    balance,
    arrears: sumBy(plans, 'arrears'),
  };
}
