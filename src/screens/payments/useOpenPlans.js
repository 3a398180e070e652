import sortBy from 'lodash/sortBy.js';
import { useQuery } from '../../hooks/useQuery.js';

/**
 * Returns the customer's `query` and their `openPlans`, the earliest due first. Until `isCurrent`,
 * the plans may lack a newer sale or payment.
 */
export function useOpenPlans(customerId) {
  const query = useQuery(`/customers/${customerId}`, {}, { tracksStaleness: true });
  return {
    query,
    openPlans: sortBy(query.data?.plans, 'nextDueDate').filter((plan) => plan.balance > 0),
    isCurrent: !query.isStale || Boolean(query.data?.isFromBook),
  };
}
