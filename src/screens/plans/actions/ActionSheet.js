import { Button } from '../../../components/Button.js';
import { FormError } from '../../../components/form/FormError.js';
import { confirmDiscard } from '../../../components/form/useDiscardGuard.js';
import { Sheet } from '../../../components/Sheet.js';

/** A sheet around the fields of `form`, which asks before discarding what was typed. */
export function ActionSheet({ form, title, confirmLabel, confirmVariant, onClose, children }) {
  async function requestClose() {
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
