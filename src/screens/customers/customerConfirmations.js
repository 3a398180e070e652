import { isolateText } from '../../components/bidiText.js';
import { confirmAction } from '../../components/confirmAction.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';

/** Sends DELETE `path` once the user confirms `dialog`. Resolves with true when it succeeded. */
async function confirmDelete({ path, dialog, successMessage }) {
  if (!(await confirmAction(dialog))) return false;
  try {
    await saveChange({ method: 'delete', path });
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast(successMessage);
  return true;
}

export function confirmDeleteCustomer(customer) {
  const blacklistNote = customer.blacklisted ? ' They stay on the blacklist.' : '';
  return confirmDelete({
    path: `/customers/${customer.id}`,
    dialog: {
      title: `Delete ${isolateText(customer.name)}?`,
      message: `Their profile is removed for good.${blacklistNote}`,
      confirmLabel: 'Delete',
      tone: 'danger',
      icon: 'trash-outline',
    },
    successMessage: 'Customer deleted',
  });
}

export function confirmRemoveFromBlacklist(customerId, name) {
  return confirmDelete({
    path: `/blacklist/${customerId}`,
    dialog: {
      title: 'Remove from the blacklist?',
      message: `${isolateText(name)} will be able to buy on installments again.`,
      confirmLabel: 'Remove from blacklist',
      icon: 'checkmark-circle-outline',
    },
    successMessage: 'Removed from the blacklist',
  });
}

export function confirmUnlinkGuarantor(customer, guarantor) {
  return confirmDelete({
    path: `/customers/${customer.id}/guarantors/${guarantor.id}`,
    dialog: {
      title: `Unlink ${isolateText(guarantor.name)}?`,
      message: `They will no longer stand for ${isolateText(customer.name)}. Their profile is kept.`,
      confirmLabel: 'Unlink',
      tone: 'danger',
      icon: 'unlink-outline',
    },
    successMessage: 'Guarantor unlinked',
  });
}
