-- The order of a report's most overdue customers.
CREATE INDEX accounts_by_arrears ON accounts (business_id, arrears DESC, next_due_date, customer_id)
  WHERE arrears > 0;
