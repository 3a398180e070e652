import { useState } from 'react';
import { ListRow } from '../../components/ListRow.js';
import { SettingsGroup } from '../../components/SettingsGroup.js';
import { usePermission } from '../../hooks/usePermission.js';
import { BlacklistDialog } from './BlacklistDialog.js';
import { confirmDeleteCustomer, confirmRemoveFromBlacklist } from './customerConfirmations.js';

export function CustomerOwnerActions({ customer, onDeleted }) {
  const canBlacklist = usePermission('manageBlacklist');
  // The offline book holds open plans only, so it cannot show that a customer has none.
  const canDelete =
    usePermission('deleteRecords') && customer.plans.length === 0 && !customer.isFromBook;
  const [isBlacklisting, setIsBlacklisting] = useState(false);
  if (!canBlacklist) return null;

  async function deleteCustomer() {
    if (await confirmDeleteCustomer(customer)) onDeleted();
  }

  return (
    <>
      <SettingsGroup title="Owner only">
        {customer.blacklisted ? (
          <ListRow
            icon="checkmark-circle-outline"
            title="Remove from blacklist"
            onPress={() => confirmRemoveFromBlacklist(customer.id, customer.name)}
          />
        ) : (
          <ListRow
            icon="ban-outline"
            tone="danger"
            title="Add to blacklist"
            onPress={() => setIsBlacklisting(true)}
          />
        )}
        {canDelete && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete customer"
            onPress={deleteCustomer}
          />
        )}
      </SettingsGroup>
      {isBlacklisting && (
        <BlacklistDialog customer={customer} onClose={() => setIsBlacklisting(false)} />
      )}
    </>
  );
}
