import { replayAccount } from '@qistwar/core/account.js';
import { addDays, getBusinessDay } from '@qistwar/core/days.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import {
  buildInstallmentRows,
  getAccountFigures,
  getPlanFigures,
} from '../accounts/accountRows.js';
import { loadAccounts } from '../accounts/loadAccount.js';
import { queryRows } from '../database/query.js';
import { readSnapshot } from '../database/runTransaction.js';
import { compareRows } from './compareRows.js';

const SELECT_NEXT_CUSTOMERS = `
  SELECT id FROM customers WHERE business_id = $1 AND ($2::uuid IS NULL OR id > $2)
  ORDER BY id LIMIT $3`;

const SELECT_INSTALLMENTS =
  'SELECT * FROM installments WHERE business_id = $1 AND plan_id = ANY($2)';

function comparePlan(businessId, plan, installmentRows) {
  const storedBySeq = keyBy(installmentRows, 'seq');
  const expectedBySeq = keyBy(buildInstallmentRows(businessId, plan), 'seq');
  return [
    ...compareRows(`plan ${plan.id}`, plan.stored, getPlanFigures(plan)),
    ...Object.keys({ ...storedBySeq, ...expectedBySeq }).flatMap((seq) =>
      compareRows(`installment ${seq} of plan ${plan.id}`, storedBySeq[seq], expectedBySeq[seq]),
    ),
  ];
}

/** An account that awaits its overdue review is replayed on the last day that its figures held. */
function getReplayDay({ reviewOn }, today) {
  return reviewOn && reviewOn <= today ? addDays(reviewOn, -1) : today;
}

function compareAccount({ businessId, today, accountsById, installmentsByPlanId }, customerId) {
  const record = `account ${customerId}`;
  const account = accountsById[customerId];
  if (!account) return [{ record, figure: 'row', stored: 'absent', expected: 'present' }];
  const state = replayAccount(account, getReplayDay(account.stored, today));
  return [
    ...compareRows(record, account.stored, getAccountFigures(state)),
    ...state.plans.flatMap((plan) => comparePlan(businessId, plan, installmentsByPlanId[plan.id])),
  ];
}

function loadBatch({ pool, clock, batchSize }, businessId, lastCustomerId) {
  return readSnapshot(pool, async (db) => {
    const rows = await queryRows(db, SELECT_NEXT_CUSTOMERS, [
      businessId,
      lastCustomerId,
      batchSize,
    ]);
    const customerIds = rows.map(({ id }) => id);
    const accounts = await loadAccounts(db, businessId, customerIds);
    const planIds = accounts.flatMap(({ plans }) => plans.map(({ id }) => id));
    const installments = await queryRows(db, SELECT_INSTALLMENTS, [businessId, planIds]);
    return {
      businessId,
      customerIds,
      planCount: planIds.length,
      accountsById: keyBy(accounts, 'customer.id'),
      installmentsByPlanId: groupBy(installments, 'planId'),
      // Read after the snapshot, so that at midnight no account was saved on a later day.
      today: getBusinessDay(clock.now()),
    };
  });
}

/** Replays a business's accounts. Yields `{ accountCount, planCount, differences }` for each batch. */
export async function* verifyAccounts(options, businessId) {
  let batch = await loadBatch(options, businessId, null);
  while (batch.customerIds.length > 0) {
    const { customerIds, planCount } = batch;
    const differences = customerIds.flatMap((customerId) => compareAccount(batch, customerId));
    yield { accountCount: customerIds.length, planCount, differences };
    batch = await loadBatch(options, businessId, customerIds.at(-1));
  }
}
