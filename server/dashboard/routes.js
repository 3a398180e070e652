import { queryRow } from '../database/query.js';
import { selectRecordCount } from '../totals/totalTables.js';
import { getCollectorId, SELECT_COLLECTED_AMOUNT } from './collections.js';

// $3 is the member whose collections count, or null for everyone's.
const SELECT_DASHBOARD = `
  SELECT (SELECT json_build_object('count', coalesce(sum(unpaid_count), 0),
                                   'amount', coalesce(sum(outstanding), 0))
          FROM due_totals WHERE business_id = $1 AND due_date = $2) AS due_today,
         (SELECT coalesce(sum(outstanding), 0)
          FROM due_totals WHERE business_id = $1 AND due_date < $2) AS overdue_total,
         (${SELECT_COLLECTED_AMOUNT}) AS collected_today,
         (${selectRecordCount('active_plans')}) AS active_plans,
         (${selectRecordCount('customers')}) > 0 AS has_customers`;

function getDashboard({ pool, businessId, member, today }) {
  return queryRow(pool, SELECT_DASHBOARD, [businessId, today, getCollectorId(member)]);
}

export const dashboardRoutes = [
  { method: 'get', path: '/dashboard', access: 'viewAccounts', handle: getDashboard },
];
