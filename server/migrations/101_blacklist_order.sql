-- The order of the customer list, for its filter by blacklist.
CREATE INDEX blacklist_entries_by_sort_name
  ON blacklist_entries (business_id, lower(name) COLLATE "C", customer_id);
