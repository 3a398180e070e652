import { formatCount } from '@qistwar/core/labels.js';
import { confirmAction } from '../../components/confirmAction.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { REGISTER_TIMEOUT_MS } from '../../services/registerFiles.js';
import { saveChange } from '../../stores/saveChange.js';

/** Asks, then undoes the import. Resolves with whether it was undone. */
export async function confirmUndoImport({ id, accounts }) {
  const isConfirmed = await confirmAction({
    title: 'Undo this import?',
    message: `This removes ${formatCount(accounts, 'account')}, and the customers and guarantors that came with the file. You can import it again.`,
    confirmLabel: 'Undo import',
    tone: 'danger',
    icon: 'arrow-undo-outline',
  });
  if (!isConfirmed) return false;
  try {
    await saveChange({ method: 'delete', path: `/imports/${id}`, timeout: REGISTER_TIMEOUT_MS });
    showToast('Import undone');
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
