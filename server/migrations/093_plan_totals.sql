-- A stored total like those of 080_totals.sql, so that a report does not read every plan.
CREATE TABLE plan_totals (
  business_id uuid NOT NULL,
  sale_date date NOT NULL,
  category plan_category NOT NULL,
  status plan_status NOT NULL,
  count integer NOT NULL,
  open_count integer NOT NULL,
  total_payable bigint NOT NULL,
  advance bigint NOT NULL,
  balance bigint NOT NULL,
  is_delta boolean NOT NULL DEFAULT true
);
CREATE INDEX plan_totals_by_day ON plan_totals (business_id, sale_date);
CREATE INDEX plan_totals_deltas ON plan_totals (business_id) WHERE is_delta;

CREATE FUNCTION append_plan_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Most updates keep the key, and one delta is cheaper than two.
  IF (OLD.sale_date, OLD.category, OLD.status) = (NEW.sale_date, NEW.category, NEW.status) THEN
    INSERT INTO plan_totals
    VALUES (NEW.business_id, NEW.sale_date, NEW.category, NEW.status, 0,
            (NEW.balance > 0)::integer - (OLD.balance > 0)::integer,
            NEW.total_payable - OLD.total_payable, NEW.advance - OLD.advance,
            NEW.balance - OLD.balance);
    RETURN NULL;
  END IF;
  INSERT INTO plan_totals SELECT * FROM (VALUES
    (OLD.business_id, OLD.sale_date, OLD.category, OLD.status, -1, -(OLD.balance > 0)::integer,
     -OLD.total_payable, -OLD.advance, -OLD.balance),
    (NEW.business_id, NEW.sale_date, NEW.category, NEW.status, 1, (NEW.balance > 0)::integer,
     NEW.total_payable, NEW.advance, NEW.balance)
  ) deltas (business_id)
  -- OLD is null for an insert, and NEW for a delete.
  WHERE business_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER total_changed AFTER INSERT OR UPDATE OR DELETE ON plans
  FOR EACH ROW EXECUTE FUNCTION append_plan_change();

INSERT INTO plan_totals
SELECT business_id, sale_date, category, status, count(*), count(*) FILTER (WHERE balance > 0),
       sum(total_payable), sum(advance), sum(balance), false
FROM plans GROUP BY 1, 2, 3, 4 ORDER BY 1, 2;

CREATE INDEX plans_by_seller ON plans (business_id, created_by, sale_date);
