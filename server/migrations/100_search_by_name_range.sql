-- A trigram index returns its rows unordered, so a page by name needs all of them. With one index
-- for each range of names, a search skips the ranges without a match and stops at a full page. The
-- last range starts just before Muhammad, whose fragments match many names and no earlier ones.
-- people/searchConditions.js repeats the ranges.
CREATE INDEX customers_search_before_g ON customers USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name < 'g';
CREATE INDEX customers_search_g_to_l ON customers USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name >= 'g' AND sort_name < 'm';
CREATE INDEX customers_search_from_m ON customers USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name >= 'm';
CREATE INDEX guarantors_search_before_g ON guarantors USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name < 'g';
CREATE INDEX guarantors_search_g_to_l ON guarantors USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name >= 'g' AND sort_name < 'm';
CREATE INDEX guarantors_search_from_m ON guarantors USING gin (business_id, search_text gin_trgm_ops)
  WITH (gin_pending_list_limit = 256) WHERE sort_name >= 'm';
DROP INDEX customers_search, guarantors_search;
