import { queryRow } from '../database/query.js';
import { getCollectorId, SELECT_COLLECTED_AMOUNT } from './collections.js';

// $3 is the member whose collections count, or null for everyone's.
const SELECT_DASHBOARD = `
  SELECT (SELECT json_build_object('count', count(*), 'amount', coalesce(sum(outstanding), 0))
          FROM installments WHERE business_id = $1 AND due_date = $2 AND outstanding > 0) AS due_today,
         (SELECT coalesce(sum(outstanding), 0)
          FROM installments WHERE business_id = $1 AND due_date < $2 AND outstanding > 0) AS overdue_total,
         (${SELECT_COLLECTED_AMOUNT}) AS collected_today,
         (SELECT count(*) FROM plans WHERE business_id = $1 AND status = 'active') AS active_plans,
         EXISTS (SELECT FROM customers WHERE business_id = $1) AS has_customers`;

function getDashboard({ pool, businessId, member, today }) {
  return queryRow(pool, SELECT_DASHBOARD, [businessId, today, getCollectorId(member)]);
}

export const dashboardRoutes = [
  { method: 'get', path: '/dashboard', access: 'viewAccounts', handle: getDashboard },
];
