import { formatCount } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';

/** Shows while held payments wait: all of them to the owner, and their own to other members. */
export function HeldPaymentsNotice() {
  const navigation = useNavigation();
  const canResolve = usePermission('manageCash');
  const unresolved = useQuery('/held-payments', { status: 'held', limit: 1 }).data?.unresolved;
  if (!unresolved?.count) return null;

  const amount = formatRupees(unresolved.amount);
  return (
    <Notice
      tone="warning"
      title={`${formatCount(unresolved.count, 'payment')} held for review`}
      message={
        canResolve
          ? `${amount} was taken offline and could not be recorded.`
          : `${amount} that you took could not be recorded. The owner will decide where it goes.`
      }
    >
      <Button
        variant="inverse"
        size="small"
        title={canResolve ? 'Review held payments' : 'View held payments'}
        className="self-start"
        onPress={() => navigation.navigate('HeldPayments')}
      />
    </Notice>
  );
}
