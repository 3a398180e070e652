import { CASH_ENTRY_LABELS, describeCashEntry } from '@qistwar/core/cash/entries.js';
import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../components/bidiText.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';

export function CashEntryRow({ entry }) {
  const navigation = useNavigation();
  const { planId, customerName, kind, amount, reference } = entry;
  return (
    <ListRow
      title={customerName ?? CASH_ENTRY_LABELS[kind]}
      subtitle={joinDetails([...describeCashEntry(entry), reference])}
      right={<Money amount={amount} variant="strong" tone={amount < 0 ? 'danger' : undefined} />}
      onPress={planId ? () => navigation.navigate('PlanDetail', { planId }) : undefined}
    />
  );
}
