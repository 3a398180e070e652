import { NIL as NIL_UUID } from 'uuid';

/**
 * The tables of stored totals, to which each write appends deltas. A total is the sum of the rows
 * that share `business_id` and `keys`. `recount` selects the keys and sums of business $1 from its
 * records.
 */
export const TOTAL_TABLES = [
  {
    table: 'due_totals',
    keys: ['due_date'],
    sums: ['unpaid_count', 'outstanding', 'collected', 'forgiven'],
    recount: `
      SELECT due_date, (outstanding > 0)::integer, outstanding, collected, forgiven
      FROM installments WHERE business_id = $1`,
  },
  {
    table: 'collection_totals',
    keys: ['date', 'received_by', 'method'],
    sums: ['count', 'amount', 'unknown_markup_amount', 'markup'],
    recount: `
      SELECT date, received_by, method, 1, amount, amount * (cash_price IS NULL)::integer,
             get_markup_share(amount, cash_price, advance, total_payable)
      FROM payments y JOIN plans p ON p.business_id = $1 AND p.id = y.plan_id
      WHERE y.business_id = $1 AND deleted_at IS NULL`,
  },
  {
    table: 'plan_totals',
    keys: ['sale_date', 'category', 'status'],
    sums: ['count', 'open_count', 'total_payable', 'advance', 'balance'],
    recount: `
      SELECT sale_date, category, status, 1, (balance > 0)::integer, total_payable, advance, balance
      FROM plans WHERE business_id = $1`,
  },
  {
    table: 'cash_days',
    keys: ['member_id', 'day'],
    sums: ['amount'],
    recount: `
      SELECT member_id, entered_on, amount FROM cash_entries
      WHERE business_id = $1 AND method = 'cash' AND is_owed`,
  },
  {
    table: 'area_totals',
    keys: ['area', 'member_id'],
    sums: ['count'],
    recount: `
      SELECT coalesce(area, ''), coalesce(assigned_member_id, '${NIL_UUID}'), 1 FROM customers
      WHERE business_id = $1`,
  },
  {
    table: 'record_counts',
    keys: ['records'],
    sums: ['count'],
    recount: `
      SELECT 'customers'::counted_records, count(*) FROM customers WHERE business_id = $1
      UNION ALL
      SELECT 'active_plans', count(*) FROM plans WHERE business_id = $1 AND status = 'active'`,
  },
];

/** Returns SQL for the number of `customers` or `active_plans` of business $1. */
export const selectRecordCount = (records) => `
  SELECT coalesce(sum(count), 0) AS count FROM record_counts
  WHERE business_id = $1 AND records = '${records}'`;
