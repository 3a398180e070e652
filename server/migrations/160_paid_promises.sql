-- True if the payments dated after the day of the visit cover the promised amount. False means only
-- that this is not known: markPaidPromises sets it later, so that a payment has no more to write.
ALTER TABLE visits ADD is_marked_paid boolean NOT NULL DEFAULT false;

CREATE INDEX visits_unmarked_promises ON visits (business_id, promised_date)
  WHERE promised_date IS NOT NULL AND NOT is_marked_paid;

-- It updates unmarked promises too: their row locks keep markPaidPromises from counting this payment.
CREATE FUNCTION unmark_paid_promises() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE visits SET is_marked_paid = false
  WHERE business_id = OLD.business_id AND outcome = 'promised'
    AND customer_id = (SELECT customer_id FROM plans WHERE business_id = OLD.business_id AND id = OLD.plan_id);
  RETURN NULL;
END $$;

-- The only update of a payment is its deletion.
CREATE TRIGGER unmark_promises AFTER UPDATE ON payments
  FOR EACH ROW EXECUTE FUNCTION unmark_paid_promises();
