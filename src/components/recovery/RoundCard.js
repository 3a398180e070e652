import { formatRupees } from '@qistwar/core/money.js';
import { VISIT_OUTCOME_LABELS } from '@qistwar/core/rounds/visits.js';
import { joinDetails } from '../bidiText.js';
import { memoByValue } from '../memoByValue.js';
import { AccountActions } from './AccountActions.js';
import { AccountCard, describeLateness } from './AccountCard.js';
import { FollowUpNotes, NoteLine } from './FollowUpNotes.js';

/** Returns the `status`, `amount` and `amountTone` of an item's card. */
function describeProgress(item, today) {
  const { customer, paidToday, lastVisit } = item;
  if (!item.isDone) {
    const status = describeLateness(item.oldestUnpaid, today);
    const amountTone = status.tone === 'danger' ? 'danger' : undefined;
    return { status, amount: item.amountToCollect, amountTone };
  }
  if (paidToday > 0) {
    const status = { label: 'Collected', tone: 'success', icon: 'checkmark' };
    return { status, amount: paidToday, amountTone: 'success' };
  }
  const status = { label: VISIT_OUTCOME_LABELS[lastVisit.outcome], icon: 'checkmark' };
  return { status, amount: customer.amountDue, amountTone: 'neutral' };
}

/** One account of GET /round. */
export const RoundCard = memoByValue(function RoundCard({ item, today }) {
  const { customer, oldestUnpaid } = item;
  const progress = describeProgress(item, today);
  const isOwing = customer.amountDue > 0 || item.amountToCollect > 0;
  const showsAmountDue =
    customer.amountDue > 0 && (item.paidToday > 0 || progress.amount !== customer.amountDue);
  const spansPlans = !item.isDone && item.paymentAmount < item.amountToCollect;
  const caption = joinDetails([
    isOwing && oldestUnpaid.plan.productName,
    item.reason === 'broken_promise' && customer.area,
  ]);

  return (
    <AccountCard
      {...progress}
      customer={customer}
      caption={caption}
      footer={
        isOwing && (
          <AccountActions
            customer={customer}
            installment={oldestUnpaid}
            amount={item.paymentAmount}
            today={today}
          />
        )
      }
    >
      {isOwing && customer.address && (
        <NoteLine icon="location-outline">{customer.address}</NoteLine>
      )}
      {spansPlans && (
        <NoteLine icon="layers-outline" tone="warning">
          More than one plan: record {formatRupees(item.paymentAmount)} first, then the rest
        </NoteLine>
      )}
      {showsAmountDue && (
        <NoteLine icon="wallet-outline">
          {item.paidToday > 0 ? 'Still due' : 'Total due'}: {formatRupees(customer.amountDue)}
        </NoteLine>
      )}
      <FollowUpNotes followUp={item} today={today} />
    </AccountCard>
  );
});
