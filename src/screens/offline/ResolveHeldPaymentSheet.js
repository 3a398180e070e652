import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { CustomerPicker } from '../../components/customers/CustomerPicker.js';
import { QueryView } from '../../components/QueryView.js';
import { Sheet } from '../../components/Sheet.js';
import { useQuery } from '../../hooks/useQuery.js';
import { ResolutionFormSheet } from './ResolutionFormSheet.js';

/** Starts on the open plans of the customer who paid; the owner may pick another customer. */
export function ResolveHeldPaymentSheet({ heldPayment, onClose }) {
  const { customerId, customerName } = heldPayment;
  const [customer, setCustomer] = useState(customerId && { id: customerId, name: customerName });
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const plansQuery = useQuery(
    '/plans',
    { customerId: customer?.id, open: true },
    { enabled: Boolean(customer) },
  );

  function pickCustomer(pickedCustomer) {
    setCustomer(pickedCustomer);
    setIsPickingCustomer(false);
  }

  if (isPickingCustomer) {
    const cancelButton = (
      <Button variant="secondary" title="Back" onPress={() => setIsPickingCustomer(false)} />
    );
    return (
      <Sheet isOpen title="Apply to another customer" onClose={onClose} footer={cancelButton}>
        <CustomerPicker onPick={pickCustomer} />
      </Sheet>
    );
  }
  if (customer && !plansQuery.data) {
    return (
      <Sheet isOpen title="Resolve payment" onClose={onClose}>
        <QueryView query={plansQuery} />
      </Sheet>
    );
  }
  return (
    <ResolutionFormSheet
      heldPayment={heldPayment}
      customer={customer}
      openPlans={plansQuery.data?.items ?? []}
      onChangeCustomer={() => setIsPickingCustomer(true)}
      onClose={onClose}
    />
  );
}
