import { listOwedInstallments } from '@qistwar/core/book/figures.js';
import { replayPlan } from '@qistwar/core/replay.js';
import { buildInstallmentRow } from '@qistwar/core/rounds/installmentRows.js';
import { parseInstallmentId } from '@qistwar/core/schedule.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { findPlan, loadAccount } from '../accounts/loadAccount.js';
import { buildPage, decodeCursor } from '../database/paging.js';
import { readSnapshot } from '../database/runTransaction.js';
import { requireRecord } from '../http/errors.js';
import { loadRecoveryAccounts, loadRecoveryAccountsInParallel } from './loadRecoveryAccounts.js';
import { CURSOR_KEY_TYPES, selectUnpaidKeys } from './selectUnpaidKeys.js';

// A plan has at most one installment on a day, so these two keys are unique.
const getSortKeys = ({ dueDate, planId }) => [dueDate, planId];

/** Returns the installment that `plan` owes for `dueDate`. With `oldestOnly`, it must be the oldest. */
function findListedInstallment(plan, dueDate, { query, today }) {
  const firstDay = query.oldestOnly ? plan.firstDueDate : dueDate;
  const [installment] = listOwedInstallments(plan, today, dueDate, firstDay);
  return installment?.dueDate === dueDate ? installment : undefined;
}

/** Adds `{ account, plan, installment }` to each key. A key that is out of date has no installment. */
async function loadUnpaidEntries(db, context, loadAccounts) {
  const keys = await selectUnpaidKeys(db, context);
  const accounts = await loadAccounts(db, context, uniq(keys.map((key) => key.customerId)));
  const accountsByCustomerId = new Map(accounts.map((account) => [account.customer.id, account]));
  return keys.map(({ dueDate, planId, customerId }) => {
    const account = accountsByCustomerId.get(customerId);
    const plan = account && findPlan(account, planId);
    const installment = plan && findListedInstallment(plan, dueDate, context);
    return { dueDate, planId, account, plan, installment };
  });
}

async function listUnpaidInstallments(context) {
  const { pool, query, today } = context;
  // One statement reads all the figures of a row, so the slower snapshot is needed only if a write
  // has taken an installment off the list since its key was read.
  let entries = await loadUnpaidEntries(pool, context, loadRecoveryAccountsInParallel);
  if (entries.some(({ installment }) => !installment)) {
    entries = await readSnapshot(pool, (db) =>
      loadUnpaidEntries(db, context, loadRecoveryAccounts),
    );
  }
  return buildPage(entries, query.limit, getSortKeys, (entry) => buildInstallmentRow(entry, today));
}

/** Returns every installment, paid ones too, of a `planId` or else of a `customerId`. */
async function loadAccountRows(db, context, { planId, customerId }) {
  const account = await loadAccount(db, context.businessId, planId ? { planId } : { customerId });
  if (!account) return [];
  const [recoveryAccount] = await loadRecoveryAccounts(db, context, [account.customer.id]);
  return (planId ? [findPlan(account, planId)] : account.plans)
    .map((plan) => replayPlan(plan, context.today))
    .flatMap((plan) =>
      plan.installments.map(({ paidOn, ...installment }) =>
        buildInstallmentRow({ account: recoveryAccount, plan, installment }, context.today),
      ),
    );
}

async function listAccountInstallments(db, context) {
  const { dueDate, dueFrom, dueTo, status, cursor, limit } = context.query;
  const getSortText = (row) => getSortKeys(row).join();
  const cursorText = cursor ? decodeCursor(cursor, CURSOR_KEY_TYPES).join() : '';
  const rows = (await loadAccountRows(db, context, context.query))
    .filter((row) => !dueDate || (row.outstanding > 0 && row.dueDate === dueDate))
    .filter((row) => !dueFrom || (row.outstanding > 0 && row.dueDate >= dueFrom))
    .filter((row) => !dueTo || (row.outstanding > 0 && row.dueDate <= dueTo))
    .filter((row) => !status || (row.outstanding > 0 && row.status === status))
    .filter((row) => getSortText(row) > cursorText);
  return buildPage(sortBy(rows, getSortText), limit, getSortKeys);
}

export function listInstallments(context) {
  const { planId, customerId } = context.query;
  if (!planId && !customerId) return listUnpaidInstallments(context);
  return readSnapshot(context.pool, (db) => listAccountInstallments(db, context));
}

export async function getInstallment(context) {
  const key = requireRecord(parseInstallmentId(context.params.installmentKey), 'installment');
  const rows = await readSnapshot(context.pool, (db) => loadAccountRows(db, context, key));
  return requireRecord(rows[key.seq - 1], 'installment');
}
