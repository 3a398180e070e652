import sumBy from 'lodash/sumBy.js';
import { usePendingItems } from '../../hooks/useOutbox.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSessionStore } from '../../stores/sessionStore.js';

/**
 * Returns the GET /cash query with the member's `ownBalance` and `otherBalances`. `unsentAmount`
 * is the cash in this device's Outbox that `ownBalance.inHand` does not include yet.
 */
export function useCashBalances() {
  const memberId = useSessionStore((session) => session.member?.id);
  const query = useQuery('/cash');
  const unsentItems = usePendingItems().filter(
    ({ id, payload }) => payload.method === 'cash' && !query.data?.recordedClientIds?.includes(id),
  );
  const balances = query.data?.items ?? [];
  return {
    query,
    ownBalance: balances.find((balance) => balance.memberId === memberId),
    otherBalances: balances.filter((balance) => balance.memberId !== memberId),
    unsentAmount: sumBy(unsentItems, 'payload.amount'),
  };
}
