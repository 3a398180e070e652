import { Button } from '../../components/Button.js';
import { FormError } from '../../components/form/FormError.js';
import { Screen } from '../../components/Screen.js';

/** A screen that holds one form, with its submit button and error in the footer. */
export function SettingsForm({ form, submitLabel = 'Save', submitVariant, ...screenProps }) {
  const footer = (
    <>
      <FormError form={form} />
      <Button
        title={submitLabel}
        variant={submitVariant}
        onPress={form.submit}
        isLoading={form.isSaving}
      />
    </>
  );
  return <Screen width="form" footer={footer} {...screenProps} />;
}
