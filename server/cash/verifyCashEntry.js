import { formatRupees } from '@qistwar/core/money.js';
import { queryRow } from '../database/query.js';
import { updateRow } from '../database/rows.js';
import { requireRecord } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';
import { ENTRY_COLUMNS, ENTRY_TABLES, UNVERIFIED_AMOUNT_COLUMN } from './readCashEntries.js';

const LOCK_ENTRY = `
  SELECT ${ENTRY_COLUMNS}, ${UNVERIFIED_AMOUNT_COLUMN} FROM ${ENTRY_TABLES}
  WHERE e.business_id = $1 AND e.id = $2 FOR UPDATE OF e`;

/** Records that the owner has seen a bank or wallet entry arrive in the account. */
export function verifyCashEntry(context) {
  const { businessId } = context;
  const { id } = context.params;
  return runWrite(context, {
    action: 'cash_entry.verify',
    async apply({ db }) {
      const entry = requireRecord(await queryRow(db, LOCK_ENTRY, [businessId, id]), 'entry');
      if (!entry.awaitsVerification) return { record: entry };
      const change = { awaitsVerification: false };
      db.defer(updateRow(db, 'cash_entries', { businessId, id }, change));
      return {
        record: { ...entry, ...change, unverifiedAmount: 0 },
        summary: `Saw ${formatRupees(entry.unverifiedAmount)} entered by ${entry.memberName} in the account`,
      };
    },
  });
}
