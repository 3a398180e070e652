import { formatRupees, parseAmount } from '@qistwar/core/money.js';
import { describeInstallments } from '@qistwar/core/schedule.js';
import sumBy from 'lodash/sumBy.js';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { AfterFirstPaint } from '../../components/AfterFirstPaint.js';
import { Card } from '../../components/Card.js';
import { DoubleTapGuard } from '../../components/DoubleTapGuard.js';
import { DateField } from '../../components/form/DateField.js';
import { SubmitButton } from '../../components/form/SubmitButton.js';
import { TextField } from '../../components/form/TextField.js';
import { useDiscardGuard } from '../../components/form/useDiscardGuard.js';
import { Notice } from '../../components/Notice.js';
import { InstallmentList } from '../../components/plans/InstallmentList.js';
import { PaymentMethodFields } from '../../components/plans/PaymentMethodFields.js';
import { Screen } from '../../components/Screen.js';
import { SplitView } from '../../components/SplitView.js';
import { useToday } from '../../hooks/useToday.js';
import { AmountCard } from './AmountCard.js';
import { OpenPlanCard } from './OpenPlanCard.js';
import { usePaymentForm } from './usePaymentForm.js';

/** Guards against two members recording the same money. */
function PaidTodayNotice({ payments, today }) {
  const todaysPayments = payments.filter(({ date, deletedAt }) => date === today && !deletedAt);
  if (todaysPayments.length === 0) return null;
  const total = formatRupees(sumBy(todaysPayments, 'amount'));
  return <Notice tone="warning" message={`${total} is already recorded today.`} />;
}

function ScheduleAfterPane({ plan, amount, today }) {
  const paidAmount = plan.paidAmount + (amount <= plan.balance ? amount : 0);
  const installments = describeInstallments({ ...plan, paidAmount }, today);
  return (
    <Screen variant="pane" title="Schedule" subtitle="After this payment" tabIndex={0}>
      <Card>
        <InstallmentList installments={installments} />
      </Card>
    </Screen>
  );
}

// Memoized, because react-hook-form renders its caller a second time before the first paint.
const PaymentPanes = memo(function PaymentPanes({ form, plan }) {
  const today = useToday();
  const amount = parseAmount(useWatch({ control: form.control, name: 'amount' })) ?? 0;

  const footer = (
    <DoubleTapGuard className="gap-2">
      <SubmitButton form={form} title="Save payment" />
    </DoubleTapGuard>
  );
  const formPane = (
    <Screen title="Record payment" subtitle={plan.customer.name} width="form" footer={footer}>
      <OpenPlanCard plan={plan} />
      <PaidTodayNotice payments={plan.payments} today={today} />
      <AmountCard form={form} plan={plan} amount={amount} />
      <AfterFirstPaint>
        <Card>
          <PaymentMethodFields form={form} />
          <DateField form={form} name="date" label="Date" minDay={plan.saleDate} maxDay={today} />
          <TextField form={form} name="note" label="Note" isOptional autoComplete="off" />
        </Card>
      </AfterFirstPaint>
    </Screen>
  );
  return (
    <SplitView
      primary={formPane}
      secondary={<ScheduleAfterPane plan={plan} amount={amount} today={today} />}
    />
  );
});

export function PaymentForm({ plan, suggestedAmount, onSave }) {
  const form = usePaymentForm({ plan, suggestedAmount, onSave });
  useDiscardGuard(form);
  return <PaymentPanes form={form} plan={plan} />;
}
