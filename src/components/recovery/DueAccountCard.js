import { formatCount } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../bidiText.js';
import { memoByValue } from '../memoByValue.js';
import { AccountActions } from './AccountActions.js';
import { AccountCard, describeLateness } from './AccountCard.js';
import { FollowUpNotes, NoteLine } from './FollowUpNotes.js';
import { GuarantorContacts } from './GuarantorContacts.js';

/**
 * A row of GET /installments with its actions. With `showsArrears`, the card covers all the
 * overdue installments of its plan, and lists the guarantors. `isInPanel` keeps the phone layout
 * in a wide window.
 */
export const DueAccountCard = memoByValue(function DueAccountCard({
  installment,
  showsArrears = false,
  isInPanel = false,
}) {
  const today = useToday();
  const { customer, plan } = installment;
  const amount = showsArrears ? plan.arrears : installment.outstanding;
  const scope = showsArrears
    ? `${formatCount(plan.overdueCount, 'installment')} overdue`
    : `Installment ${installment.seq} of ${plan.months}`;

  return (
    <AccountCard
      customer={customer}
      amount={amount}
      amountTone={installment.daysLate > 0 ? 'danger' : undefined}
      status={describeLateness(installment, today)}
      caption={joinDetails([plan.productName, scope, customer.area])}
      footer={
        <>
          <AccountActions {...{ customer, installment, amount, today, isInPanel }} />
          {showsArrears && <GuarantorContacts installment={installment} today={today} />}
        </>
      }
    >
      {customer.arrears > 0 && (
        <NoteLine icon="wallet-outline">
          {formatRupees(customer.arrears)} overdue of {formatRupees(customer.balance)} owed
        </NoteLine>
      )}
      <FollowUpNotes followUp={installment} today={today} />
    </AccountCard>
  );
});
