-- Without these, a list that is filtered to few rows reads the shop's whole history to fill a page.
CREATE INDEX activity_by_member ON activity (business_id, member_id, position);
CREATE INDEX payments_by_receiver ON payments (business_id, received_by, date, entry_number);
CREATE INDEX plans_by_rare_status ON plans (business_id, status, sale_date, entry_number)
  WHERE status IN ('defaulted', 'cancelled');
CREATE INDEX plans_by_closure ON plans (business_id, closure_kind, closed_on)
  WHERE closure_kind IS NOT NULL;

-- The order in which a device downloads its offline book.
CREATE INDEX accounts_by_due_date
  ON accounts (business_id, coalesce(next_due_date, '2199-12-31'), customer_id);
