import { formatDay } from '@qistwar/core/days.js';
import { formatRupees } from '@qistwar/core/money.js';
import { Card } from '../../components/Card.js';
import { Money } from '../../components/Money.js';
import { formatInstallmentTerms } from '../../components/plans/formatInstallmentTerms.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';

export function SampleAccountsCard({ accounts }) {
  if (accounts.length === 0) return null;
  return (
    <Card title="The first accounts, as read">
      {accounts.map((account) => (
        <View key={account.row} className="gap-0.5 border-t border-line pt-3">
          <View className="flex-row gap-3">
            <Text className="flex-1 font-medium">{account.name}</Text>
            <Money amount={account.balance} variant="strong" />
          </View>
          <Text variant="caption">
            {account.productName} · sold {formatDay(account.saleDate)}
          </Text>
          <Text variant="caption">
            Advance {formatRupees(account.advance)}, then {formatInstallmentTerms(account)} from{' '}
            {formatDay(account.firstDueDate)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
