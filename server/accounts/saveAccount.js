import { replayAccount } from '@qistwar/core/account.js';
import { getPaidPart } from '@qistwar/core/schedule.js';
import { prepareUpdate } from '../database/rowWrites.js';
import { getAccountFigures, getInstallmentFigures, getPlanFigures } from './accountRows.js';

const UPDATE_ACCOUNT = prepareUpdate(
  'accounts',
  ['business_id', 'customer_id'],
  ['balance', 'arrears', 'risk_score', 'next_due_date', 'review_on', 'last_paid_on'],
);

const UPDATE_PLAN = prepareUpdate(
  'plans',
  ['business_id', 'id'],
  ['status', 'paid_amount', 'balance', 'forgiven_amount', 'closure_kind', 'closed_on'],
);

const UPDATE_INSTALLMENT = prepareUpdate(
  'installments',
  ['business_id', 'plan_id', 'seq'],
  ['paid', 'outstanding', 'collected', 'forgiven'],
);

const hasChanged = (stored, figures) =>
  Object.keys(figures).some((key) => stored[key] !== figures[key]);

function listChangedInstallments(plan) {
  const { installmentAmount, openingAmount } = plan;
  const storedPlan = { installmentAmount, openingAmount, ...plan.stored };
  return plan.installments.filter((installment) => {
    const { seq, amount } = installment;
    const paid = getPaidPart(storedPlan, seq, amount);
    if (paid === installment.paid && !storedPlan.closureKind && !plan.closure) return false;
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
