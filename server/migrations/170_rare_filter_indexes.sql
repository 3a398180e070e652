-- Without these, a list of a method, category or status that a shop seldom has reads its whole history
-- to fill a page. A cash payment adds an entry to none of them unless it completes its plan.
CREATE INDEX payments_by_transfer_method ON payments (business_id, method, date, entry_number)
  WHERE method IN ('bank_transfer', 'mobile_wallet');

CREATE INDEX plans_by_category ON plans (business_id, category, sale_date, entry_number);

-- Replacing plans_by_rare_status would lock out readers, and deadlock with a running server's payments.
CREATE INDEX plans_completed ON plans (business_id, sale_date, entry_number)
  WHERE status = 'completed';
