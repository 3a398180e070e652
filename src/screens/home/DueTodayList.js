import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PaintNearViewport } from '../../components/PaintNearViewport';
import { QueryView } from '../../components/QueryView.js';
import { DueAccountCard } from '../../components/recovery/DueAccountCard.js';
import { Text } from '../../components/Text.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';

// Home is not a virtualized list; a longer day continues in the calendar.
const MAX_CARD_COUNT = 15;

export function DueTodayList() {
  const navigation = useNavigation();
  const today = useToday();
  const query = useQuery('/installments', { dueDate: today, limit: MAX_CARD_COUNT });

  function renderList({ items, nextCursor }) {
    if (items.length === 0) {
      return (
        <Card>
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title="Nothing left for today"
            message="The calendar shows what falls due next."
            className="py-4"
          />
        </Card>
      );
    }
    return (
      <>
        {items.map((installment) => (
          <PaintNearViewport key={installment.id} estimatedHeight={200}>
            <DueAccountCard installment={installment} />
          </PaintNearViewport>
        ))}
        {nextCursor ? (
          <Button
            variant="tint"
            title="See all due today"
            onPress={() => navigation.navigate('Recovery', { tab: 'calendar' })}
          />
        ) : null}
      </>
    );
  }

  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        To collect today
      </Text>
      <QueryView query={query} skeletonRowCount={2}>
        {renderList}
      </QueryView>
    </>
  );
}
