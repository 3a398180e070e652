import { PAID_PROMISE_TOTAL } from '../rounds/paidPromises.js';
import { findTotalDifferences } from '../totals/findTotalDifferences.js';
import { TOTAL_TABLES } from '../totals/totalTables.js';
import { compareRows } from './compareRows.js';
import { LEDGER_TOTALS } from './ledgerTotals.js';

/** Yields the differences of each total in turn, so that the scans do not compete with the servers. */
export async function* verifyTotals(pool, businessId) {
  for (const total of [...LEDGER_TOTALS, ...TOTAL_TABLES, PAID_PROMISE_TOTAL]) {
    const rows = await findTotalDifferences(pool, businessId, [total]);
    yield rows.flatMap(({ table, key, stored, expected }) =>
      compareRows(`${total.name ?? table} ${key}`, stored, expected),
    );
  }
}
