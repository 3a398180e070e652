import { splitInstallment } from '@qistwar/core/reports/splitInstallment.js';
import { normalizeIdentifier } from '@qistwar/core/search.js';
import pick from 'lodash/pick.js';
import { PLAN_FIELDS } from './accountFields.js';

// Each function maps the result of a core replay to the columns that store it.

export function getAccountFigures({
  balance,
  arrears,
  riskScore,
  nextDueDate,
  reviewOn,
  lastPaidOn,
}) {
  return { balance, arrears, riskScore, nextDueDate, reviewOn, lastPaidOn };
}

export function getPlanFigures({ status, paidAmount, balance, forgivenAmount, closure }) {
  return {
    status,
    paidAmount,
    balance,
    forgivenAmount,
    closureKind: closure?.kind ?? null,
    closedOn: closure?.date ?? null,
  };
}

export function getInstallmentFigures(plan, installment) {
  const { paid, outstanding } = installment;
  return { paid, outstanding, ...splitInstallment(plan, installment) };
}

export function buildAccountRow(businessId, customerId, accountState) {
  return { businessId, customerId, ...getAccountFigures(accountState) };
}

export function buildPlanRow(businessId, plan) {
  return {
    businessId,
    ...pick(plan, PLAN_FIELDS),
    serialKey: normalizeIdentifier(plan.serial ?? '') || null,
    khataKey: normalizeIdentifier(plan.khataNumber ?? '') || null,
    ...getPlanFigures(plan),
  };
}

export function buildInstallmentRows(businessId, plan) {
  return plan.installments.map((installment) => ({
    businessId,
    planId: plan.id,
    seq: installment.seq,
    dueDate: installment.dueDate,
    amount: installment.amount,
    ...getInstallmentFigures(plan, installment),
  }));
}
