import { Sheet } from '../Sheet.js';
import { SubmitButton } from './SubmitButton.js';
import { confirmDiscard } from './useDiscardGuard.js';

/** A sheet around the fields of `form`. It stays open during a save, and asks before discarding. */
export function FormSheet({
  form,
  title,
  confirmLabel,
  confirmVariant,
  footer = <SubmitButton form={form} title={confirmLabel} variant={confirmVariant} />,
  onClose,
  children,
}) {
  async function requestClose() {
    if (form.getPendingSubmit()) return;
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet isOpen title={title} onClose={requestClose} footer={footer}>
      {children}
    </Sheet>
  );
}
