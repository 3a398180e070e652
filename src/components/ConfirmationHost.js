import { useEffect } from 'react';
import { Button } from './Button.js';
import { resolveConfirmation, useConfirmationStore } from './confirmAction.js';
import { Dialog } from './Dialog.js';

const cancelConfirmation = () => resolveConfirmation(false);

/** Renders the dialog that `confirmAction` requests. */
export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  useEffect(() => cancelConfirmation, []);
  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', tone, icon = 'help' } = request;
  return (
    <Dialog
      isOpen
      onClose={cancelConfirmation}
      title={title}
      message={message}
      icon={icon}
      tone={tone}
    >
      <Button
        title={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        onPress={() => resolveConfirmation(true)}
      />
      <Button title={cancelLabel} variant="secondary" onPress={cancelConfirmation} />
    </Dialog>
  );
}
