import { Button } from '../Button.js';
import { Dialog } from '../Dialog.js';
import { SubmitButton } from './SubmitButton.js';

/** A confirmation that submits `form`. */
export function FormDialog({ form, confirmLabel, tone, onClose, children, ...dialogProps }) {
  return (
    <Dialog isOpen tone={tone} onClose={onClose} {...dialogProps}>
      {children}
      <SubmitButton
        form={form}
        title={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
      />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
