import { signAgreementSchema } from '@qistwar/core/schemas/agreement.js';
import { Button } from '../../components/Button.js';
import { FormError } from '../../components/form/FormError.js';
import { PhotoField } from '../../components/form/PhotoField.js';
import { requestSheetClose } from '../../components/form/requestSheetClose.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';

export function SignedCopySheet({ agreement, onClose }) {
  const form = useSchemaForm({
    schema: signAgreementSchema,
    defaultValues: { signedPhotoUrl: null },
    async onSubmit(body) {
      await saveChange({ path: `/agreements/${agreement.id}/sign`, body });
      showToast(agreement.signed ? 'Photo replaced' : 'Agreement marked as signed');
      onClose();
    },
  });

  const requestClose = () => requestSheetClose(form, onClose);

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={agreement.signed ? 'Replace photo' : 'Mark as signed'}
    >
      <PhotoField
        form={form}
        name="signedPhotoUrl"
        label="Signed copy"
        formPath={`/plans/${agreement.planId}/agreement`}
        hint="Photograph the page with the signatures and thumbprints."
      />
      {!agreement.signed && (
        <Notice message="After this, the price, installments and guarantors cannot be changed." />
      )}
      <FormError form={form} />
      <Button title="Save signed copy" onPress={form.submit} isLoading={form.isSaving} />
    </Sheet>
  );
}
