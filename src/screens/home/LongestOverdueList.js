import { formatCount } from '@qistwar/core/labels.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Money } from '../../components/Money.js';
import { PaintNearViewport } from '../../components/PaintNearViewport';
import { QueryView } from '../../components/QueryView.js';
import { RowList } from '../../components/RowList.js';
import { Text } from '../../components/Text.js';
import { useQuery } from '../../hooks/useQuery.js';

const MAX_ROW_COUNT = 5;

export function LongestOverdueList() {
  const navigation = useNavigation();
  const query = useQuery('/installments', {
    status: 'overdue',
    oldestOnly: true,
    limit: MAX_ROW_COUNT,
  });

  function renderList({ items }) {
    return (
      <Card bodyClassName="py-1">
        {items.length === 0 ? (
          <ListRow icon="checkmark-outline" tone="success" title="Everyone is up to date" />
        ) : (
          <RowList>
            {items.map(({ id, planId, plan, customer, daysLate }) => (
              <ListRow
                key={id}
                title={customer.name}
                subtitle={`${formatCount(daysLate, 'day')} late`}
                right={<Money amount={plan.arrears} variant="label" tone="danger" />}
                onPress={() => navigation.navigate('PlanDetail', { planId })}
              />
            ))}
          </RowList>
        )}
      </Card>
    );
  }

  return (
    <PaintNearViewport estimatedHeight={380}>
      <Text role="heading" aria-level={2} variant="heading">
        Longest overdue
      </Text>
      <QueryView query={query} skeletonRowCount={2}>
        {renderList}
      </QueryView>
    </PaintNearViewport>
  );
}
