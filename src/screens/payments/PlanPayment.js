import { useState } from 'react';
import { QueryView } from '../../components/QueryView.js';
import { Screen } from '../../components/Screen.js';
import { useQuery } from '../../hooks/useQuery.js';
import { playSuccessHaptic } from '../../services/haptics';
import { saveChange } from '../../stores/saveChange.js';
import { suggestAmount } from './amountSuggestions.js';
import { NothingOwed } from './NothingOwed.js';
import { PaymentForm } from './PaymentForm.js';
import { PaymentSaved } from './PaymentSaved.js';

function EndedPlanState({ plan, wasFormOpen }) {
  const state = plan.closure ? 'closed' : 'paid off';
  if (!wasFormOpen) {
    return <NothingOwed message={`This plan is already ${state} and takes no more payments.`} />;
  }
  return (
    <NothingOwed
      icon="alert-circle-outline"
      tone="danger"
      title="Your payment was not saved"
      message={`This plan was ${state} from another device just now. If you took money, return it or tell the owner.`}
    />
  );
}

export function PlanPayment({ planId, requestedAmount }) {
  const query = useQuery(`/plans/${planId}`, {}, { tracksStaleness: true });
  // The query includes a payment as soon as it is in the Outbox. The form keeps the plan as it was
  // submitted, so that the amount is not allocated twice on screen while it is being sent.
  const [submittedPlan, setSubmittedPlan] = useState(null);
  const [savedPayment, setSavedPayment] = useState(null);
  const plan = submittedPlan ?? query.data;
  // The first fresh plan fixes the suggested amount, so that a colleague's payment cannot change
  // the field just before Save is tapped.
  const [openedPlan, setOpenedPlan] = useState(null);
  if (!openedPlan && plan && (submittedPlan || !query.isStale)) setOpenedPlan(plan);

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
  if (plan?.balance > 0) {
    const suggestedAmount = suggestAmount(openedPlan ?? plan, requestedAmount);
    return <PaymentForm plan={plan} suggestedAmount={suggestedAmount} onSave={savePayment} />;
  }
  return (
    <Screen title="Record payment" subtitle={plan?.customer.name} width="form">
      <QueryView query={query}>
        {() => <EndedPlanState plan={plan} wasFormOpen={openedPlan?.balance > 0} />}
      </QueryView>
    </Screen>
  );
}
