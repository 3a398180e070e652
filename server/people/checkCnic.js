import { prepareStatement, queryRow } from '../database/query.js';

const SELECT_MATCHES = prepareStatement(`
  SELECT (SELECT json_build_object('id', id, 'name', name) FROM customers
          WHERE business_id = $1 AND cnic = $2) AS customer,
         (SELECT json_build_object('id', id, 'name', name) FROM guarantors
          WHERE business_id = $1 AND cnic = $2) AS guarantor,
         (SELECT reason FROM blacklist_entries
          WHERE business_id = $1 AND cnic = $2) AS blacklist_reason`);

/** Tells a form whether the business already knows a CNIC. */
export function checkCnic({ pool, businessId, query }) {
  return queryRow(pool, SELECT_MATCHES, [businessId, query.cnic]);
}
