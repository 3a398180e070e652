-- The result of core's replayAccount. Recovery lists read the payments of only those who paid lately.
ALTER TABLE accounts ADD last_paid_on date;

UPDATE accounts a SET last_paid_on = paid.date FROM (
  SELECT p.business_id, p.customer_id, max(y.date) AS date
  FROM payments y JOIN plans p ON p.business_id = y.business_id AND p.id = y.plan_id
  WHERE y.deleted_at IS NULL GROUP BY p.business_id, p.customer_id
) paid
WHERE a.business_id = paid.business_id AND a.customer_id = paid.customer_id;

CREATE INDEX accounts_by_last_payment ON accounts (business_id, last_paid_on)
  WHERE last_paid_on IS NOT NULL;
ANALYZE accounts;
