import { buildReceipt } from '@qistwar/core/receipt.js';
import { useRef } from 'react';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { QueryView } from '../../components/QueryView.js';
import { MessageButton } from '../../components/recovery/MessageButton.js';
import { Screen } from '../../components/Screen.js';
import { showErrorToast } from '../../components/showToast.js';
import { Skeleton } from '../../components/Skeleton.js';
import { View } from '../../components/View';
import { useQuery } from '../../hooks/useQuery.js';
import { exportPicture } from '../../services/exportPicture';
import { useSessionStore } from '../../stores/sessionStore.js';
import { PrintReceiptButton } from './PrintReceiptButton.js';
import { ReceiptCard } from './ReceiptCard.js';

function ReceiptActions({ business, customer, receipt, cardRef }) {
  const exportCard = () => exportPicture(cardRef, `${receipt.reference}.png`).catch(showErrorToast);
  return (
    <>
      <MessageButton
        kind="receipt"
        customer={customer}
        values={receipt}
        title="Send on WhatsApp"
        size="regular"
      />
      <View className="flex-row gap-2">
        <Button
          title="Picture"
          icon="image-outline"
          variant="secondary"
          className="flex-1"
          onPress={exportCard}
        />
        <PrintReceiptButton business={business} receipt={receipt} className="flex-1" />
      </View>
    </>
  );
}

function MissingReceipt({ isDeleted, query }) {
  if (isDeleted) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="danger"
        title="Payment deleted"
        message="Its receipt is no longer valid."
      />
    );
  }
  // The cached plan may be older than a payment that was just saved.
  if (query.isStale) return <Skeleton />;
  return (
    <EmptyState
      icon="receipt-outline"
      tone="neutral"
      title="Receipt not found"
      message="This payment is not on the plan. If you are offline, connect and try again."
      actionLabel="Retry"
      onAction={query.refresh}
    />
  );
}

/** The payment is found by `clientId`, which it has both in the Outbox and once it is saved. */
export function ReceiptScreen({ route }) {
  const { planId, clientId } = route.params;
  const business = useSessionStore((state) => state.business);
  const cardRef = useRef(null);
  const query = useQuery(`/plans/${planId}`, {}, { tracksStaleness: true });
  const plan = query.data;
  const payment = plan?.payments.find((candidate) => candidate.clientId === clientId);
  const receipt = payment && !payment.deletedAt ? buildReceipt(plan, payment) : null;

  return (
    <Screen
      title="Receipt"
      width="form"
      // The receipt has no control, so its scroll area must take the focus for the arrow keys.
      tabIndex={0}
      footer={
        receipt && (
          <ReceiptActions
            business={business}
            customer={plan.customer}
            receipt={receipt}
            cardRef={cardRef}
          />
        )
      }
    >
      <QueryView query={query}>
        {() =>
          receipt ? (
            <>
              {payment.isPending && (
                <Notice
                  tone="warning"
                  icon="cloud-upload"
                  message="This payment is not sent yet. Its receipt number will stay the same."
                />
              )}
              <ReceiptCard ref={cardRef} business={business} receipt={receipt} />
            </>
          ) : (
            <MissingReceipt isDeleted={Boolean(payment)} query={query} />
          )
        }
      </QueryView>
    </Screen>
  );
}
