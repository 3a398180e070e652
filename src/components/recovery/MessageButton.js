import { useState } from 'react';
import { REPORTS_LINK_FAILURE } from '../../services/messaging.js';
import { useSessionStore } from '../../stores/sessionStore.js';
import { ActionButton } from '../ActionButton.js';
import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { FallbackButtons } from './FallbackButtons.js';
import { MessagePreview } from './MessagePreview.js';
import { composeMessage, sendMessage } from './sendMessage.js';

const FAILED_DIALOG = {
  tone: 'warning',
  title: 'WhatsApp did not open',
  message: 'Send the message by SMS, or copy it.',
};
const UNCONFIRMED_DIALOG = {
  tone: 'success',
  title: 'Send it in WhatsApp',
  message: 'If WhatsApp did not open, send the message by SMS, or copy it.',
};

/**
 * Opens WhatsApp with the business's template for `kind` filled from `values`, and logs the message.
 * It goes to `mobile`, or else to the customer.
 */
export function MessageButton({ kind, customer, mobile, installmentId, values, ...buttonProps }) {
  const business = useSessionStore((session) => session.business);
  const [attempt, setAttempt] = useState(null);
  const closeDialog = () => setAttempt(null);

  async function openWhatsApp() {
    const message = composeMessage({ kind, customer, mobile, installmentId, values }, business);
    const isSent = await sendMessage('whatsapp', message);
    if (!isSent || !REPORTS_LINK_FAILURE) setAttempt({ message, isSent });
  }

  return (
    <>
      <ActionButton
        title="WhatsApp"
        icon="logo-whatsapp"
        variant="success"
        onPress={openWhatsApp}
        {...buttonProps}
      />
      {attempt && (
        <Dialog
          isOpen
          icon="logo-whatsapp"
          onClose={closeDialog}
          {...(attempt.isSent ? UNCONFIRMED_DIALOG : FAILED_DIALOG)}
        >
          <MessagePreview text={attempt.message.text} />
          <FallbackButtons message={attempt.message} onSent={closeDialog} />
          <Button
            title={attempt.isSent ? 'Done' : 'Cancel'}
            variant={attempt.isSent ? 'primary' : 'ghost'}
            onPress={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}
