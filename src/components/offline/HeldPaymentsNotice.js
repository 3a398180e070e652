import { formatCount } from '@qistwar/core/labels.js';
import { formatRupees } from '@qistwar/core/money.js';
import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/usePermission.js';
import { useQuery } from '../../hooks/useQuery.js';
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
      message={`${amount} is waiting for ${canResolve ? 'you' : 'the owner'}.`}
      onPress={() => navigation.navigate('HeldPayments')}
    />
  );
}
