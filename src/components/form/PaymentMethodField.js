import { PAYMENT_METHOD_LABELS } from '@qistwar/core/labels.js';
import { ChoiceField } from './ChoiceField.js';
import { buildOptions } from './buildOptions.js';

export const PAYMENT_METHOD_ICONS = {
  cash: 'cash-outline',
  bank_transfer: 'business-outline',
  mobile_wallet: 'phone-portrait-outline',
};

const METHOD_OPTIONS = buildOptions(PAYMENT_METHOD_LABELS).map((option) => ({
  ...option,
  icon: PAYMENT_METHOD_ICONS[option.value],
}));

export function PaymentMethodField(props) {
  return (
    <ChoiceField
      name="method"
      label="Payment method"
      variant="tiles"
      options={METHOD_OPTIONS}
      {...props}
    />
  );
}
