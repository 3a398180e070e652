import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePermission } from '../../hooks/usePermission.js';
import { HeldPaymentCard } from './HeldPaymentCard.js';
import { ResolveHeldPaymentSheet } from './ResolveHeldPaymentSheet.js';

const STATUS_OPTIONS = [
  { value: 'held', label: 'To review' },
  { value: 'resolved', label: 'Resolved' },
];

export function HeldPaymentsScreen() {
  const [status, setStatus] = useState('held');
  const [selectedPayment, setSelectedPayment] = useState(null);
  const canResolve = usePermission('manageCash') && status === 'held';
  const query = usePagedQuery('/held-payments', { status });

  return (
    <Screen
      title="Held payments"
      width="form"
      scroll={false}
      toolbar={
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={query}
        resetKey={status}
        width="form"
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={status === 'held' ? 'Nothing to review' : 'Nothing resolved yet'}
            message="A payment taken offline that no longer fits its plan waits here for the owner."
          />
        }
        renderItem={(heldPayment) => (
          <HeldPaymentCard
            heldPayment={heldPayment}
            onResolve={canResolve ? () => setSelectedPayment(heldPayment) : null}
          />
        )}
      />
      {selectedPayment && (
        <ResolveHeldPaymentSheet
          heldPayment={selectedPayment}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </Screen>
  );
}
