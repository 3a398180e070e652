import { PhotoInput } from './PhotoInput.js';
import { useFormField } from './useFormField.js';

export function PhotoField({ form, name, ...inputProps }) {
  const { value, error, onChange } = useFormField(form, name);
  return <PhotoInput value={value} error={error} onChange={onChange} {...inputProps} />;
}
