-- A hash of each substring of one to three characters in a word of search_text. A number has only
-- its trigrams, because every pair of digits is common enough to fill a page from the name index.
-- The cost keeps the planner from calling it for each row in place of an index scan.
CREATE FUNCTION list_search_keys(search_text text) RETURNS integer[]
  LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE COST 10000 AS $$
DECLARE
  keys integer[] := '{}';
  word text;
  min_length integer;
BEGIN
  FOREACH word IN ARRAY string_to_array(search_text, ' ') LOOP
    min_length := CASE WHEN ltrim(word, '0123456789') = '' THEN 3 ELSE 1 END;
    FOR key_length IN min_length..3 LOOP
      FOR key_start IN 1..length(word) - key_length + 1 LOOP
        keys := keys || hashtext(substr(word, key_start, key_length));
      END LOOP;
    END LOOP;
  END LOOP;
  RETURN keys;
END $$;

-- Keys that list_search_keys returns for any text that contains all the terms. No term may be a
-- number of one or two digits.
CREATE FUNCTION list_term_keys(terms text[]) RETURNS integer[]
  LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  keys integer[] := '{}';
  term text;
BEGIN
  FOREACH term IN ARRAY terms LOOP
    FOR key_start IN 1..greatest(length(term) - 2, 1) LOOP
      keys := keys || hashtext(substr(term, key_start, 3));
    END LOOP;
  END LOOP;
  RETURN keys;
END $$;

-- A GIN index returns its rows unordered, so a search must read all that it finds. With an index for
-- each range of names, it skips the ranges without a match and stops at a full page. Each range
-- is meant to hold at most a sixth of a Pakistani shop's names. people/nameRanges.js repeats the
-- boundaries. The business is one more key, so that no other index can serve the same query.
DO $$
DECLARE
  -- The last two are the first Urdu letter and Muhammad in Urdu. They are written as UTF-8 bytes,
  -- because a database with a single-byte encoding, such as WIN1252, rejects the characters.
  boundaries text[] := ARRAY['b', 'h', 'k', 'muhammad', 'muhammad k', 'n', 's', 't',
                             E'\xd8\xa2', E'\xd9\x85\xd8\xad\xd9\x85\xd8\xaf'];
  table_name text;
  index_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['customers', 'guarantors'] LOOP
    FOR range_index IN 0..cardinality(boundaries) LOOP
      index_name := table_name || '_search_' || range_index;
      EXECUTE format(
        'CREATE INDEX %I ON %I USING gin ((list_search_keys(search_text) || uuid_hash(business_id)))
         WITH (gin_pending_list_limit = 256) WHERE %s',
        index_name,
        table_name,
        concat_ws(' AND ', 'sort_name >= ' || quote_literal(boundaries[range_index]),
                           'sort_name < ' || quote_literal(boundaries[range_index + 1])));
      -- No plan uses statistics of the keys, and ANALYZE would compute them for its whole sample.
      EXECUTE format('ALTER INDEX %I ALTER COLUMN 1 SET STATISTICS 0', index_name);
    END LOOP;
  END LOOP;
END $$;

-- With search_text in the index, a scan in name order is about eight times faster. A B-tree entry
-- holds at most 2,704 bytes, which the text of a customer with dozens of plans exceeds.
CREATE INDEX customers_with_short_search_text ON customers (business_id, sort_name, id)
  INCLUDE (search_text) WHERE octet_length(search_text) <= 1500;
CREATE INDEX customers_with_long_search_text ON customers (business_id, sort_name, id)
  WHERE octet_length(search_text) > 1500;
CREATE INDEX guarantors_with_short_search_text ON guarantors (business_id, sort_name, id)
  INCLUDE (search_text) WHERE octet_length(search_text) <= 1500;
CREATE INDEX guarantors_with_long_search_text ON guarantors (business_id, sort_name, id)
  WHERE octet_length(search_text) > 1500;

-- An index-only scan still reads the table's pages that have changed since the last vacuum.
ALTER TABLE customers
  SET (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
ALTER TABLE guarantors
  SET (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);

DROP INDEX customers_search_before_g, customers_search_g_to_l, customers_search_from_m,
  customers_short_terms, guarantors_search_before_g, guarantors_search_g_to_l,
  guarantors_search_from_m, guarantors_short_terms;
DROP FUNCTION list_short_terms;
