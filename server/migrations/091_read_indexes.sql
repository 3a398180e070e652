-- A trigram index cannot serve a search for one or two letters. Digits are left out, because every
-- pair of them is common enough to fill a page from the name index.
CREATE FUNCTION list_short_terms(search_text text) RETURNS text[]
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ARRAY(
    SELECT substr(letters, generate_series(1, length(letters)), term_length)
    FROM translate(search_text, '0123456789 ', '') letters, (VALUES (1), (2)) lengths (term_length));

CREATE INDEX customers_short_terms ON customers
  USING gin (business_id, list_short_terms(search_text) COLLATE "C")
  WITH (gin_pending_list_limit = 256);
CREATE INDEX guarantors_short_terms ON guarantors
  USING gin (business_id, list_short_terms(search_text) COLLATE "C")
  WITH (gin_pending_list_limit = 256);

-- An entry holds its customer's current name, so that the list can be read in index order.
UPDATE blacklist_entries b SET name = c.name FROM customers c
WHERE c.business_id = b.business_id AND c.id = b.customer_id AND c.name <> b.name;
CREATE INDEX blacklist_entries_by_name ON blacklist_entries (business_id, name, customer_id);
