import { replayAccount } from '@qistwar/core/account.js';
import { getPaidPart } from '@qistwar/core/schedule.js';
import { prepareStatement } from '../database/query.js';
import { getAccountFigures, getInstallmentFigures, getPlanFigures } from './accountRows.js';

const UPDATE_ACCOUNT = prepareStatement(`
  UPDATE accounts SET balance = $3, arrears = $4, risk_score = $5, next_due_date = $6,
                      review_on = $7, last_paid_on = $8
  WHERE business_id = $1 AND customer_id = $2`);

const UPDATE_PLAN = prepareStatement(`
  UPDATE plans SET status = $3, paid_amount = $4, balance = $5, forgiven_amount = $6,
                   closure_kind = $7, closed_on = $8
  WHERE business_id = $1 AND id = $2`);

const UPDATE_INSTALLMENT = prepareStatement(`
  UPDATE installments SET paid = $4, outstanding = $5, collected = $6, forgiven = $7
  WHERE business_id = $1 AND plan_id = $2 AND seq = $3`);

const hasChanged = (stored, figures) =>
  Object.keys(figures).some((key) => stored[key] !== figures[key]);

function listChangedInstallments(plan) {
  const { installmentAmount, openingAmount } = plan;
  const storedPlan = { installmentAmount, openingAmount, ...plan.stored };
  return plan.installments.filter((installment) => {
    const { seq, amount } = installment;
    const paid = getPaidPart(storedPlan, seq, amount);
    const stored = { seq, amount, paid, outstanding: storedPlan.closureKind ? 0 : amount - paid };
    return hasChanged(
      getInstallmentFigures(storedPlan, stored),
      getInstallmentFigures(plan, installment),
    );
  });
}

function savePlanFigures(db, businessId, plan) {
  const figures = getPlanFigures(plan);
  if (!hasChanged(plan.stored, figures)) return;
  db.defer(db.query(UPDATE_PLAN, [businessId, plan.id, ...Object.values(figures)]));
  for (const installment of listChangedInstallments(plan)) {
    const columns = Object.values(getInstallmentFigures(plan, installment));
    const values = [businessId, plan.id, installment.seq, ...columns];
    db.defer(db.query(UPDATE_INSTALLMENT, values));
  }
}

/**
 * Replays a locked account after its plans, payments or events were changed in memory, saves the
 * figures that differ from the stored ones, and returns the replayed state.
 */
export function saveAccount(db, context, account) {
  const state = replayAccount(account, context.today);
  for (const [index, plan] of state.plans.entries()) {
    savePlanFigures(db, context.businessId, plan);
    account.plans[index].stored = getPlanFigures(plan);
  }
  const figures = getAccountFigures(state);
  if (hasChanged(account.stored, figures)) {
    const values = [context.businessId, account.customer.id, ...Object.values(figures)];
    db.defer(db.query(UPDATE_ACCOUNT, values));
    account.stored = figures;
  }
  return state;
}
