import { DateInput } from './DateInput';
import { useFormField } from './useFormField.js';

export function DateField({ form, name, onChange: onDayChange, ...inputProps }) {
  const { ref, value, error, onChange } = useFormField(form, name);

  function handleChange(day) {
    onChange(day);
    onDayChange?.(day);
  }

  return (
    <DateInput
      ref={ref}
      value={value}
      error={error}
      onChange={handleChange}
      onSubmitEditing={form.submit}
      {...inputProps}
    />
  );
}
