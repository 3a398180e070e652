-- Stored totals, so that the dashboard, the calendar and the reports read days and not records.
-- A total is the sum of the rows with its key. Triggers only append deltas, so writers never wait
-- for each other here, and mergeTotals later replaces the rows of a key with one.

-- The result of core's splitInstallment.
ALTER TABLE installments
  ADD collected integer NOT NULL CHECK (collected BETWEEN 0 AND paid),
  ADD forgiven integer NOT NULL CHECK (forgiven IN (0, amount - paid));

CREATE TABLE due_totals (
  business_id uuid NOT NULL,
  due_date date NOT NULL,
  unpaid_count integer NOT NULL,
  outstanding bigint NOT NULL,
  collected bigint NOT NULL,
  forgiven bigint NOT NULL,
  is_delta boolean NOT NULL DEFAULT true
);
CREATE INDEX due_totals_by_day ON due_totals (business_id, due_date);
CREATE INDEX due_totals_deltas ON due_totals (business_id) WHERE is_delta;

-- The argument is 1 for new rows and -1 for old ones.
CREATE FUNCTION append_due_deltas() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer := TG_ARGV[0];
BEGIN
  INSERT INTO due_totals (business_id, due_date, unpaid_count, outstanding, collected, forgiven)
  SELECT business_id, due_date, sign * count(*) FILTER (WHERE outstanding > 0),
         sign * sum(outstanding), sign * sum(collected), sign * sum(forgiven)
  FROM changed_rows GROUP BY business_id, due_date;
  RETURN NULL;
END $$;

CREATE TRIGGER add_inserted AFTER INSERT ON installments
  REFERENCING NEW TABLE changed_rows EXECUTE FUNCTION append_due_deltas('1');
CREATE TRIGGER add_updated AFTER UPDATE ON installments
  REFERENCING NEW TABLE changed_rows EXECUTE FUNCTION append_due_deltas('1');
CREATE TRIGGER subtract_updated AFTER UPDATE ON installments
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION append_due_deltas('-1');
CREATE TRIGGER subtract_deleted AFTER DELETE ON installments
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION append_due_deltas('-1');

-- Undeleted payments. unknown_markup_amount was paid on plans that have no cash price.
CREATE TABLE collection_totals (
  business_id uuid NOT NULL,
  date date NOT NULL,
  received_by uuid NOT NULL,
  method payment_method NOT NULL,
  count integer NOT NULL,
  amount bigint NOT NULL,
  unknown_markup_amount bigint NOT NULL,
  markup numeric NOT NULL,
  is_delta boolean NOT NULL DEFAULT true
);
CREATE INDEX collection_totals_by_day ON collection_totals (business_id, date);
CREATE INDEX collection_totals_deltas ON collection_totals (business_id) WHERE is_delta;

-- A payment's share of its plan's markup, or null without a cash price. The terms of a plan cannot
-- change while it has a payment, so deleting the payment subtracts the share that it added.
CREATE FUNCTION get_markup_share(amount integer, cash_price integer, advance integer, total_payable integer)
  RETURNS numeric LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN round(amount::numeric(30, 16) * (total_payable - cash_price) / (total_payable - advance), 16);

CREATE FUNCTION append_collection_deltas() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer := TG_ARGV[0];
BEGIN
  INSERT INTO collection_totals
    (business_id, date, received_by, method, count, amount, unknown_markup_amount, markup)
  SELECT business_id, date, received_by, method, sign * count(*), sign * sum(amount),
         sign * coalesce(sum(amount) FILTER (WHERE markup IS NULL), 0), sign * coalesce(sum(markup), 0)
  FROM changed_rows y, LATERAL (
    SELECT get_markup_share(y.amount, cash_price, advance, total_payable) AS markup FROM plans p
    WHERE p.business_id = y.business_id AND p.id = y.plan_id LIMIT 1
  ) share
  WHERE deleted_at IS NULL GROUP BY business_id, date, received_by, method;
  RETURN NULL;
END $$;

-- A payment's row is deleted only with its business, whose totals are then deleted too.
CREATE TRIGGER add_inserted AFTER INSERT ON payments
  REFERENCING NEW TABLE changed_rows EXECUTE FUNCTION append_collection_deltas('1');
CREATE TRIGGER add_updated AFTER UPDATE ON payments
  REFERENCING NEW TABLE changed_rows EXECUTE FUNCTION append_collection_deltas('1');
CREATE TRIGGER subtract_updated AFTER UPDATE ON payments
  REFERENCING OLD TABLE changed_rows EXECUTE FUNCTION append_collection_deltas('-1');

CREATE TYPE counted_records AS ENUM ('customers', 'active_plans');

CREATE TABLE record_counts (
  business_id uuid NOT NULL,
  records counted_records NOT NULL,
  count integer NOT NULL,
  is_delta boolean NOT NULL DEFAULT true
);
CREATE INDEX record_counts_by_records ON record_counts (business_id, records);
CREATE INDEX record_counts_deltas ON record_counts (business_id) WHERE is_delta;

-- The arguments are the counted records and the delta.
CREATE FUNCTION append_count_delta() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO record_counts (business_id, records, count)
  VALUES (coalesce(NEW.business_id, OLD.business_id), TG_ARGV[0]::counted_records, TG_ARGV[1]::integer);
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON customers
  FOR EACH ROW EXECUTE FUNCTION append_count_delta('customers', '1');
CREATE TRIGGER count_deleted AFTER DELETE ON customers
  FOR EACH ROW EXECUTE FUNCTION append_count_delta('customers', '-1');
CREATE TRIGGER count_inserted AFTER INSERT ON plans
  FOR EACH ROW WHEN (NEW.status = 'active')
  EXECUTE FUNCTION append_count_delta('active_plans', '1');
CREATE TRIGGER count_activated AFTER UPDATE ON plans
  FOR EACH ROW WHEN (OLD.status <> 'active' AND NEW.status = 'active')
  EXECUTE FUNCTION append_count_delta('active_plans', '1');
CREATE TRIGGER count_deactivated AFTER UPDATE ON plans
  FOR EACH ROW WHEN (OLD.status = 'active' AND NEW.status <> 'active')
  EXECUTE FUNCTION append_count_delta('active_plans', '-1');
CREATE TRIGGER count_deleted AFTER DELETE ON plans
  FOR EACH ROW WHEN (OLD.status = 'active')
  EXECUTE FUNCTION append_count_delta('active_plans', '-1');
