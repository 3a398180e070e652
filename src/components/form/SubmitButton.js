import { Button } from '../Button.js';
import { FormError } from './FormError.js';

/** The button that submits `form`, below the error of its last submit. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <FormError form={form} />
      <Button onPress={form.submit} isLoading={form.isSaving} {...buttonProps} />
    </>
  );
}
