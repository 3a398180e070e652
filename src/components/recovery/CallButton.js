import { formatPhone } from '@qistwar/core/phone.js';
import { startCall } from '../../services/messaging.js';
import { ActionButton } from '../ActionButton.js';
import { showToast } from '../showToast.js';

export function CallButton({ mobile, name, ...buttonProps }) {
  async function openDialler() {
    if (await startCall(mobile)) return;
    showToast(`This device cannot make calls. Dial ${formatPhone(mobile)}.`, { tone: 'danger' });
  }

  return (
    <ActionButton
      title="Call"
      label={name ? `Call ${name}` : 'Call'}
      icon="call-outline"
      variant="secondary"
      onPress={openDialler}
      {...buttonProps}
    />
  );
}
