import { confirmAction } from '../../components/confirmAction.js';
import { showErrorToast, showToast } from '../../components/showToast.js';
import { saveProfileChange } from '../../stores/saveProfileChange.js';

/** Asks with `dialog`'s texts, sends DELETE to `path`, and shows the outcome in a toast. */
export async function confirmRemoval({ path, doneMessage, ...dialog }) {
  if (!(await confirmAction({ tone: 'danger', ...dialog }))) return;
  await saveProfileChange({ method: 'delete', path }).then(
    () => showToast(doneMessage),
    showErrorToast,
  );
}
