import { Button } from '../Button.js';
import { FormError } from '../form/FormError.js';

export function SavePersonButton({ form, kind }) {
  return (
    <>
      <FormError form={form} />
      <Button title={`Save ${kind}`} onPress={form.submit} isLoading={form.isSaving} />
    </>
  );
}
