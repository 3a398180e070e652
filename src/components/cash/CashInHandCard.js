import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import { Card } from '../Card.js';
import { ListRow } from '../ListRow.js';
import { Money } from '../Money.js';
import { useCashBalances } from './useCashBalances.js';

function describeStatus({ unsentAmount, pendingAmount, isOwn }) {
  if (isOwn && unsentAmount > 0) return `And ${formatRupees(unsentAmount)} not sent yet`;
  if (pendingAmount > 0)
    return `${formatRupees(pendingAmount)} ${isOwn ? 'waiting for the owner' : 'to confirm'}`;
  return null;
}

/** Home's line for a member's own cash, or for an owner the team's. A lone owner has none. */
export function CashInHandCard() {
  const navigation = useNavigation();
  const { ownBalance, otherBalances, unsentAmount } = useCashBalances();
  const isOwn = Boolean(ownBalance);
  const balances = isOwn ? [ownBalance] : otherBalances;
  if (balances.length === 0) return null;

  return (
    <Card bodyClassName="py-1">
      <ListRow
        icon="wallet-outline"
        title={isOwn ? 'Cash in hand' : 'Team cash'}
        subtitle={describeStatus({
          unsentAmount,
          pendingAmount: sumBy(balances, 'pendingAmount'),
          isOwn,
        })}
        right={<Money amount={sumBy(balances, 'inHand')} variant="strong" />}
        onPress={() => navigation.navigate('Cash')}
      />
    </Card>
  );
}
