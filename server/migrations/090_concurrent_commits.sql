-- No row that all of a business's writes update, so that their commits can share a disk flush.

-- writes/activityLog.js explains why a sync cursor cannot skip a position. The sequence must not
-- cache values, or a later write could get a lower one.
CREATE SEQUENCE activity_positions CACHE 1;
-- Waits for the last writes of a 1.0.0 process.
LOCK TABLE activity_counters;
SELECT setval('activity_positions', max(position)) FROM activity_counters;
DROP TABLE activity_counters CASCADE;
ALTER TABLE activity ADD FOREIGN KEY (business_id) REFERENCES businesses ON DELETE CASCADE;

-- cash_days becomes a stored total like those of 080_totals.sql.
ALTER TABLE cash_days
  DROP CONSTRAINT cash_days_pkey,
  DROP CONSTRAINT cash_days_business_id_member_id_fkey,
  ADD is_delta boolean NOT NULL DEFAULT false,
  RESET (fillfactor);
ALTER TABLE cash_days ALTER is_delta SET DEFAULT true;
CREATE INDEX cash_days_by_member ON cash_days (business_id, member_id, day) INCLUDE (amount);
CREATE INDEX cash_days_deltas ON cash_days (business_id) WHERE is_delta;
