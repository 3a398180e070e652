-- The planner ignores the statistics of a partial index such as payments_by_reference. Without
-- these, it expects 0.5% of payments to match a reference, and scans a large shop in date order.
CREATE STATISTICS payment_references ON (lower(reference)) FROM payments;

-- A table that is analyzed while empty gets cached plans that scan it.
DO $$
BEGIN
  IF EXISTS (SELECT FROM payments) THEN
    ANALYZE payments;
  END IF;
END $$;
