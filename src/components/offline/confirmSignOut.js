import { formatCount } from '@qistwar/core/labels.js';
import { countPendingChanges } from '../../stores/outbox/countPendingChanges.js';
import { signOut } from '../../stores/sessionActions.js';
import { confirmAction } from '../confirmAction.js';

function buildQuestion(pendingCount) {
  if (pendingCount === 0) {
    return {
      title: 'Sign out?',
      message: 'The offline copy of your customers is removed from this device.',
      confirmLabel: 'Sign out',
      icon: 'log-out-outline',
    };
  }
  return {
    title: `${formatCount(pendingCount, 'change')} not sent yet`,
    message:
      'What is not sent stays on this device, and reaches the shop only when you sign in here again.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    icon: 'cloud-offline-outline',
    tone: 'danger',
  };
}

/** Asks, with a warning if the Outbox holds changes, and then signs out. */
export async function confirmSignOut() {
  if (await confirmAction(buildQuestion(countPendingChanges()))) await signOut();
}
