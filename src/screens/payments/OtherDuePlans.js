import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard.js';
import { Notice } from '../../components/Notice.js';
import { describeDueAmount } from '../../components/plans/describeDueAmount.js';
import { useOpenPlans } from './useOpenPlans.js';

/** Opens the payment form of each other plan on which the customer of `paidPlan` has money due. */
export function OtherDuePlans({ paidPlan }) {
  const navigation = useNavigation();
  const { openPlans, isCurrent } = useOpenPlans(paidPlan.customer.id);
  // Any change in the shop makes the plans stale again. Hiding them then would move the buttons below.
  const [wasCurrent, setWasCurrent] = useState(false);
  if (isCurrent && !wasCurrent) setWasCurrent(true);
  if (!wasCurrent) return null;

  return openPlans
    .filter(({ id, amountDue }) => id !== paidPlan.id && amountDue > 0)
    .map((plan) => (
      <DoubleTapGuard key={plan.id}>
        <Notice
          tone="warning"
          icon="cash"
          title={`Also due: ${plan.productName}`}
          message={describeDueAmount(plan).text}
          onPress={() => navigation.replaceParams({ planId: plan.id })}
        />
      </DoubleTapGuard>
    ));
}
