import { PhoneField } from '../form/PhoneField.js';
import { TextField } from '../form/TextField.js';

export function BusinessFields({ form }) {
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Business name"
        icon="storefront-outline"
        autoCapitalize="words"
        nextField="city"
      />
      <TextField
        form={form}
        name="city"
        label="City"
        icon="location-outline"
        autoCapitalize="words"
        nextField="phone"
      />
      <PhoneField form={form} name="phone" label="Business phone" icon="call-outline" />
    </>
  );
}
