-- Without these, a list of a method, category or status that a shop seldom has reads its whole history
-- to fill a page. A cash payment adds an entry to none of them unless it completes its plan.
CREATE INDEX payments_by_transfer_method ON payments (business_id, method, date, entry_number)
  WHERE method IN ('bank_transfer', 'mobile_wallet');

CREATE INDEX plans_by_category ON plans (business_id, category, sale_date, entry_number);

DROP INDEX plans_by_rare_status;
CREATE INDEX plans_by_inactive_status ON plans (business_id, status, sale_date, entry_number)
  WHERE status IN ('completed', 'defaulted', 'cancelled');
