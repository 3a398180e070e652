import { CATEGORY_LABELS } from '@qistwar/core/labels.js';
import { Card } from '../../../components/Card.js';
import { ChoiceField } from '../../../components/form/ChoiceField.js';
import { TextField } from '../../../components/form/TextField.js';
import { buildOptions } from '../../../components/form/buildOptions.js';
import { CATEGORY_ICONS } from '../categoryIcons.js';
import { PLAN_FIELDS } from '../planFields.js';
import { FieldRow } from './FieldRow.js';
import { SerialNotices } from './SerialNotices.js';

const CATEGORY_OPTIONS = buildOptions(CATEGORY_LABELS).map((option) => ({
  ...option,
  icon: CATEGORY_ICONS[option.value],
}));

function IdentifierField(props) {
  return (
    <TextField
      label={PLAN_FIELDS[props.name].label}
      isOptional
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function ProductFields({ form, values, planId }) {
  return (
    <>
      <Card title="Product">
        <ChoiceField form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
        <TextField
          form={form}
          name="productName"
          label="Product name"
          placeholder="Make and model"
          autoCapitalize="words"
          autoComplete="off"
          nextField={values.category === 'motorcycle' ? 'engineNumber' : 'serial'}
        />
      </Card>
      <Card title="Numbers">
        {values.category === 'motorcycle' && (
          <FieldRow>
            <IdentifierField form={form} name="engineNumber" nextField="chassisNumber" />
            <IdentifierField form={form} name="chassisNumber" nextField="registrationNumber" />
            <IdentifierField form={form} name="registrationNumber" nextField="serial" />
          </FieldRow>
        )}
        <IdentifierField form={form} name="serial" nextField="khataNumber" />
        <SerialNotices serial={values.serial} planId={planId} />
        <IdentifierField
          form={form}
          name="khataNumber"
          hint="The number of this account in your own register."
        />
      </Card>
    </>
  );
}
