import { getHandoverLimit } from '@qistwar/core/cash/handovers.js';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { useDeferredItems } from '../../hooks/useDeferredItems.js';
import { getMemberRoleLabel } from './memberRoleLabel.js';

const CARDS_PER_SCREEN = 6;

function MemberCashCard({ balance, onSelect }) {
  const navigation = useNavigation();
  const { memberId, name, inHand } = balance;
  const isReturn = inHand < 0;
  const actionLabel = isReturn ? 'Give back' : 'Receive cash';
  const footer = (
    <>
      <Money amount={inHand} variant="heading" className="flex-1" />
      {getHandoverLimit(balance, isReturn) > 0 && (
        <Button
          size="small"
          variant="secondary"
          title={actionLabel}
          aria-label={`${actionLabel}: ${name}`}
          onPress={() => onSelect(balance)}
        />
      )}
    </>
  );
  return (
    <Card footer={footer} bodyClassName="py-1">
      <ListRow
        left={<Avatar name={name} />}
        title={name}
        subtitle={getMemberRoleLabel(balance)}
        onPress={() => navigation.navigate('CashEntries', { memberId })}
      />
    </Card>
  );
}

/** The cash that each other member holds, for an owner. */
export function TeamCashList({ balances, onSelect }) {
  const navigation = useNavigation();
  const shownBalances = useDeferredItems(balances, CARDS_PER_SCREEN);
  if (balances.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="Nobody is holding cash"
        message="Cash that your staff and agents collect shows here until they hand it over."
        actionLabel="Invite your team"
        onAction={() => navigation.navigate('Team')}
      />
    );
  }
  return shownBalances.map((balance) => (
    <MemberCashCard key={balance.memberId} balance={balance} onSelect={onSelect} />
  ));
}
