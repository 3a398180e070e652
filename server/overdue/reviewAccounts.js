import { getBusinessDay } from '@qistwar/core/days.js';
import { formatCount } from '@qistwar/core/labels.js';
import { loadAccounts } from '../accounts/loadAccount.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { prepareStatement, queryRows } from '../database/query.js';
import { runWrite } from '../writes/runWrite.js';

// Small enough that a payment never waits long for an account that the review has locked.
const BATCH_SIZE = 100;

const SELECT_DUE_CUSTOMER_IDS = prepareStatement(`
  SELECT customer_id FROM accounts WHERE business_id = $1 AND review_on <= $2
  ORDER BY review_on LIMIT ${BATCH_SIZE}`);

// review_on is tested again under the lock, so that two processes never review an account twice.
const LOCK_DUE_ACCOUNTS = `
  SELECT customer_id FROM accounts
  WHERE business_id = $1 AND customer_id = ANY($2) AND review_on <= $3
  ORDER BY customer_id FOR UPDATE`;

const SELECT_DUE_BUSINESS_IDS = `
  SELECT id FROM businesses b
  WHERE EXISTS (SELECT FROM accounts WHERE business_id = b.id AND review_on <= $1)`;

async function queryCustomerIds(db, statement, values) {
  const rows = await queryRows(db, statement, values);
  return rows.map((row) => row.customerId);
}

function reviewBatch(context, candidateIds) {
  const { businessId, today } = context;
  return runWrite(context, {
    action: 'overdue.review',
    async apply({ db }) {
      const customerIds = await queryCustomerIds(db, LOCK_DUE_ACCOUNTS, [
        businessId,
        candidateIds,
        today,
      ]);
      if (customerIds.length === 0) return {};
      for (const account of await loadAccounts(db, businessId, customerIds, 'replay')) {
        saveAccount(db, context, account);
      }
      return {
        customerIds,
        summary: `Reviewed ${formatCount(customerIds.length, 'overdue account')}`,
      };
    },
  });
}

/**
 * Brings a business's stored statuses, arrears and risk scores up to `today`. Only accounts whose
 * `review_on` has come are replayed, so missed days catch up and a repeat costs one index lookup.
 */
export async function reviewBusiness({ pool, changeFeed, businessId, now, today }) {
  const context = { pool, changeFeed, businessId, now, today };
  for (;;) {
    const candidateIds = await queryCustomerIds(pool, SELECT_DUE_CUSTOMER_IDS, [businessId, today]);
    if (candidateIds.length === 0) return;
    await reviewBatch(context, candidateIds);
  }
}

/** The daily job. */
export async function reviewAllBusinesses({ pool, changeFeed, clock }) {
  const now = clock.now();
  const today = getBusinessDay(now);
  for (const { id } of await queryRows(pool, SELECT_DUE_BUSINESS_IDS, [today])) {
    await reviewBusiness({ pool, changeFeed, businessId: id, now, today });
  }
}
