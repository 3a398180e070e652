import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { FocusStart } from './FocusStart.js';
import { NothingOwed } from './NothingOwed.js';
import { OpenPlanCard } from './OpenPlanCard.js';
import { useOpenPlans } from './useOpenPlans.js';

/** Sets the route's `planId` to one of the customer's open plans, without asking if there is only one. */
export function PlanChoice({ customerId }) {
  const navigation = useNavigation();
  const { query, openPlans, isCurrent } = useOpenPlans(customerId);
  // A stale response may lack a newer plan, and the payment would go to the wrong one.
  const onlyPlanId = isCurrent && openPlans.length === 1 ? openPlans[0].id : null;

  useEffect(() => {
    if (onlyPlanId) navigation.setParams({ planId: onlyPlanId });
  }, [navigation, onlyPlanId]);

  return (
    <Screen title="Record payment" subtitle={query.data?.name} width="form">
      <QueryView query={query}>
        {() => (
          <>
            {openPlans.length === 0 && <NothingOwed message="This customer has no open plan." />}
            {openPlans.length > 1 && (
              <FocusStart>
                <Text role="heading" aria-level={2} variant="strong">
                  Which plan is it for?
                </Text>
              </FocusStart>
            )}
            {openPlans.map((plan) => (
              <OpenPlanCard
                key={plan.id}
                plan={plan}
                onPress={() => navigation.setParams({ planId: plan.id })}
              />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
