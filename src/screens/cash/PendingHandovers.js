import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { HandoverCard } from './HandoverCard.js';

export function PendingHandovers() {
  const { items } = usePagedQuery('/handovers', { status: 'pending' });
  return items.map((handover) => <HandoverCard key={handover.id} handover={handover} />);
}
