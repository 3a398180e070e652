import { TextBox } from './TextBox.js';
import { useFormField } from './useFormField.js';

function getEnterKeyProps(form, nextField) {
  if (!nextField) return { enterKeyHint: 'done', onSubmitEditing: form.submit };
  return {
    enterKeyHint: 'next',
    blurOnSubmit: false,
    onSubmitEditing: () => form.setFocus(nextField),
  };
}

/**
 * A TextBox bound to a form. Enter focuses `nextField`, or submits when there is none.
 * `normalizeText` rewrites the text when the field loses focus.
 */
export function TextField({ form, name, nextField, normalizeText, ...boxProps }) {
  const { ref, value, error, onChange, onBlur } = useFormField(form, name);

  function handleBlur() {
    onBlur();
    if (!normalizeText || !form.getFieldState(name).isDirty) return;
    const normalizedText = normalizeText(String(value ?? ''));
    if (normalizedText !== value) onChange(normalizedText);
  }

  return (
    <TextBox
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={handleBlur}
      {...(!boxProps.multiline && getEnterKeyProps(form, nextField))}
      {...boxProps}
    />
  );
}
