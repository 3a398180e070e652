-- A stored total like those of 080_totals.sql, so that the list of areas does not count every
-- customer. A key cannot be null, so no area is '' and no member is the nil UUID.
CREATE TABLE area_totals (
  business_id uuid NOT NULL,
  area text NOT NULL,
  member_id uuid NOT NULL,
  count integer NOT NULL,
  is_delta boolean NOT NULL DEFAULT true
);
CREATE INDEX area_totals_by_area ON area_totals (business_id, area);
CREATE INDEX area_totals_deltas ON area_totals (business_id) WHERE is_delta;

CREATE FUNCTION append_area_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO area_totals
  SELECT business_id, coalesce(area, ''), coalesce(member_id, '00000000-0000-0000-0000-000000000000'), count
  FROM (VALUES
    (OLD.business_id, OLD.area, OLD.assigned_member_id, -1),
    (NEW.business_id, NEW.area, NEW.assigned_member_id, 1)
  ) deltas (business_id, area, member_id, count)
  -- OLD is null for an insert, and NEW for a delete.
  WHERE business_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER area_changed AFTER INSERT OR UPDATE OF area, assigned_member_id OR DELETE ON customers
  FOR EACH ROW EXECUTE FUNCTION append_area_change();

INSERT INTO area_totals
SELECT business_id, coalesce(area, ''),
       coalesce(assigned_member_id, '00000000-0000-0000-0000-000000000000'), count(*), false
FROM customers GROUP BY 1, 2, 3 ORDER BY 1, 2;
