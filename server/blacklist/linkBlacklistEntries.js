const DELETE_SUPERSEDED_ENTRIES = `
  DELETE FROM blacklist_entries old USING customers c, blacklist_entries own
  WHERE c.business_id = $1 AND c.id = ANY($2)
    AND own.business_id = $1 AND own.customer_id = c.id
    AND old.business_id = $1 AND old.cnic = c.cnic AND old.customer_id <> c.id`;

const ASSIGN_ENTRIES_BY_CNIC = `
  UPDATE blacklist_entries b SET customer_id = c.id FROM customers c
  WHERE c.business_id = $1 AND c.id = ANY($2)
    AND b.business_id = $1 AND b.cnic = c.cnic AND b.customer_id <> c.id`;

const FILL_ENTRY_CNICS = `
  UPDATE blacklist_entries b SET cnic = c.cnic FROM customers c
  WHERE c.business_id = $1 AND c.id = ANY($2)
    AND b.business_id = $1 AND b.customer_id = c.id AND b.cnic IS NULL`;

/**
 * Call after giving customers a CNIC. Each takes over the entry that a deleted customer left under
 * that CNIC, unless they have an entry of their own, which then records the CNIC.
 */
export function linkBlacklistEntries(db, businessId, customerIds) {
  for (const statement of [DELETE_SUPERSEDED_ENTRIES, ASSIGN_ENTRIES_BY_CNIC, FILL_ENTRY_CNICS]) {
    db.defer(db.query(statement, [businessId, customerIds]));
  }
}
