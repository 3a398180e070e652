import { hasPermission } from '@qistwar/core/roles.js';
import { queryRow } from '../database/query.js';

// $3 is the member whose collections count, or null for everyone's.
const SELECT_DASHBOARD = `
  SELECT (SELECT json_build_object('count', count(*), 'amount', coalesce(sum(outstanding), 0))
          FROM installments WHERE business_id = $1 AND due_date = $2 AND outstanding > 0) AS due_today,
         (SELECT coalesce(sum(outstanding), 0)
          FROM installments WHERE business_id = $1 AND due_date < $2 AND outstanding > 0) AS overdue_total,
         (SELECT coalesce(sum(amount), 0) FROM payments
          WHERE business_id = $1 AND date = $2 AND deleted_at IS NULL
            AND ($3::uuid IS NULL OR received_by = $3)) AS collected_today,
         (SELECT count(*) FROM plans WHERE business_id = $1 AND status = 'active') AS active_plans,
         EXISTS (SELECT FROM customers WHERE business_id = $1) AS has_customers`;

function getDashboard({ pool, businessId, member, today }) {
  const collectorId = hasPermission(member.role, 'viewAllReports') ? null : member.id;
  return queryRow(pool, SELECT_DASHBOARD, [businessId, today, collectorId]);
}

export const dashboardRoutes = [
  { method: 'get', path: '/dashboard', access: 'viewAccounts', handle: getDashboard },
];
