import { saveChange } from '../stores/saveChange.js';
import { confirmAction } from './confirmAction.js';
import { showErrorToast, showToast } from './showToast.js';

/**
 * Asks with the `dialog` options of confirmAction, sends DELETE to `path`, and shows the outcome in
 * a toast. Resolves with true when the request succeeded.
 */
export async function confirmRemoval(
  { path, requestOptions, successMessage, ...dialog },
  sendChange = saveChange,
) {
  if (!(await confirmAction({ tone: 'danger', ...dialog }))) return false;
  try {
    await sendChange({ method: 'delete', path, ...requestOptions });
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  showToast(successMessage);
  return true;
}
