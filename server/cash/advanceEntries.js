import { hasPermission } from '@qistwar/core/roles.js';
import { queryRows } from '../database/query.js';
import { addCashEntry, describeHolder } from './cashLedger.js';
import { UNVERIFIED_AMOUNT } from './readCashEntries.js';

const ADVANCE_ENTRIES = `business_id = $1 AND plan_id = $2 AND kind IN ('advance', 'advance_changed')`;

const SELECT_SHARES = `
  SELECT member_id, is_owed, sum(amount) AS amount FROM cash_entries WHERE ${ADVANCE_ENTRIES}
  GROUP BY member_id, is_owed ORDER BY min(entry_number)`;

// An entry that is reversed in full leaves nothing to look for in the bank account.
const CLEAR_REVERSED_VERIFICATION = `
  UPDATE cash_entries e SET awaits_verification = false
  WHERE ${ADVANCE_ENTRIES} AND awaits_verification AND ${UNVERIFIED_AMOUNT} = 0`;

/** The advance of an imported or already running sale was taken earlier and is nobody's cash. */
const getTakenAdvance = (plan) => (plan.importId || plan.openingAmount > 0 ? 0 : plan.advance);

function addAdvanceShare(db, context, kind, plan, share) {
  addCashEntry(db, context, {
    ...share,
    kind,
    planId: plan.id,
    method: plan.advanceMethod,
    date: plan.saleDate,
  });
}

export function addAdvanceEntry(db, context, plan) {
  addAdvanceShare(db, context, 'advance', plan, {
    ...describeHolder(context.member),
    amount: getTakenAdvance(plan),
  });
}

/**
 * Adds `editedAmount` to each member's share of an advance. Staff who raise an advance take the
 * extra themselves. An owner's raise corrects the seller's share; a cut starts with the latest.
 */
function redistributeAdvance(shares, change, editor) {
  const editedShares = shares.map((share) => ({ ...share, editedAmount: share.amount }));
  if (change > 0) {
    const isCorrection = shares.length > 0 && hasPermission(editor.role, 'managePlans');
    if (isCorrection) editedShares[0].editedAmount += change;
    else editedShares.push({ ...describeHolder(editor), amount: 0, editedAmount: change });
    return editedShares;
  }
  let remainingCut = -change;
  for (const share of editedShares.toReversed()) {
    const cut = Math.min(remainingCut, share.amount);
    share.editedAmount -= cut;
    remainingCut -= cut;
  }
  return editedShares;
}

/** Records the difference that an edit makes to the amount or method of a plan's advance. */
export async function addAdvanceCorrections(db, context, plan, editedPlan) {
  const change = getTakenAdvance(editedPlan) - getTakenAdvance(plan);
  const changesMethod = editedPlan.advanceMethod !== plan.advanceMethod;
  if (change === 0 && !changesMethod) return;

  const values = [context.businessId, plan.id];
  const shares = redistributeAdvance(
    await queryRows(db, SELECT_SHARES, values),
    change,
    context.member,
  );
  for (const { amount, editedAmount, ...holder } of shares) {
    const addCorrection = (terms, correction) =>
      addAdvanceShare(db, context, 'advance_changed', terms, { ...holder, amount: correction });
    if (changesMethod) {
      addCorrection(plan, -amount);
      addCorrection(editedPlan, editedAmount);
    } else {
      addCorrection(editedPlan, editedAmount - amount);
    }
  }
  db.defer(db.query(CLEAR_REVERSED_VERIFICATION, values));
}
