import { formatCount } from '@qistwar/core/labels.js';
import { formatAmount } from '@qistwar/core/money.js';
import { useState } from 'react';
import { Badge } from '../../components/Badge.js';
import { joinDetails } from '../../components/bidiText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { PagedList } from '../../components/PagedList.js';
import { findMemberName } from '../../components/recovery/memberOptions.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { AssignAreaSheet } from './AssignAreaSheet.js';
import { FILTER_LABELS } from './describeFilter.js';

function AreaCard({ area, members, onAssign }) {
  const isShared = area.assignments.length > 1;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{area.name}</Text>
          <Text variant="caption">{formatCount(area.customerCount, 'customer')}</Text>
        </View>
        <Button
          title="Assign"
          aria-label={`Assign ${area.name}`}
          variant="tint"
          size="small"
          onPress={onAssign}
        />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {area.assignments.map(({ memberId, customerCount }) => (
          <Badge
            key={memberId ?? ''}
            icon={memberId ? 'person' : 'alert-circle'}
            tone={memberId ? 'neutral' : 'warning'}
            label={joinDetails([
              findMemberName(members, memberId) ?? FILTER_LABELS.unassigned,
              isShared && formatAmount(customerCount),
            ])}
            className="max-w-full"
          />
        ))}
      </View>
    </Card>
  );
}

export function AreasScreen({ navigation }) {
  const query = usePagedQuery('/areas');
  const [selectedArea, setSelectedArea] = useState(null);
  const { members, withoutAreaCount } = query.data ?? {};

  return (
    <Screen title="Areas" subtitle="Who collects where" scroll={false}>
      <PagedList
        query={query}
        header={
          query.items.length > 0 &&
          withoutAreaCount > 0 && (
            <Notice
              title={`${formatCount(withoutAreaCount, 'customer has', 'customers have')} no area`}
              message="Open a customer and tap Assign to give them one."
            />
          )
        }
        empty={
          <EmptyState
            icon="map-outline"
            title="No areas yet"
            message="Give your customers an area, then hand a whole area to an agent here."
            actionLabel="Open customers"
            onAction={() => navigation.popTo('Tabs', { screen: 'Customers' })}
          />
        }
        renderItem={(area) => (
          <AreaCard area={area} members={members} onAssign={() => setSelectedArea(area)} />
        )}
      />
      {selectedArea && (
        <AssignAreaSheet
          area={selectedArea}
          members={members}
          onClose={() => setSelectedArea(null)}
        />
      )}
    </Screen>
  );
}
