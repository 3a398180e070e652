import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice.js';
import { describeDueAmount } from '../../components/plans/describeDueAmount.js';
import { useOpenPlans } from './useOpenPlans.js';

/** Opens the payment form of each other plan on which the customer of `paidPlan` has money due. */
export function OtherDuePlans({ paidPlan }) {
  const navigation = useNavigation();
  const { openPlans, isCurrent } = useOpenPlans(paidPlan.customer.id);
  if (!isCurrent) return null;

  return openPlans
    .filter(({ id, amountDue }) => id !== paidPlan.id && amountDue > 0)
    .map((plan) => (
      <Notice
        key={plan.id}
        tone="warning"
        icon="cash"
        title={`Also due: ${plan.productName}`}
        message={describeDueAmount(plan).text}
        onPress={() => navigation.replaceParams({ planId: plan.id })}
      />
    ));
}
