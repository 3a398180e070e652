import { buildMessageText } from '@qistwar/core/messages/fillTemplate.js';
import { createClientId } from '../../services/clientId.js';
import { deliverMessage } from '../../services/messaging.js';
import { getCurrentTime } from '../../stores/currentTime.js';
import { saveChange } from '../../stores/saveChange.js';
import { showErrorToast } from '../showToast.js';

/** Completes `{ kind, customer, values, mobile?, installmentId? }` with its `text` and `mobile`. */
export function composeMessage(draft, business) {
  return {
    ...draft,
    mobile: draft.mobile ?? draft.customer.mobile,
    text: buildMessageText({ ...draft, business }),
  };
}

function logMessage(channel, { kind, customer, installmentId, mobile, text }) {
  return saveChange({
    path: '/reminders',
    label: customer.name,
    body: {
      clientId: createClientId(),
      customerId: customer.id,
      installmentId,
      kind,
      channel,
      mobile,
      text,
      sentAt: getCurrentTime().toISOString(),
    },
  });
}

/** Sends a composed message and logs it. Resolves to false, with no log entry, if `channel` fails. */
export async function sendMessage(channel, message) {
  const isDelivered = await deliverMessage(channel, message);
  // Not awaited: the entry is in the Outbox, and a slow network must not delay the next customer.
  if (isDelivered) logMessage(channel, message).catch(showErrorToast);
  return isDelivered;
}
