import { MAX_GUARANTORS_PER_PLAN } from '@qistwar/core/schemas/plan.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import without from 'lodash/without.js';
import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { GuarantorPicker } from '../../../components/customers/GuarantorPicker.js';
import { PersonHeading } from '../../../components/customers/PersonHeading.js';
import { TextField } from '../../../components/form/TextField.js';
import { useFormField } from '../../../components/form/useFormField.js';
import { IconButton } from '../../../components/IconButton.js';
import { Notice } from '../../../components/Notice.js';
import { View } from '../../../components/View';
import { BlacklistedGuarantorNotice } from './BlacklistedGuarantorNotice.js';

const DISPLAYED_FIELDS = ['id', 'name', 'mobile', 'cnic', 'blacklisted', 'blacklistReason'];

function GuarantorCard({ form, guarantor, onRemove }) {
  return (
    <Card>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <PersonHeading person={guarantor} />
        </View>
        <IconButton
          icon="close"
          label={`Remove ${guarantor.name}`}
          variant="secondary"
          onPress={onRemove}
        />
      </View>
      <BlacklistedGuarantorNotice guarantor={guarantor} />
      <TextField
        form={form}
        name={`guarantorRelations.${guarantor.id}`}
        label="Relation to the customer"
        autoComplete="off"
      />
    </Card>
  );
}

export function GuarantorFields({ form, values, planId }) {
  const { error, onChange } = useFormField(form, 'guarantorIds');
  const { guarantorIds, guarantorsById } = values;
  const [isAdding, setIsAdding] = useState(false);
  // An imported plan may stay without guarantors, so editing it does not ask for one.
  const showsPicker = isAdding || (guarantorIds.length === 0 && !planId);

  function addGuarantor(guarantor) {
    form.setValue(`guarantorsById.${guarantor.id}`, pick(guarantor, DISPLAYED_FIELDS));
    form.setValue(`guarantorRelations.${guarantor.id}`, guarantor.relation ?? '');
    onChange(union(guarantorIds, [guarantor.id]));
    setIsAdding(false);
  }

  return (
    <>
      {error ? <Notice tone="danger" message={error} /> : null}
      {guarantorIds.map((id) => (
        <GuarantorCard
          key={id}
          form={form}
          guarantor={guarantorsById[id]}
          onRemove={() => onChange(without(guarantorIds, id))}
        />
      ))}
      {showsPicker && (
        <GuarantorPicker
          customerId={values.customerId}
          excludedIds={guarantorIds}
          onPick={addGuarantor}
        />
      )}
      {!showsPicker && guarantorIds.length < MAX_GUARANTORS_PER_PLAN && (
        <Button
          variant="tint"
          icon="add"
          title={guarantorIds.length === 0 ? 'Add a guarantor' : 'Add a second guarantor'}
          onPress={() => setIsAdding(true)}
        />
      )}
    </>
  );
}
