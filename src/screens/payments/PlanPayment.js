import { useState } from 'react';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { playSuccessHaptic } from '../../services/haptics';
import { saveChange } from '../../stores/saveChange.js';
import { NothingOwed } from './NothingOwed.js';
import { PaymentForm } from './PaymentForm.js';
import { PaymentSaved } from './PaymentSaved.js';

export function PlanPayment({ planId, requestedAmount }) {
  const query = useQuery(`/plans/${planId}`);
  // The query includes a payment as soon as it is in the Outbox. The form keeps the plan as it was
  // submitted, so that the amount is not allocated twice on screen while it is being sent.
  const [submittedPlan, setSubmittedPlan] = useState(null);
  const [savedPayment, setSavedPayment] = useState(null);
  const plan = submittedPlan ?? query.data;

  async function savePayment(body) {
    setSubmittedPlan(plan);
    try {
      const payment = await saveChange({ path: '/payments', body, label: plan.customer.name });
      const balanceAfter = payment.isPending ? plan.balance - body.amount : payment.balanceAfter;
      setSavedPayment({ ...payment, balanceAfter });
      playSuccessHaptic();
    } catch (error) {
      setSubmittedPlan(null);
      throw error;
    }
  }

  if (savedPayment) return <PaymentSaved plan={plan} payment={savedPayment} />;
  if (plan?.balance > 0)
    return <PaymentForm plan={plan} requestedAmount={requestedAmount} onSave={savePayment} />;
  return (
    <Screen title="Record payment" subtitle={plan?.customer.name} width="form">
      <QueryView query={query}>
        {({ closure }) => (
          <NothingOwed
            message={`This plan is ${closure ? 'closed' : 'already paid off'} and takes no more payments.`}
          />
        )}
      </QueryView>
    </Screen>
  );
}
