import { formatCount } from '@qistwar/core/labels.js';
import { confirmRemoval } from '../../components/confirmRemoval.js';
import { REGISTER_TIMEOUT_MS } from '../../services/registerFiles.js';

/** Asks, then undoes the import. Resolves with whether it was undone. */
export function confirmUndoImport({ id, accounts }) {
  return confirmRemoval({
    path: `/imports/${id}`,
    requestOptions: { timeout: REGISTER_TIMEOUT_MS },
    title: 'Undo this import?',
    message: `This removes ${formatCount(accounts, 'account')}, and the customers and guarantors that came with the file. You can import it again.`,
    confirmLabel: 'Undo import',
    icon: 'arrow-undo-outline',
    successMessage: 'Import undone',
  });
}
