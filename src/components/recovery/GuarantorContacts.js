import { buildGuarantorNotice } from '@qistwar/core/messages/reminders.js';
import { formatPhone } from '@qistwar/core/phone.js';
import { joinDetails } from '../bidiText.js';
import { Text } from '../Text.js';
import { View } from '../View';
import { ContactButtons } from './ContactButtons.js';

/** The guarantors of an overdue installment row, each with a call and the guarantor notice. */
export function GuarantorContacts({ installment, today }) {
  return installment.guarantors.map((guarantor) => (
    <View
      key={guarantor.id}
      className="min-h-14 w-full flex-row items-center rounded-xl bg-page py-1.5 pl-3 pr-1"
    >
      <View className="flex-1">
        <Text variant="small" numberOfLines={2}>
          {joinDetails(['Guarantor', guarantor.name, guarantor.relation])}
        </Text>
        <Text variant="label">{formatPhone(guarantor.mobile) || 'No number'}</Text>
      </View>
      {guarantor.mobile && (
        <ContactButtons
          isCompact
          variant="plain"
          person={guarantor}
          message={buildGuarantorNotice(installment, guarantor, today)}
        />
      )}
    </View>
  ));
}
