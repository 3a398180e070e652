import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import { Card } from '../Card.js';
import { ListRow } from '../ListRow.js';
import { Money } from '../Money.js';
import { useCashBalances } from './useCashBalances.js';

function describeStatus({ unsentAmount, pendingAmount, isOwn }) {
  if (isOwn && unsentAmount > 0) return `${formatRupees(unsentAmount)} not sent yet`;
  if (pendingAmount > 0)
    return `${formatRupees(pendingAmount)} ${isOwn ? 'unconfirmed' : 'to confirm'}`;
  return null;
}

/**
 * Home's line for a member's own cash, or for an owner the team's. A lone owner has none.
 * With `isNested` it is a short row for use inside another card.
 */
export function CashInHandCard({ isNested = false }) {
  const navigation = useNavigation();
  const { ownBalance, otherBalances, unsentAmount } = useCashBalances();
  const isOwn = Boolean(ownBalance);
  const balances = isOwn ? [ownBalance] : otherBalances;
  if (balances.length === 0) return null;

  const heldAmount = sumBy(balances, 'inHand') + (isOwn ? unsentAmount : 0);
  const row = (
    <ListRow
      className={isNested && '-mb-3 border-t border-line'}
      title={isOwn ? 'Cash in hand' : 'Team cash'}
      subtitle={describeStatus({
        unsentAmount,
        pendingAmount: sumBy(balances, 'pendingAmount'),
        isOwn,
      })}
      right={<Money amount={heldAmount} variant="strong" />}
      onPress={() => navigation.navigate('Cash')}
    />
  );
  return isNested ? row : <Card bodyClassName="py-1">{row}</Card>;
}
