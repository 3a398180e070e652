import { Card } from '../Card.js';
import { AmountField } from '../form/AmountField.js';
import { CnicField } from '../form/CnicField.js';
import { PhoneField } from '../form/PhoneField.js';
import { TextField } from '../form/TextField.js';
import { CnicNotices } from './CnicNotices.js';
import { CnicPhotoFields } from './CnicPhotoFields.js';

const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false };

/** The fields of a `usePersonForm` form. */
export function PersonFields({ form, kind, person, existingAction }) {
  const isGuarantor = kind === 'guarantor';
  return (
    <>
      <Card title="Identity">
        <TextField
          form={form}
          name="name"
          label="Full name"
          icon="person-outline"
          nextField="fatherName"
          autoFocus={!person}
          {...NAME_INPUT_PROPS}
        />
        <TextField
          form={form}
          name="fatherName"
          label="Father's name"
          icon="people-outline"
          nextField="cnic"
          {...NAME_INPUT_PROPS}
        />
        <CnicField
          form={form}
          name="cnic"
          label="CNIC"
          nextField={isGuarantor ? 'relation' : 'mobile'}
        />
        <CnicNotices
          form={form}
          kind={kind}
          savedCnic={person?.cnic}
          existingAction={existingAction}
        />
        {isGuarantor && (
          <TextField
            form={form}
            name="relation"
            label="Relation"
            icon="link-outline"
            placeholder="Brother, neighbour, employer"
            nextField="mobile"
          />
        )}
      </Card>
      <Card title="Contact">
        <PhoneField
          form={form}
          name="mobile"
          label="Mobile"
          icon="phone-portrait-outline"
          nextField="altPhone"
        />
        <PhoneField
          form={form}
          name="altPhone"
          label="Alternate phone"
          placeholder="Mobile or landline"
          isOptional
          nextField="address"
        />
        <TextField form={form} name="address" label="Address" multiline autoComplete="off" />
        {!isGuarantor && (
          <TextField
            form={form}
            name="area"
            label="Area"
            icon="location-outline"
            hint="Groups customers into recovery rounds."
            isOptional
            nextField="occupation"
            {...NAME_INPUT_PROPS}
          />
        )}
      </Card>
      <Card title="Work">
        <TextField
          form={form}
          name="occupation"
          label="Occupation"
          icon="briefcase-outline"
          isOptional
          nextField="monthlyIncome"
        />
        <AmountField form={form} name="monthlyIncome" label="Monthly income" isOptional />
      </Card>
      <CnicPhotoFields form={form} kind={kind} person={person} />
    </>
  );
}
