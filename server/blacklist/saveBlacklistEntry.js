import { lockAccount } from '../accounts/loadAccount.js';
import { readCustomer } from '../customers/readCustomer.js';
import { queryRow } from '../database/query.js';
import { requireRecord } from '../http/errors.js';
import { runWrite } from '../writes/runWrite.js';

const UPSERT_ENTRY = `
  INSERT INTO blacklist_entries (business_id, customer_id, name, cnic, reason, created_by, created_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7)
  ON CONFLICT (business_id, customer_id) DO UPDATE SET reason = $5`;

const DELETE_ENTRY = `
  DELETE FROM blacklist_entries WHERE business_id = $1 AND customer_id = $2
  RETURNING customer_id AS id, name, cnic, false AS blacklisted`;

export function addToBlacklist(context) {
  const { businessId, member, now } = context;
  const { customerId, reason } = context.body;
  return runWrite(context, {
    action: 'blacklist.add',
    lock: { customerId },
    async apply({ db, account }) {
      const { name, cnic } = account.customer;
      db.defer(
        db.query(UPSERT_ENTRY, [businessId, customerId, name, cnic, reason, member.id, now]),
      );
      return {
        record: await readCustomer(db, context, customerId),
        summary: `Blacklisted ${name}: ${reason}`,
      };
    },
  });
}

export function removeFromBlacklist(context) {
  const { businessId } = context;
  const { customerId } = context.params;
  return runWrite(context, {
    action: 'blacklist.remove',
    async apply({ db }) {
      // Not runWrite's `lock`, because the entry of a deleted customer has no account.
      const account = await lockAccount(db, businessId, { customerId });
      const entry = await queryRow(db, DELETE_ENTRY, [businessId, customerId]);
      const record = account
        ? await readCustomer(db, context, customerId)
        : requireRecord(entry, 'customer');
      return {
        record,
        summary: entry ? `Removed ${record.name} from the blacklist` : null,
        customerIds: [customerId],
      };
    },
  });
}
