import { buildReminder } from '@qistwar/core/messages/reminders.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { deliverMessage } from '../../services/messaging.js';
import { ActionButton } from '../ActionButton.js';
import { showToast } from '../showToast.js';
import { MessageButton } from './MessageButton.js';

/** Sends the reminder for the oldest unpaid installment, or opens an empty chat if nothing is owed. */
export function CustomerMessageButton({ customer, ...buttonProps }) {
  const today = useToday();
  const { data, isLoading } = useQuery(`/customers/${customer.id}/follow-up`);
  if (data?.oldestUnpaid) {
    return <MessageButton {...buildReminder(data.oldestUnpaid, today)} {...buttonProps} />;
  }

  async function openChat() {
    if (await deliverMessage('whatsapp', { mobile: customer.mobile, text: '' })) return;
    showToast('WhatsApp is not installed on this device.', { tone: 'danger' });
  }

  return (
    <ActionButton
      title="WhatsApp"
      icon="logo-whatsapp"
      variant="success"
      disabled={isLoading}
      onPress={openChat}
      {...buttonProps}
    />
  );
}
