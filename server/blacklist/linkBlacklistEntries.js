const DELETE_SUPERSEDED_ENTRIES = `
  DELETE FROM blacklist_entries old USING customers c, blacklist_entries own
  WHERE c.business_id = $1 AND c.id = ANY($2)
    AND own.business_id = $1 AND own.customer_id = c.id
    AND old.business_id = $1 AND old.cnic = c.cnic AND old.customer_id <> c.id`;

const ASSIGN_ENTRIES_BY_CNIC = `
  UPDATE blacklist_entries b SET customer_id = c.id FROM customers c
  WHERE c.business_id = $1 AND c.id = ANY($2)
    AND b.business_id = $1 AND b.cnic = c.cnic AND b.customer_id <> c.id`;

const COPY_NAMES_AND_CNICS = `
  UPDATE blacklist_entries b SET name = c.name, cnic = coalesce(b.cnic, c.cnic) FROM customers c
  WHERE c.business_id = $1 AND c.id = ANY($2)
    AND b.business_id = $1 AND b.customer_id = c.id`;

/**
 * Call after setting customers' names or CNICs. Each takes over the entry that a deleted customer
 * left under that CNIC, unless they have an entry of their own. Their entry then records both.
 */
export function linkBlacklistEntries(db, businessId, customerIds) {
  for (const statement of [
    DELETE_SUPERSEDED_ENTRIES,
    ASSIGN_ENTRIES_BY_CNIC,
    COPY_NAMES_AND_CNICS,
  ]) {
    db.defer(db.query(statement, [businessId, customerIds]));
  }
}
