import { getCollectorId } from '../dashboard/collections.js';
import { createParameters, queryRow } from '../database/query.js';
import { buildPaymentConditions } from '../payments/paymentFilter.js';

/** Sums the undeleted payments that GET /payments lists for the same filters. */
export function loadCollectionTotal({ pool, businessId, member, query }) {
  const { values, bind } = createParameters(businessId);
  const conditions = [
    'y.business_id = $1',
    ...buildPaymentConditions(query, bind),
    ...buildPaymentConditions({ memberId: getCollectorId(member) }, bind),
  ];
  return queryRow(
    pool,
    `SELECT coalesce(sum(y.count), 0) AS count, coalesce(sum(y.amount), 0) AS total
     FROM collection_totals y WHERE ${conditions.join(' AND ')}`,
    values,
  );
}
