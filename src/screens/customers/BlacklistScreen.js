import { useState } from 'react';
import { AddButton } from '../../components/AddButton.js';
import { CustomerPicker } from '../../components/customers/CustomerPicker.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { Sheet } from '../../components/Sheet.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePermission } from '../../hooks/usePermission.js';
import { BlacklistDialog } from './BlacklistDialog.js';
import { BlacklistEntryCard } from './BlacklistEntryCard.js';

export function BlacklistScreen() {
  const query = usePagedQuery('/blacklist');
  const canManage = usePermission('manageBlacklist');
  const [isPicking, setIsPicking] = useState(false);
  const [pickedCustomer, setPickedCustomer] = useState(null);
  const openPicker = canManage ? () => setIsPicking(true) : undefined;

  function pickCustomer(customer) {
    setIsPicking(false);
    setPickedCustomer(customer);
  }

  return (
    <Screen
      title="Blacklist"
      scroll={false}
      right={canManage && <AddButton label="Add to blacklist" onPress={openPicker} />}
    >
      <PagedList
        query={query}
        keyExtractor={(entry) => entry.customerId}
        renderItem={(entry) => <BlacklistEntryCard entry={entry} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blacklisted"
            message="A blacklisted customer cannot start a new plan, and their CNIC warns wherever it is entered."
            actionLabel="Blacklist a customer"
            onAction={openPicker}
          />
        }
      />
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title="Choose a customer"
        scroll={false}
      >
        <ScrollBody>
          <CustomerPicker onPick={pickCustomer} />
        </ScrollBody>
      </Sheet>
      {pickedCustomer && (
        <BlacklistDialog customer={pickedCustomer} onClose={() => setPickedCustomer(null)} />
      )}
    </Screen>
  );
}
