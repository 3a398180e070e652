import { RuleError } from '@qistwar/core/errors.js';
import { formatCount } from '@qistwar/core/labels.js';
import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import { loadAccounts } from '../accounts/loadAccount.js';
import { saveAccount } from '../accounts/saveAccount.js';
import { saveSearchText } from '../customers/saveSearchText.js';
import { queryRows } from '../database/query.js';
import { updateRow } from '../database/rows.js';
import { requireRecord } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';
import { lockAccounts, lockImports } from './importLocks.js';
import { loadImport } from './importQueries.js';

const BATCH_SIZE = 100;

const SELECT_CUSTOMER_IDS = `
  SELECT DISTINCT customer_id FROM plans WHERE business_id = $1 AND import_id = $2`;

const DELETE_PLANS = 'DELETE FROM plans WHERE business_id = $1 AND import_id = $2';

const DELETE_CUSTOMERS = `
  DELETE FROM customers WHERE business_id = $1 AND import_id = $2 RETURNING id`;

const DELETE_FILLED_FIELDS = `
  DELETE FROM import_filled_fields WHERE business_id = $1 AND import_id = $2
  RETURNING customer_id, field_names`;

const MARK_UNDONE = 'UPDATE imports SET undone_at = $3 WHERE business_id = $1 AND id = $2';

// A guarantor stays while anyone else relies on them, and goes with the undo that frees them.
const DELETE_UNUSED_GUARANTORS = `
  DELETE FROM guarantors g
  WHERE business_id = $1
    AND import_id IN (SELECT id FROM imports WHERE business_id = $1 AND undone_at IS NOT NULL)
    AND NOT EXISTS (SELECT FROM plan_guarantors WHERE business_id = $1 AND guarantor_id = g.id)
    AND NOT EXISTS (SELECT FROM customer_guarantors WHERE business_id = $1 AND guarantor_id = g.id)`;

function clearFilledFields(db, businessId, customer, fieldNames = []) {
  // A blacklisted customer's CNIC cannot be changed once it is known.
  const clearedNames = fieldNames.filter((name) => name !== 'cnic' || !customer.blacklisted);
  if (clearedNames.length === 0) return;
  const changes = Object.fromEntries(clearedNames.map((name) => [name, null]));
  Object.assign(customer, changes);
  db.defer(updateRow(db, 'customers', { businessId, id: customer.id }, changes));
}

/** Replays the customers who were there before the import, now without its plans. */
async function restoreAccounts(db, context, customerIds) {
  const { businessId, params } = context;
  const filledRows = await queryRows(db, DELETE_FILLED_FIELDS, [businessId, params.id]);
  const filledByCustomerId = keyBy(filledRows, 'customerId');
  for (const batch of chunk(customerIds, BATCH_SIZE)) {
    const accounts = await loadAccounts(db, businessId, batch);
    for (const account of accounts) {
      const { customer } = account;
      clearFilledFields(db, businessId, customer, filledByCustomerId[customer.id]?.fieldNames);
      saveAccount(db, context, account);
    }
    await Promise.all(accounts.map((account) => saveSearchText(db, businessId, account)));
  }
}

async function deleteImportedRecords(db, context, customerIds) {
  const { businessId, params, now } = context;
  const keys = [businessId, params.id];
  await db.query(DELETE_PLANS, keys);
  const deletedRows = await queryRows(db, DELETE_CUSTOMERS, keys);
  await db.query(MARK_UNDONE, [...keys, now]);
  await db.query(DELETE_UNUSED_GUARANTORS, [businessId]);
  const deletedIds = new Set(deletedRows.map(({ id }) => id));
  await restoreAccounts(
    db,
    context,
    customerIds.filter((id) => !deletedIds.has(id)),
  );
}

/** Removes what an import added. Undoing it again changes nothing and returns the same record. */
export function undoImport(context) {
  const { businessId, params, now } = context;
  return runWrite(context, {
    action: 'import.undo',
    async apply({ db }) {
      await lockImports(db, businessId);
      const rows = await queryRows(db, SELECT_CUSTOMER_IDS, [businessId, params.id]);
      const customerIds = rows.map(({ customerId }) => customerId);
      // canUndo is read under the locks, so a payment is either seen here or finds its plan gone.
      await lockAccounts(db, businessId, customerIds);
      const record = requireRecord(await loadImport(db, businessId, params.id), 'import');
      if (record.undoneAt) return { record };
      if (!record.canUndo) {
        const message = 'This import cannot be undone, because one of its accounts has changed.';
        throw new RuleError('import_changed', message);
      }
      await deleteImportedRecords(db, context, customerIds);
      return {
        record: { ...record, undoneAt: now, canUndo: false },
        customerIds,
        summary: `Undid the import of ${formatCount(record.accounts, 'account')} from ${record.fileName}`,
      };
    },
  });
}
