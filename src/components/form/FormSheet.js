import { Button } from '../Button.js';
import { FormError } from './FormError.js';
import { requestSheetClose } from './requestSheetClose.js';
import { Sheet } from '../Sheet.js';

/** A sheet around the fields of `form`, which asks before discarding what was typed. */
export function FormSheet({ form, title, confirmLabel, confirmVariant, onClose, children }) {
  const requestClose = () => requestSheetClose(form, onClose);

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
