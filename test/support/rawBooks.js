import sumBy from 'lodash/sumBy.js';

// An independent model for checking reports. It reads only what users entered, no derived column,
// and imports nothing from core or the server.

const SELECT_PLANS = `
  SELECT id, customer_id AS "customerId", category, cash_price AS "cashPrice", advance, months,
         total_payable AS "totalPayable", installment_amount AS "installmentAmount",
         sale_date AS "saleDate", first_due_date AS "firstDueDate", due_day AS "dueDay",
         opening_amount AS "openingAmount", created_by AS "createdBy"
  FROM plans WHERE business_id = $1`;
const SELECT_PAYMENTS = `
  SELECT plan_id AS "planId", amount, date, method, received_by AS "memberId"
  FROM payments WHERE business_id = $1 AND deleted_at IS NULL`;
const SELECT_EVENTS = `
  SELECT plan_id AS "planId", kind, date, refund
  FROM plan_events WHERE business_id = $1 ORDER BY entry_number`;

function getDueDate({ firstDueDate, dueDay }, index) {
  if (index === 0) return firstDueDate;
  const [year, monthNumber] = firstDueDate.split('-').map(Number);
  const monthEndMs = Date.UTC(year, monthNumber + index, 0);
  const dueMs = Math.min(Date.UTC(year, monthNumber - 1 + index, dueDay), monthEndMs);
  return new Date(dueMs).toISOString().slice(0, 10);
}

function buildInstallments(plan) {
  let remainingTotal = plan.totalPayable - plan.advance;
  let remainingOpening = plan.openingAmount;
  let remainingCollected = sumBy(plan.payments, 'amount');
  return Array.from({ length: plan.months }, (_, index) => {
    const amount = index === plan.months - 1 ? remainingTotal : plan.installmentAmount;
    const opening = Math.min(amount, remainingOpening);
    const collected = Math.min(amount - opening, remainingCollected);
    remainingTotal -= amount;
    remainingOpening -= opening;
    remainingCollected -= collected;
    const shortfall = amount - opening - collected;
    const [unpaid, forgiven] = plan.closure ? [0, shortfall] : [shortfall, 0];
    return {
      customerId: plan.customerId,
      dueDate: getDueDate(plan, index),
      collected,
      unpaid,
      forgiven,
    };
  });
}

/** True if, on the morning after some due date, three installments were overdue together. */
function hasReachedThreeOverdue(plan, today) {
  return plan.installments.some(({ dueDate }, index) => {
    const paymentsByThen = plan.payments.filter((payment) => payment.date <= dueDate);
    const paidByThen = plan.openingAmount + sumBy(paymentsByThen, 'amount');
    return dueDate < today && index + 1 - Math.floor(paidByThen / plan.installmentAmount) >= 3;
  });
}

/** Returns `{ plans, payments }` of a business in which no plan was edited or set active. */
export async function loadRawBooks(pool, businessId, today) {
  const selectRows = async (sql) => (await pool.query(sql, [businessId])).rows;
  const [plans, payments, events] = await Promise.all(
    [SELECT_PLANS, SELECT_PAYMENTS, SELECT_EVENTS].map(selectRows),
  );
  for (const plan of plans) {
    const lastEvent = events.findLast((event) => event.planId === plan.id);
    plan.closure = lastEvent?.kind === 'reopened' ? undefined : lastEvent;
    plan.payments = payments.filter((payment) => payment.planId === plan.id);
    plan.installments = buildInstallments(plan);
    plan.balance = sumBy(plan.installments, 'unpaid');
    plan.isCancelled = plan.closure?.kind === 'cancelled';
    plan.isDefaulted =
      ['written_off', 'repossessed'].includes(plan.closure?.kind) ||
      (plan.balance > 0 && hasReachedThreeOverdue(plan, today));
  }
  return { plans, payments };
}

/** Adds up the payments' shares of markup as one exact fraction, then rounds it, halves up. */
export function calculateExactMarkup(plans, payments) {
  let numerator = 0n;
  let denominator = 1n;
  for (const { planId, amount } of payments) {
    const { cashPrice, totalPayable, advance } = plans.find((plan) => plan.id === planId);
    if (cashPrice === null) continue;
    const divisor = BigInt(totalPayable - advance);
    numerator =
      numerator * divisor + BigInt(amount) * BigInt(totalPayable - cashPrice) * denominator;
    denominator *= divisor;
  }
  return Number((2n * numerator + denominator) / (2n * denominator));
}
