import { queryRows } from '../database/query.js';
import { verifyAccounts } from './verifyAccounts.js';
import { verifyTotals } from './verifyTotals.js';

const DEFAULT_BATCH_SIZE = 200;

/**
 * Derives every stored figure of every business again, and calls
 * `onDifference({ businessId, record, figure, stored, expected })` for each one that differs. It
 * only reads, so servers may keep writing. Returns the counts of what it checked and found.
 */
export async function verifyBooks({ pool, clock, onDifference, batchSize = DEFAULT_BATCH_SIZE }) {
  const businesses = await queryRows(pool, 'SELECT id FROM businesses ORDER BY id');
  const counts = {
    businessCount: businesses.length,
    accountCount: 0,
    planCount: 0,
    differenceCount: 0,
  };

  function reportDifferences(businessId, differences) {
    counts.differenceCount += differences.length;
    for (const difference of differences) onDifference({ businessId, ...difference });
  }

  for (const { id } of businesses) {
    for await (const batch of verifyAccounts({ pool, clock, batchSize }, id)) {
      counts.accountCount += batch.accountCount;
      counts.planCount += batch.planCount;
      reportDifferences(id, batch.differences);
    }
    for await (const differences of verifyTotals(pool, id)) reportDifferences(id, differences);
  }
  return counts;
}
