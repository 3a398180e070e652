import { allocatePayment } from '../allocation.js';
import { calculateRisk } from '../risk.js';
import { addPayment } from '../rounds/followUp.js';
import { describeInstallments } from '../schedule.js';
import { unpackAccount } from './accountFormat.js';
import { getPlanBalance } from './figures.js';

// A local change is one that this device made and its book does not include yet. Each function
// returns a changed copy.

/**
 * Adds `payment` to an open plan's `paidAmount`, `localPayments` and, if it is pending,
 * `pendingAmount`. Another member may have collected meanwhile, so the balance stops at zero.
 */
export function addLocalPayment(plan, payment) {
  const countedAmount = Math.min(payment.amount, getPlanBalance(plan));
  const installments = describeInstallments(plan, payment.date);
  const describedPayment = {
    note: null,
    reference: null,
    deletedAt: null,
    ...payment,
    customerId: plan.customerId,
    productName: plan.productName,
    allocations: allocatePayment(installments, plan.paidAmount, countedAmount),
    balanceAfter: getPlanBalance(plan) - countedAmount,
  };
  return {
    ...plan,
    paidAmount: plan.paidAmount + countedAmount,
    pendingAmount: (plan.pendingAmount ?? 0) + (payment.isPending ? payment.amount : 0),
    localPayments: [...(plan.localPayments ?? []), describedPayment],
  };
}

export function addPaymentToAccount(account, payment) {
  return {
    ...account,
    plans: account.plans.map((plan) =>
      plan.id === payment.planId ? addLocalPayment(plan, payment) : plan,
    ),
    followUp: addPayment(account.followUp, payment),
  };
}

export function createLocalAccount(customer) {
  const { riskScore, riskFactors } = calculateRisk({ plans: [], hasGuarantor: false });
  const account = unpackAccount({
    customer: { ...customer, riskScore },
    guarantors: [],
    plans: [],
  });
  return { ...account, customer: { ...customer, ...account.customer, riskFactors } };
}
