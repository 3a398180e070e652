import { getBusinessDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { Notice } from '../../../components/Notice.js';
import { useToday } from '../../../hooks/useToday.js';

/** Guards against entering one sale twice. `clientId` is that of the sale being entered. */
export function SoldTodayNotice({ plans, clientId }) {
  const today = useToday();
  const otherPlan = plans.find(
    (plan) =>
      plan.clientId !== clientId && !plan.closure && getBusinessDay(plan.createdAt) === today,
  );
  if (!otherPlan) return null;
  return (
    <Notice
      tone="warning"
      title="This customer already has a sale today"
      message={`${otherPlan.productName} for ${formatRupees(otherPlan.totalPayable)}. Check that this is another one.`}
    />
  );
}
