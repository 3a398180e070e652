import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { Card } from '../Card.js';
import { View } from '../View';
import { PersonBadges } from './PersonBadges.js';
import { PersonHeading } from './PersonHeading.js';
import { memoByValue } from '../memoByValue.js';
import { Money } from '../Money.js';
import { Text } from '../Text.js';

function describeDue({ arrears, nextDueDate }) {
  if (arrears > 0) return `${formatRupees(arrears)} overdue`;
  return nextDueDate ? `Next due ${formatDay(nextDueDate)}` : 'Nothing owed';
}

const CustomerSummary = memoByValue(function CustomerSummary({ customer }) {
  return (
    <>
      <PersonHeading person={customer} />
      <View className="flex-row items-center gap-3 border-t border-fill pt-2.5">
        <View>
          <Money amount={customer.balance} variant="strong" className="font-bold" />
          <Text variant="small" tone={customer.arrears > 0 ? 'danger' : undefined}>
            {describeDue(customer)}
          </Text>
        </View>
        <PersonBadges person={customer} className="flex-1 justify-end" />
      </View>
    </>
  );
});

export function CustomerRow({ customer, isSelected, onPress }) {
  return (
    <Card
      onPress={onPress}
      isSelected={isSelected}
      aria-current={isSelected}
      bodyClassName="gap-2.5 py-3"
    >
      <CustomerSummary customer={customer} />
    </Card>
  );
}
