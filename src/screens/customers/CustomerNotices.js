import { listMissingProfileFields } from '@qistwar/core/saleEligibility.js';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { usePermission } from '../../hooks/usePermission.js';

/** Explains each condition that keeps a customer from starting a new plan. */
export function CustomerNotices({ customer }) {
  const navigation = useNavigation();
  const canEdit = usePermission('editAccounts');
  return (
    <>
      {customer.isPending && (
        <Notice
          tone="warning"
          icon="cloud-upload"
          title="Saved only on this device"
          message="A sale can start once you are online."
        />
      )}
      {customer.blacklisted && (
        <Notice
          tone="danger"
          icon="ban"
          title="Blocked from new sales"
          message={customer.blacklistReason}
        />
      )}
      {customer.isIncomplete && canEdit && (
        <Notice
          tone="warning"
          title="Details needed before a new sale"
          message={`Missing: ${listMissingProfileFields(customer).join(', ')}.`}
        >
          <Button
            variant="inverse"
            size="small"
            title="Complete profile"
            onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
          />
        </Notice>
      )}
    </>
  );
}
