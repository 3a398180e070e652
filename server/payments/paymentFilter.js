/** Returns the SQL conditions on `payments y` or `collection_totals y` for the filters that are set. */
export function buildPaymentConditions({ from, to, memberId, method }, bind) {
  const conditions = [];
  if (memberId) conditions.push(`y.received_by = ${bind(memberId)}`);
  if (method) conditions.push(`y.method = ${bind(method)}`);
  if (from) conditions.push(`y.date >= ${bind(from)}`);
  if (to) conditions.push(`y.date <= ${bind(to)}`);
  return conditions;
}
