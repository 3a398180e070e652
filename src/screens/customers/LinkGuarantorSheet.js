import { linkGuarantorSchema } from '@qistwar/core/schemas/guarantor.js';
import { useState } from 'react';
import { isolateText } from '../../components/bidiText.js';
import { BlacklistedCnicNotice } from '../../components/customers/BlacklistedCnicNotice.js';
import { GuarantorPicker } from '../../components/customers/GuarantorPicker.js';
import { FormDialog } from '../../components/form/FormDialog.js';
import { TextField } from '../../components/form/TextField.js';
import { useSchemaForm } from '../../components/form/useSchemaForm.js';
import { Sheet } from '../../components/Sheet.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { showToast } from '../../components/showToast.js';
import { saveChange } from '../../stores/saveChange.js';

function RelationDialog({ customer, guarantor, onLinked, onCancel }) {
  const form = useSchemaForm({
    schema: linkGuarantorSchema,
    defaultValues: { guarantorId: guarantor.id, relation: guarantor.relation ?? '' },
    onSubmit: async (body) => {
      await saveChange({ path: `/customers/${customer.id}/guarantors`, body });
      showToast('Guarantor linked');
      onLinked();
    },
  });

  return (
    <FormDialog
      form={form}
      confirmLabel="Link guarantor"
      onClose={onCancel}
      icon="shield-checkmark-outline"
      title={`Link ${isolateText(guarantor.name)}?`}
      message={`They will stand as a guarantor for ${isolateText(customer.name)}.`}
    >
      <BlacklistedCnicNotice kind="guarantor" reason={guarantor.blacklistReason} />
      <TextField form={form} name="relation" label="Relation to this customer" />
    </FormDialog>
  );
}

/** Picks or creates a guarantor, then asks for the relation, which belongs to the link. */
export function LinkGuarantorSheet({ customer, onClose }) {
  const [guarantor, setGuarantor] = useState(null);
  if (guarantor) {
    return (
      <RelationDialog
        customer={customer}
        guarantor={guarantor}
        onLinked={onClose}
        onCancel={() => setGuarantor(null)}
      />
    );
  }
  return (
    <Sheet isOpen title="Choose a guarantor" onClose={onClose} scroll={false}>
      <ScrollBody>
        <GuarantorPicker
          customerId={customer.id}
          excludedIds={customer.guarantors.map(({ id }) => id)}
          onPick={setGuarantor}
        />
      </ScrollBody>
    </Sheet>
  );
}
