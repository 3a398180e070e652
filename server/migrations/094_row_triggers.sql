-- Payments are inserted, and installments updated, one at a time. For one row, a row trigger costs
-- less than the statement triggers of 080_totals.sql.

CREATE FUNCTION append_payment_delta() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO collection_totals
    (business_id, date, received_by, method, count, amount, unknown_markup_amount, markup)
  SELECT business_id, NEW.date, NEW.received_by, NEW.method, 1, NEW.amount,
         CASE WHEN cash_price IS NULL THEN NEW.amount ELSE 0 END,
         coalesce(get_markup_share(NEW.amount, cash_price, advance, total_payable), 0)
  FROM plans WHERE business_id = NEW.business_id AND id = NEW.plan_id;
  RETURN NULL;
END $$;

DROP TRIGGER add_inserted ON payments;
CREATE TRIGGER add_inserted AFTER INSERT ON payments
  FOR EACH ROW WHEN (NEW.deleted_at IS NULL) EXECUTE FUNCTION append_payment_delta();

-- due_date is never updated, because an edit of a plan's terms replaces its installments.
CREATE FUNCTION append_due_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO due_totals (business_id, due_date, unpaid_count, outstanding, collected, forgiven)
  VALUES (NEW.business_id, NEW.due_date,
          (NEW.outstanding > 0)::integer - (OLD.outstanding > 0)::integer,
          NEW.outstanding - OLD.outstanding, NEW.collected - OLD.collected,
          NEW.forgiven - OLD.forgiven);
  RETURN NULL;
END $$;

DROP TRIGGER add_updated ON installments;
DROP TRIGGER subtract_updated ON installments;
CREATE TRIGGER total_updated AFTER UPDATE ON installments
  FOR EACH ROW EXECUTE FUNCTION append_due_change();
