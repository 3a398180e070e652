import { AfterFirstPaint } from '../../components/AfterFirstPaint.js';
import { ProfileCard } from '../../components/customers/ProfileCard.js';
import { PaintNearViewport } from '../../components/PaintNearViewport';
import { QueryView } from '../../components/QueryView.js';
import { CustomerRecoveryCard } from '../../components/recovery/CustomerRecoveryCard.js';
import { CustomerTimeline } from '../../components/recovery/CustomerTimeline.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { View } from '../../components/View';
import { useRefusedItems } from '../../hooks/useOutbox.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useWatchQuery } from '../../hooks/useWatchQuery.js';
import { CustomerGuarantorsCard } from './CustomerGuarantorsCard.js';
import { CustomerNotices } from './CustomerNotices.js';
import { CustomerOwnerActions } from './CustomerOwnerActions.js';
import { CustomerPaymentsCard } from './CustomerPaymentsCard.js';
import { CustomerPlansCard } from './CustomerPlansCard.js';
import { CustomerSummaryCard } from './CustomerSummaryCard.js';
import { RefusedCustomerState } from './RefusedCustomerState.js';
import { RiskCard } from './RiskCard.js';

function CustomerSections({ customer, onDeleted }) {
  return (
    <>
      <CustomerNotices customer={customer} />
      <CustomerSummaryCard customer={customer} />
      {customer.isPending ? (
        <ProfileCard person={customer} />
      ) : (
        <View className="gap-3 xl:flex-row">
          <View className="gap-3 xl:flex-1">
            <CustomerPlansCard customer={customer} />
            <AfterFirstPaint>
              <CustomerPaymentsCard customer={customer} />
              <PaintNearViewport estimatedHeight={600}>
                <CustomerGuarantorsCard customer={customer} />
                <ProfileCard person={customer} />
              </PaintNearViewport>
            </AfterFirstPaint>
          </View>
          <View className="gap-3 xl:flex-1">
            <AfterFirstPaint>
              <PaintNearViewport estimatedHeight={1200}>
                <RiskCard customer={customer} />
                <CustomerRecoveryCard customer={customer} />
                <CustomerTimeline customerId={customer.id} />
                <CustomerOwnerActions customer={customer} onDeleted={onDeleted} />
              </PaintNearViewport>
            </AfterFirstPaint>
          </View>
        </View>
      )}
    </>
  );
}

/** A customer's page, as a screen of its own or beside the list. */
export function CustomerDetail({ customerId, onDeleted }) {
  const query = useQuery(`/customers/${customerId}`);
  // The WhatsApp button needs it, and would otherwise request it after the customer has loaded.
  useWatchQuery(`/customers/${customerId}/follow-up`);
  const refusedItem = useRefusedItems().find(({ payload }) => payload.clientId === customerId);
  if (refusedItem) return <RefusedCustomerState outboxItem={refusedItem} />;

  return (
    <ScrollBody width="wide" onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
      <QueryView query={query}>
        {(customer) => <CustomerSections customer={customer} onDeleted={onDeleted} />}
      </QueryView>
    </ScrollBody>
  );
}
