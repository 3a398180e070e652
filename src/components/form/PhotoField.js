import { PhotoInput } from './PhotoInput.js';
import { useFormBackup } from './useFormBackup.js';
import { useFormField } from './useFormField.js';

/** `formPath` is the URL path that reopens the form, if Android kills the app behind the camera. */
export function PhotoField({ form, name, kind, formPath, ...inputProps }) {
  const { value, error, onChange } = useFormField(form, name);
  const runPicker = useFormBackup(form, { path: formPath, fieldName: name, kind });
  return <PhotoInput {...{ value, error, onChange, kind, runPicker }} {...inputProps} />;
}
