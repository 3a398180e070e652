import { isolateText } from '../../components/bidiText.js';
import { confirmRemoval } from '../../components/confirmRemoval.js';

export function confirmDeleteCustomer(customer) {
  const blacklistNote = customer.blacklisted ? ' They stay on the blacklist.' : '';
  return confirmRemoval({
    path: `/customers/${customer.id}`,
    title: `Delete ${isolateText(customer.name)}?`,
    message: `Their profile is removed for good.${blacklistNote}`,
    confirmLabel: 'Delete',
    tone: 'danger',
    icon: 'trash-outline',
    successMessage: 'Customer deleted',
  });
}

export function confirmRemoveFromBlacklist(customerId, name) {
  return confirmRemoval({
    path: `/blacklist/${customerId}`,
    title: 'Remove from the blacklist?',
    message: `${isolateText(name)} will be able to buy on installments again.`,
    confirmLabel: 'Remove from blacklist',
    tone: 'primary',
    icon: 'checkmark-circle-outline',
    successMessage: 'Removed from the blacklist',
  });
}

export function confirmUnlinkGuarantor(customer, guarantor) {
  return confirmRemoval({
    path: `/customers/${customer.id}/guarantors/${guarantor.id}`,
    title: `Unlink ${isolateText(guarantor.name)}?`,
    message: `They will no longer stand for ${isolateText(customer.name)}. Their profile is kept.`,
    confirmLabel: 'Unlink',
    tone: 'danger',
    icon: 'unlink-outline',
    successMessage: 'Guarantor unlinked',
  });
}
