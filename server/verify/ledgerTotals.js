const ENTRIES = { table: 'cash_entries', sums: ['amount'] };

/** The cash ledger in the format of TOTAL_TABLES. `filter` selects the rows that make up a total. */
export const LEDGER_TOTALS = [
  {
    ...ENTRIES,
    name: 'ledger_receipts',
    filter: "kind IN ('payment', 'held')",
    keys: ['id', 'member_id', 'method'],
    // The payment that the owner made of a held one is the same money.
    recount: `
      SELECT client_id, received_by, method, amount FROM payments y
      WHERE business_id = $1 AND NOT EXISTS (
        SELECT FROM held_payments WHERE business_id = $1 AND client_id = y.client_id)
      UNION ALL
      SELECT client_id, received_by, method, amount FROM held_payments WHERE business_id = $1`,
  },
  {
    ...ENTRIES,
    name: 'ledger_deletions',
    filter: "kind = 'payment_deleted'",
    keys: ['member_id', 'method'],
    recount: `
      SELECT received_by, method, -amount FROM payments
      WHERE business_id = $1 AND deleted_at IS NOT NULL`,
  },
  {
    ...ENTRIES,
    name: 'ledger_returns',
    filter: "kind = 'held_returned'",
    keys: ['member_id', 'method'],
    recount: `
      SELECT received_by, method, -returned_amount FROM held_payments WHERE business_id = $1`,
  },
  {
    ...ENTRIES,
    name: 'ledger_advances',
    filter: "kind IN ('advance', 'advance_changed')",
    keys: ['plan_id', 'method'],
    recount: `
      SELECT id, advance_method, advance FROM plans
      WHERE business_id = $1 AND import_id IS NULL AND opening_amount = 0`,
  },
  {
    ...ENTRIES,
    name: 'ledger_refunds',
    filter: "kind = 'refund'",
    keys: ['plan_id', 'member_id', 'method'],
    recount: `
      SELECT plan_id, created_by, refund_method, -refund FROM plan_events
      WHERE business_id = $1 AND refund > 0`,
  },
  {
    ...ENTRIES,
    name: 'ledger_handovers',
    filter: "kind = 'handover'",
    keys: ['member_id'],
    recount: `
      SELECT member_id, CASE WHEN is_return THEN amount ELSE -amount END FROM handovers
      WHERE business_id = $1 AND status = 'confirmed'`,
  },
];
