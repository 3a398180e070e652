import { ChoiceGroup } from './ChoiceGroup.js';
import { useFormField } from './useFormField.js';

export function ChoiceField({ form, name, ...groupProps }) {
  const { value, error, onChange } = useFormField(form, name);
  return <ChoiceGroup value={value} error={error} onChange={onChange} {...groupProps} />;
}
