import { Button } from '../Button.js';
import { FormError } from './FormError.js';
import { confirmDiscard } from './useDiscardGuard.js';
import { Sheet } from '../Sheet.js';

/** A sheet around the fields of `form`, which asks before discarding what was typed. */
export function FormSheet({ form, title, confirmLabel, confirmVariant, onClose, children }) {
  async function requestClose() {
    if (form.getPendingSubmit()) return;
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <FormError form={form} />
      <Button
        title={confirmLabel}
        variant={confirmVariant}
        onPress={form.submit}
        isLoading={form.isSaving}
      />
    </>
  );
  return (
    <Sheet isOpen title={title} onClose={requestClose} footer={footer}>
      {children}
    </Sheet>
  );
}
