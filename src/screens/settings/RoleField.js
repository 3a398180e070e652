import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField.js';

const ROLE_DETAILS = {
  recovery: {
    icon: 'bicycle-outline',
    hint: 'Collects payments and sends reminders. Cannot edit plans, or see CNIC photos and agreements.',
  },
  staff: {
    icon: 'storefront-outline',
    hint: 'Adds customers, makes sales and takes payments. Cannot delete anything or change settings.',
  },
  owner: {
    icon: 'key-outline',
    hint: 'Can do everything, including removing other owners and deleting the business.',
  },
};

const ROLE_OPTIONS = Object.entries(ROLE_DETAILS).map(([value, { icon }]) => ({
  value,
  icon,
  label: ROLE_LABELS[value],
}));

/** Three role tiles, with what the chosen role may do. */
export function RoleField({ form }) {
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <ChoiceField
      form={form}
      name="role"
      label="Role"
      variant="tiles"
      options={ROLE_OPTIONS}
      hint={ROLE_DETAILS[role].hint}
    />
  );
}
