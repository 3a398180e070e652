import { SubmitButton } from '../../components/form/SubmitButton.js';
import { Screen } from '../../components/Screen.js';

/** A screen that holds one form, with its submit button and error in the footer. */
export function SettingsForm({ form, submitLabel = 'Save', submitVariant, ...screenProps }) {
  const footer = <SubmitButton form={form} title={submitLabel} variant={submitVariant} />;
  return <Screen width="form" footer={footer} {...screenProps} />;
}
