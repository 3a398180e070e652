import { PayerSearch } from './PayerSearch.js';
import { PlanChoice } from './PlanChoice.js';
import { PlanPayment } from './PlanPayment.js';

/** Asks for whichever of the customer and the plan the route's params do not give. */
export function RecordPaymentScreen({ navigation, route }) {
  const { planId, customerId, amount } = route.params ?? {};
  if (planId) return <PlanPayment key={planId} planId={planId} requestedAmount={amount} />;
  if (customerId) return <PlanChoice customerId={customerId} />;
  return <PayerSearch onPick={(customer) => navigation.setParams({ customerId: customer.id })} />;
}
