-- A trigram index returns its rows unordered, so a page by name needs all of them. With one index
-- for each range of names, a term with many matches fills its page from the first, smaller range.
-- people/searchConditions.js repeats the ranges.
CREATE INDEX customers_search_before_g ON customers USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name < 'g';
CREATE INDEX customers_search_from_g ON customers USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name >= 'g';
CREATE INDEX guarantors_search_before_g ON guarantors USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name < 'g';
CREATE INDEX guarantors_search_from_g ON guarantors USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name >= 'g';
DROP INDEX customers_search, guarantors_search;
