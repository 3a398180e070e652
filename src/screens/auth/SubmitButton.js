import { Button } from '../../components/Button.js';
import { FormError } from '../../components/form/FormError.js';

export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <FormError form={form} />
      <Button onPress={form.submit} isLoading={form.isSaving} className="mt-2" {...buttonProps} />
    </>
  );
}
