import { signAgreementSchema } from '@qistwar/core/schemas/agreement.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { PhotoField } from '../../components/form/PhotoField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Notice } from '../../components/Notice.js';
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

  return (
    <FormSheet
      form={form}
      title={agreement.signed ? 'Replace photo' : 'Mark as signed'}
      confirmLabel="Save signed copy"
      onClose={onClose}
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
    </FormSheet>
  );
}
